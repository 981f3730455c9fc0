import { createStore } from 'zustand';
import {
  ApiError,
  hasErrorCode,
  type ApiErrorCode,
} from '../services/api/ApiError';
import type { Api } from '../services/api/createApi';
import type { TokenManager } from '../services/api/tokens';
import type { PhotoFiles, Unsubscribe } from '../services/device/types';
import { calculateBackoffDelay } from '../utils/backoff';
import type { Persistence } from './persistence';

const REFUSAL_CODES: ApiErrorCode[] = [
  'payload_too_large',
  'unsupported_media_type',
  'file_missing',
];

/**
 * A photo picked on this device. Forms refer to photos by id, which is this
 * `fileName`, or the storage key for a photo that came from the server.
 */
interface Upload {
  fileName: string;
  storageKey?: string;
  refusalCode?: ApiErrorCode;
}

interface UploadProgress {
  activeFileName: string | null;
  fraction: number;
  failureCount: number;
}

interface UploadQueueOptions {
  api: Api;
  photoFiles: PhotoFiles;
  persistence: Persistence;
  tokenManager: TokenManager;
}

export function isUploadPending(upload: Upload | undefined): boolean {
  return upload !== undefined && !upload.storageKey && !upload.refusalCode;
}

/** Uploads photos one at a time, in the order they were added. */
export function createUploadQueue({
  api,
  photoFiles,
  persistence,
  tokenManager,
}: UploadQueueOptions) {
  const store = persistence.createPersistedStore<{ uploads: Upload[] }>(
    'uploads',
    { uploads: [] },
  );
  const progressStore = createStore<UploadProgress>(() => ({
    activeFileName: null,
    fraction: 0,
    failureCount: 0,
  }));
  let activeUpload: Promise<void> | null = null;
  let abortController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;

  const listUploads = () => store.getState().uploads;

  const findUpload = (photoId: string) =>
    listUploads().find(upload => upload.fileName === photoId);

  function replaceUpload(replacement: Upload): void {
    store.setState({
      uploads: listUploads().map(upload =>
        upload.fileName === replacement.fileName ? replacement : upload,
      ),
    });
  }

  /** Records a storage key or a refusal. Rejects if the upload should be retried. */
  async function uploadFile(fileName: string): Promise<void> {
    abortController = new AbortController();
    const { signal } = abortController;
    progressStore.setState({ activeFileName: fileName, fraction: 0 });
    try {
      if ((await photoFiles.findFileUri(fileName)) === null) {
        throw new ApiError(
          'file_missing',
          `fileName=${fileName} does not exist`,
        );
      }
      const { key } = await api.uploadPhoto({
        fileName,
        signal,
        onProgress: fraction => progressStore.setState({ fraction }),
      });
      replaceUpload({ fileName, storageKey: key });
      progressStore.setState({ failureCount: 0 });
    } catch (error) {
      if (error instanceof ApiError && REFUSAL_CODES.includes(error.code)) {
        replaceUpload({ fileName, refusalCode: error.code });
      } else if (!signal.aborted) {
        progressStore.setState(progress => ({
          failureCount: progress.failureCount + 1,
        }));
        throw error;
      }
    } finally {
      activeUpload = null;
      progressStore.setState({ activeFileName: null });
    }
  }

  /** Starts the first pending upload, or joins the one in progress. */
  async function uploadNext(): Promise<void> {
    const upload = listUploads().find(isUploadPending);
    if (upload) {
      activeUpload ??= uploadFile(upload.fileName);
      await activeUpload;
    }
  }

  async function processQueue(): Promise<void> {
    try {
      while (isRunning && listUploads().some(isUploadPending)) {
        await uploadNext();
      }
    } catch (error) {
      scheduleRetry(
        error instanceof ApiError ? error.details.retryAfterSeconds : null,
      );
    }
  }

  function scheduleRetry(retryAfterSeconds?: number | null): void {
    clearTimeout(retryTimer);
    if (isRunning) {
      const backoffDelay = calculateBackoffDelay(
        progressStore.getState().failureCount,
      );
      retryTimer = setTimeout(
        processQueue,
        retryAfterSeconds ? retryAfterSeconds * 1000 : backoffDelay,
      );
    }
  }

  function getStorageKey(photoId: string): string {
    const upload = findUpload(photoId);
    if (upload?.refusalCode) {
      throw new ApiError(upload.refusalCode, `photoId=${photoId} was refused`);
    }
    return upload?.storageKey ?? photoId;
  }

  /**
   * Waits for the uploads of `photoIds`, then calls `send`. A failed upload rejects, so
   * that nothing is sent later on its own. Photos that the server has lost are uploaded again.
   */
  async function sendWithPhotos<Result>(
    photoIds: string[],
    send: (getKey: typeof getStorageKey) => Promise<Result>,
  ): Promise<Result> {
    async function uploadAndSend(): Promise<Result> {
      while (photoIds.map(findUpload).some(isUploadPending)) {
        await tokenManager.bindToSession(uploadNext());
      }
      return send(getStorageKey);
    }

    return uploadAndSend().catch((error: unknown) => {
      if (!hasErrorCode(error, 'media_not_found')) {
        throw error;
      }
      photoIds.forEach(fileName => replaceUpload({ fileName }));
      return uploadAndSend();
    });
  }

  return {
    store,
    progressStore,
    findUpload,
    sendWithPhotos,

    /** After the returned function is called, the current photo finishes and no other starts. */
    startQueue(): Unsubscribe {
      isRunning = true;
      processQueue();
      return () => {
        isRunning = false;
        clearTimeout(retryTimer);
      };
    },

    addPhotos(fileNames: string[]): void {
      store.setState({
        uploads: [
          ...listUploads(),
          ...fileNames.map(fileName => ({ fileName })),
        ],
      });
      processQueue();
    },

    async removePhoto(photoId: string): Promise<void> {
      store.setState({
        uploads: listUploads().filter(upload => upload.fileName !== photoId),
      });
      if (progressStore.getState().activeFileName === photoId) {
        abortController.abort();
      }
      await photoFiles.deleteFile(photoId);
    },

    clearQueue(): void {
      store.setState({ uploads: [] });
      progressStore.setState({ failureCount: 0 });
      abortController.abort();
    },
  };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;
