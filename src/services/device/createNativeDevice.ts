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
import { deleteTemporaryFiles } from './temporaryFiles';
import type { Device } from './types';

/** Call once, at app start: it also deletes the previous process's temporary files. */
export function createNativeDevice(): Device {
  deleteTemporaryFiles();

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
