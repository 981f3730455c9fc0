import type { Api } from '../services/api/createApi';
import type { PhotoSize } from '../services/api/media';
import type { TokenManager } from '../services/api/tokens';
import type { PhotoFiles } from '../services/device/types';
import type { Drafts } from './drafts';
import type { PhotoPicks } from './photoPicks';
import type { UploadQueue } from './uploadQueue';

interface PhotosOptions {
  api: Api;
  drafts: Drafts;
  photoFiles: PhotoFiles;
  photoPicks: PhotoPicks;
  tokenManager: TokenManager;
  uploadQueue: UploadQueue;
}

function getDownloadName(key: string, size: PhotoSize): string {
  return `${key}.${size}.jpg`;
}

/** Serves every photo from a private file, so that it shows offline and is deleted at sign-out. */
export function createPhotos({
  api,
  drafts,
  photoFiles,
  photoPicks,
  tokenManager,
  uploadQueue,
}: PhotosOptions) {
  /** The server gives equal files the same key, so one key can have several originals. */
  function listOriginalNames(key: string): string[] {
    return uploadQueue.store
      .getState()
      .uploads.filter(upload => upload.storageKey === key)
      .map(upload => upload.fileName);
  }

  async function getStoredPhotoUri(
    key: string,
    size: PhotoSize,
  ): Promise<string | null> {
    const signal = tokenManager.getSessionSignal();
    const fileName = getDownloadName(key, size);
    const [originalName] = listOriginalNames(key);
    const uri =
      (originalName && (await photoFiles.findFileUri(originalName))) ??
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

    /** Deletes this device's files of `key`, unless a draft shows one of them. */
    async deleteStoredPhoto(key: string): Promise<void> {
      const originalNames = listOriginalNames(key);
      if ([key, ...originalNames].some(drafts.hasPhoto)) {
        return;
      }
      await Promise.all([
        ...originalNames.map(uploadQueue.removePhoto),
        photoFiles.deleteFile(getDownloadName(key, 'full')),
        photoFiles.deleteFile(getDownloadName(key, 'thumbnail')),
      ]);
    },

    async deleteAllPhotos(): Promise<void> {
      photoPicks.clearPendingPick();
      uploadQueue.clearQueue();
      await photoFiles.deleteAllFiles();
    },
  };
}

export type Photos = ReturnType<typeof createPhotos>;
