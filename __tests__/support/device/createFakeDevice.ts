import type { Device } from '../../../src/services/device/types';
import type { FakeServer } from '../server/FakeServer';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeDatePicker, FakeImageViewer } from './fakeComponents';
import { FakeDeviceState } from './FakeDeviceState';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakePhotoFiles } from './FakePhotoFiles';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeStorage } from './FakeStorage';

export function createFakeDevice(server: FakeServer) {
  const photoFiles = new FakePhotoFiles();
  return {
    secureStorage: new FakeStorage(),
    storage: new FakeStorage(),
    biometrics: new FakeBiometrics(),
    photoPicker: new FakePhotoPicker(photoFiles),
    photoFiles,
    fileTransfer: new FakeFileTransfer(server, photoFiles),
    connectivity: new FakeDeviceState(),
    appLifecycle: new FakeDeviceState(),
    appInfo: { version: '1.2.0', buildNumber: '34', languageCode: 'en' },
    DatePicker: FakeDatePicker,
    ImageViewer: FakeImageViewer,
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
