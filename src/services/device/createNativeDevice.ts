import { Platform } from 'react-native';
import AndroidDatePicker from './AndroidDatePicker';
import { createAppInfo } from './appInfo';
import { createAppLifecycle } from './appLifecycle';
import { createBiometrics } from './biometrics';
import { createConnectivity } from './connectivity';
import { createFileTransfer } from './fileTransfer';
import ImageViewer from './ImageViewer';
import IosDatePicker from './IosDatePicker';
import { createPhotoFiles } from './photoFiles';
import { createPhotoPicker } from './photoPicker';
import { createSecureStorage } from './secureStorage';
import { createStorage } from './storage';
import { deleteUploadBodies } from './temporaryFiles';
import type { Device } from './types';

/** Call once, at app start: it also deletes the previous process's upload bodies. */
export function createNativeDevice(): Device {
  deleteUploadBodies();

  const appLifecycle = createAppLifecycle();
  return {
    secureStorage: createSecureStorage(),
    storage: createStorage(),
    biometrics: createBiometrics(),
    photoPicker: createPhotoPicker(),
    photoFiles: createPhotoFiles(),
    fileTransfer: createFileTransfer(),
    connectivity: createConnectivity(appLifecycle),
    appLifecycle,
    appInfo: createAppInfo(),
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    ImageViewer,
  };
}
