import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import { saveResizedPhotos } from './saveResizedPhotos';
import { deletePickerFiles, findCapturedPhotoUri } from './temporaryFiles';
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
  // A `selectionLimit` of 0 means unlimited.
  if (maxCount < 1) {
    return { status: 'cancelled' };
  }
  if (source === 'camera' && !(await requestCameraAccess())) {
    return { status: 'denied' };
  }
  // `recoverPick` must not find a file of an earlier pick.
  await deletePickerFiles();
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

async function recoverAndSavePhoto(
  source: PhotoSource,
): Promise<PhotoPickResult> {
  // A photo chosen from the library is still in the library.
  const uri = source === 'camera' ? await findCapturedPhotoUri() : null;
  return uri
    ? { status: 'picked', fileNames: await saveResizedPhotos([uri]) }
    : { status: 'cancelled' };
}

export function createPhotoPicker(): PhotoPicker {
  let isPicking = false;

  async function runPick(
    source: PhotoSource,
    getResult: () => Promise<PhotoPickResult>,
  ): Promise<PhotoPickResult> {
    // A second launch would leave the first promise pending.
    if (isPicking) {
      return { status: 'cancelled' };
    }
    isPicking = true;
    try {
      return await getResult();
    } catch (error) {
      console.warn(`The photo pick failed for source=${source}`, error);
      return { status: 'failed' };
    } finally {
      await deletePickerFiles();
      isPicking = false;
    }
  }

  return {
    pickPhotos: (source, maxCount) =>
      runPick(source, () => pickAndSavePhotos(source, maxCount)),

    recoverPick: source => runPick(source, () => recoverAndSavePhoto(source)),

    openPermissionSettings: () => openSettings(),
  };
}
