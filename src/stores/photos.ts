import type { Api } from '../services/api/createApi';
import type { PhotoSize } from '../services/api/media';
import type { PhotoFiles } from '../services/device/types';
import type { UploadQueue } from './uploadQueue';

interface PhotosOptions {
  api: Api;
  photoFiles: PhotoFiles;
  uploadQueue: UploadQueue;
}

/** Serves every photo from a private file, so that it shows offline and goes at sign-out. */
export function createPhotos({ api, photoFiles, uploadQueue }: PhotosOptions) {
  let abortController = new AbortController();

  async function getStoredPhotoUri(
    key: string,
    size: PhotoSize,
  ): Promise<string | null> {
    const { signal } = abortController;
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

    async deleteAllPhotos(): Promise<void> {
      abortController.abort();
      abortController = new AbortController();
      uploadQueue.clearQueue();
      await photoFiles.deleteAllFiles();
    },
  };
}

export type Photos = ReturnType<typeof createPhotos>;
