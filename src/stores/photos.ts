import type { Api } from '../services/api/createApi';
import type { PhotoSize } from '../services/api/media';
import type { TokenManager } from '../services/api/tokens';
import type {
  PhotoFiles,
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../services/device/types';
import type { UploadQueue } from './uploadQueue';

interface PhotosOptions {
  api: Api;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  tokenManager: TokenManager;
  uploadQueue: UploadQueue;
}

/** Serves every photo from a private file, so that it shows offline and goes at sign-out. */
export function createPhotos({
  api,
  photoFiles,
  photoPicker,
  tokenManager,
  uploadQueue,
}: PhotosOptions) {
  async function getStoredPhotoUri(
    key: string,
    size: PhotoSize,
  ): Promise<string | null> {
    const signal = tokenManager.getSessionSignal();
    const fileName = `${key}.${size}.jpg`;
    const original = uploadQueue.store
      .getState()
      .uploads.find(upload => upload.storageKey === key);
    const uri =
      (original && (await photoFiles.findFileUri(original.fileName))) ??
      (await photoFiles.findFileUri(fileName));
    if (uri) {
      return uri;
    }
    await api.downloadPhoto(key, size, { fileName, signal });
    return photoFiles.findFileUri(fileName);
  }

  return {
    getPhotoUri: (photoId: string, size: PhotoSize) =>
      uploadQueue.findUpload(photoId)
        ? photoFiles.findFileUri(photoId)
        : getStoredPhotoUri(photoId, size),

    /** Queues the picked photos for upload, or deletes them if the session has ended meanwhile. */
    async pickPhotos(
      source: PhotoSource,
      maxCount: number,
    ): Promise<PhotoPickResult> {
      const signal = tokenManager.getSessionSignal();
      const result = await photoPicker.pickPhotos(source, maxCount);
      if (result.status !== 'picked') {
        return result;
      }
      if (signal.aborted) {
        await Promise.all(
          result.fileNames.map(fileName => photoFiles.deleteFile(fileName)),
        );
        return { status: 'cancelled' };
      }
      uploadQueue.addPhotos(result.fileNames);
      return result;
    },

    async deleteAllPhotos(): Promise<void> {
      uploadQueue.clearQueue();
      await photoFiles.deleteAllFiles();
    },
  };
}

export type Photos = ReturnType<typeof createPhotos>;
