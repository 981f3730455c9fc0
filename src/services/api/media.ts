import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../device/types';
import { ApiError, createResponseError } from './ApiError';
import { assertOnline, createBearerHeader, type SendRequest } from './client';
import type { MediaKeyRead, MediaUrlsRead } from './schema';
import type { TokenManager } from './tokens';

const STALL_TIMEOUT_MS = 30_000;
// Android counts bytes that are still in the socket buffer, so the last ones report no progress.
const FINAL_STAGE_FRACTION = 0.8;
const FINAL_STAGE_TIMEOUT_MS = 90_000;

export type PhotoSize = 'full' | 'thumbnail';

interface MediaApiOptions {
  baseUrl: string;
  fileTransfer: FileTransfer;
  tokenManager: TokenManager;
  send: SendRequest;
}

/** Runs a transfer of any duration, and aborts it when its progress stalls. */
async function runTransfer(
  transfer: (request: TransferRequest) => Promise<TransferResponse>,
  request: TransferRequest,
): Promise<TransferResponse> {
  assertOnline();
  if (request.signal.aborted) {
    throw new ApiError(
      'unreachable',
      'the transfer was aborted before it started',
    );
  }
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortTransfer);
  try {
    return await transfer({
      ...request,
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(timer);
        timer = setTimeout(
          abortTransfer,
          fraction < FINAL_STAGE_FRACTION
            ? STALL_TIMEOUT_MS
            : FINAL_STAGE_TIMEOUT_MS,
        );
        request.onProgress(fraction);
      },
    });
  } catch (error) {
    throw new ApiError(
      controller.signal.aborted ? 'timeout' : 'unreachable',
      String(error),
    );
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortTransfer);
  }
}

function parseUploadResponse({ status, body }: TransferResponse): MediaKeyRead {
  let data;
  try {
    data = JSON.parse(body);
  } catch {
    throw createResponseError(status, body);
  }
  if (status !== 201) {
    throw createResponseError(status, data);
  }
  return data;
}

export function createMediaApi({
  baseUrl,
  fileTransfer,
  tokenManager,
  send,
}: MediaApiOptions) {
  return {
    uploadPhoto: (request: Omit<TransferRequest, 'url' | 'headers'>) =>
      tokenManager.sendWithToken(accessToken =>
        runTransfer(fileTransfer.uploadFile, {
          ...request,
          url: `${baseUrl}/media`,
          headers: createBearerHeader(accessToken),
        }).then(parseUploadResponse),
      ),

    async downloadPhoto(
      key: string,
      size: PhotoSize,
      request: Pick<TransferRequest, 'fileName' | 'signal'>,
    ): Promise<void> {
      const urls = await send<MediaUrlsRead>({ url: `/media/${key}` });
      const { status } = await runTransfer(fileTransfer.downloadFile, {
        ...request,
        url: baseUrl + (size === 'full' ? urls.url : urls.thumbnailUrl),
        headers: {},
        onProgress() {},
      });
      if (status !== 200) {
        throw createResponseError(status, null);
      }
    },
  };
}
