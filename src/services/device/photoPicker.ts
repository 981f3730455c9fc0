import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import { saveResizedPhotos } from './saveResizedPhotos';
import { deletePickerFiles } from './temporaryFiles';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from './types';

async function requestCameraAccess(): Promise<boolean> {
  // Android's camera app needs no permission while the manifest omits CAMERA.
  if (Platform.OS === 'android') {
    return true;
  }
  return (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

function launchPicker(source: PhotoSource, maxCount: number) {
  if (source === 'camera') {
    return launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    });
  }
  return launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    assetRepresentationMode: 'compatible',
  });
}

async function pickAndSavePhotos(
  source: PhotoSource,
  maxCount: number,
): Promise<PhotoPickResult> {
  if (source === 'camera' && !(await requestCameraAccess())) {
    return { status: 'denied' };
  }
  const { assets, didCancel, errorCode } = await launchPicker(source, maxCount);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (!assets?.length) {
    throw new Error(`The picker returned no assets: errorCode=${errorCode}`);
  }
  // Older Android pickers ignore `selectionLimit`.
  const uris = assets.slice(0, maxCount).flatMap(asset => asset.uri ?? []);
  return { status: 'picked', fileNames: await saveResizedPhotos(uris) };
}

export function createPhotoPicker(): PhotoPicker {
  let isPicking = false;

  return {
    async pickPhotos(source, maxCount) {
      // A second launch would leave the first promise pending, and a
      // `selectionLimit` of 0 means unlimited.
      if (isPicking || maxCount < 1) {
        return { status: 'cancelled' };
      }
      isPicking = true;
      try {
        return await pickAndSavePhotos(source, maxCount);
      } catch (error) {
        console.warn(`pickPhotos failed for source=${source}`, error);
        return { status: 'failed' };
      } finally {
        await deletePickerFiles();
        isPicking = false;
      }
    },

    openPermissionSettings() {
      return openSettings();
    },
  };
}
