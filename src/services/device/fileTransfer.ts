import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import {
  deleteIfExists,
  ensurePhotoDirectory,
  getPhotoPath,
} from './photoDirectory';
import type { FileTransfer } from './types';

// Android starts the read timeout when the last byte enters the socket buffer,
// so this covers sending the largest photo: 5 MB takes 105 s at 400 kbit/s.
// Callers end a stalled transfer sooner, through `signal`.
const SOCKET_TIMEOUT_MS = 120_000;

/** `totalBytes` is -1 for a response without Content-Length. */
function calculateFraction(byteCount: number, totalBytes: number): number {
  return totalBytes > 0 ? Math.min(byteCount / totalBytes, 1) : 0;
}

async function runAbortableTask(
  signal: AbortSignal,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('signal was aborted before the transfer started');
  }
  const task = startTask();
  const cancelTask = () => task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export function createFileTransfer(): FileTransfer {
  return {
    async uploadFile({ url, fileName, headers, signal, onProgress }) {
      const filePart = {
        name: 'file',
        filename: fileName,
        type: 'image/jpeg',
        data: ReactNativeBlobUtil.wrap(getPhotoPath(fileName)),
      };
      const response = await runAbortableTask(signal, () =>
        ReactNativeBlobUtil.config({ timeout: SOCKET_TIMEOUT_MS })
          .fetch('POST', url, headers, [filePart])
          .uploadProgress((sentBytes, totalBytes) =>
            onProgress(calculateFraction(sentBytes, totalBytes)),
          ),
      );
      return { status: response.info().status, body: await response.text() };
    },

    async downloadFile({ url, fileName, headers, signal, onProgress }) {
      await ensurePhotoDirectory();
      // blob-util also writes error bodies and incomplete responses to `path`.
      const partialPath = getPhotoPath(`${createUuid()}.part`);
      try {
        const response = await runAbortableTask(signal, () =>
          ReactNativeBlobUtil.config({
            path: partialPath,
            timeout: SOCKET_TIMEOUT_MS,
          })
            .fetch('GET', url, headers)
            .progress((receivedBytes, totalBytes) =>
              onProgress(calculateFraction(receivedBytes, totalBytes)),
            ),
        );
        const { status } = response.info();
        if (status === 200) {
          // On iOS, `mv` rejects if the destination exists.
          await deleteIfExists(getPhotoPath(fileName));
          await ReactNativeBlobUtil.fs.mv(partialPath, getPhotoPath(fileName));
        }
        return { status, body: '' };
      } finally {
        await deleteIfExists(partialPath);
      }
    },
  };
}
