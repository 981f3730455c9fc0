import type { TokenManager } from '../services/api/tokens';
import type {
  PhotoFiles,
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../services/device/types';
import type { Persistence } from './persistence';
import type { UploadQueue } from './uploadQueue';

interface PhotoPick {
  /** Identifies the form field that receives the photos, also after a restart. */
  fieldId: string;
  source: PhotoSource;
}

interface PhotoPicksOptions {
  persistence: Persistence;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  tokenManager: TokenManager;
  uploadQueue: UploadQueue;
}

/**
 * Keeps a pick pending until its field has the result, because Android can
 * destroy the activity or kill the process while its camera app is open.
 */
export function createPhotoPicks({
  persistence,
  photoFiles,
  photoPicker,
  tokenManager,
  uploadQueue,
}: PhotoPicksOptions) {
  const store = persistence.createPersistedStore<{ pick: PhotoPick | null }>(
    'photoPick',
    { pick: null },
  );
  let pendingResult: Promise<PhotoPickResult> | null = null;

  function findPendingPick(fieldId: string): PhotoPick | null {
    const { pick } = store.getState();
    return pick?.fieldId === fieldId ? pick : null;
  }

  /** Queues the picked photos for upload, or deletes them if the session has ended meanwhile. */
  async function queuePhotos(
    picking: Promise<PhotoPickResult>,
  ): Promise<PhotoPickResult> {
    const signal = tokenManager.getSessionSignal();
    const result = await picking;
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
  }

  return {
    findPendingPick,

    /** Opens the picker, or resumes the field's pending pick. */
    pickPhotos(pick: PhotoPick, maxCount: number): Promise<PhotoPickResult> {
      if (findPendingPick(pick.fieldId)) {
        pendingResult ??= queuePhotos(photoPicker.recoverPick(pick.source));
      } else {
        store.setState({ pick });
        pendingResult = queuePhotos(
          photoPicker.pickPhotos(pick.source, maxCount),
        );
      }
      return pendingResult;
    },

    clearPendingPick(): void {
      store.setState({ pick: null });
    },
  };
}

export type PhotoPicks = ReturnType<typeof createPhotoPicks>;
