import { createFileTransfer } from '../../../src/services/device/fileTransfer';
import type {
  FileTransfer,
  TransferRequest,
} from '../../../src/services/device/types';
import { DIRECTORIES, fakeBlobUtil } from './support/fakeBlobUtil';
import { PLATFORMS } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/fakeBlobUtil').fakeBlobUtil,
);

const MEDIA_URL = 'https://api.kipdee.example/media';

function createTransferRequest(signal: AbortSignal): TransferRequest {
  return {
    url: MEDIA_URL,
    fileName: 'front.jpg',
    headers: { Authorization: 'Bearer access-token' },
    signal,
    onProgress: jest.fn(),
  };
}

async function startTransfer(method: keyof FileTransfer) {
  const controller = new AbortController();
  const transferRequest = createTransferRequest(controller.signal);
  const pendingRequest = fakeBlobUtil.waitForRequest();
  const response = createFileTransfer()[method](transferRequest);
  const { onProgress } = transferRequest;
  return { request: await pendingRequest, response, controller, onProgress };
}

describe.each(PLATFORMS)('on %s', platform => {
  const { photos } = DIRECTORIES[platform];
  const photoPath = `${photos}/front.jpg`;

  beforeEach(() => fakeBlobUtil.reset(platform));

  describe('uploadFile', () => {
    it('posts the bare file path as the JPEG part `file`', async () => {
      const { request } = await startTransfer('uploadFile');

      expect(request).toMatchObject({
        method: 'POST',
        url: MEDIA_URL,
        headers: { Authorization: 'Bearer access-token' },
        body: [
          {
            name: 'file',
            filename: 'front.jpg',
            type: 'image/jpeg',
            data: `ReactNativeBlobUtil-file://${photoPath}`,
          },
        ],
      });
    });

    it.each([
      [201, '{"key":"storage-key"}'],
      [401, '{"message":"access token expired"}'],
      [413, '<html>Request Entity Too Large</html>'],
    ])('resolves to the status and body of a %i', async (status, body) => {
      const { request, response } = await startTransfer('uploadFile');

      request.respond(status, body);

      expect(await response).toEqual({ status, body });
    });

    it('reports progress as a fraction', async () => {
      const { request, onProgress } = await startTransfer('uploadFile');

      request.emitUploadProgress?.(250, 1000);

      expect(onProgress).toHaveBeenCalledWith(0.25);
    });

    it('sets a timeout that covers 5 MB at 400 kbit/s', async () => {
      const durationMs = ((5 * 1024 * 1024 * 8) / 400_000) * 1000;

      const { request } = await startTransfer('uploadFile');

      expect(request.config.timeout).toBeGreaterThan(durationMs);
    });
  });

  describe('downloadFile', () => {
    it('saves the body of a 200 under fileName', async () => {
      const { request, response } = await startTransfer('downloadFile');

      request.respond(200, 'new image');
      await response;

      expect(fakeBlobUtil.readFile(photoPath)).toBe('new image');
    });

    it('replaces an existing file', async () => {
      fakeBlobUtil.writeFile(photoPath, 'old image');
      const { request, response } = await startTransfer('downloadFile');

      request.respond(200, 'new image');
      await response;

      expect(fakeBlobUtil.readFile(photoPath)).toBe('new image');
    });

    it('does not expose an incomplete body under fileName', async () => {
      const { request } = await startTransfer('downloadFile');

      request.receiveBody('first half');

      expect(fakeBlobUtil.readFile(photoPath)).toBeNull();
    });

    it('resolves to the status of an error response', async () => {
      const { request, response } = await startTransfer('downloadFile');

      request.respond(404, 'Not Found');

      expect(await response).toEqual({ status: 404, body: '' });
    });

    it('leaves no file after an error response', async () => {
      const { request, response } = await startTransfer('downloadFile');

      request.respond(404, 'Not Found');
      await response;

      expect(fakeBlobUtil.listFiles(photos)).toEqual([]);
    });

    it('leaves no file after an interrupted response', async () => {
      const { request, response } = await startTransfer('downloadFile');
      request.receiveBody('first half');

      request.fail('Download interrupted.');
      await Promise.allSettled([response]);

      expect(fakeBlobUtil.listFiles(photos)).toEqual([]);
    });

    it.each([
      [0.5, 500, 1000],
      [0, 0, -1],
    ])(
      'reports progress %d for %i of %i bytes',
      async (fraction, receivedBytes, totalBytes) => {
        const { request, onProgress } = await startTransfer('downloadFile');

        request.emitDownloadProgress?.(receivedBytes, totalBytes);

        expect(onProgress).toHaveBeenCalledWith(fraction);
      },
    );
  });

  describe.each(['uploadFile', 'downloadFile'] as const)('%s', method => {
    it('rejects on a transport error', async () => {
      const { request, response } = await startTransfer(method);

      request.fail('The request timed out.');

      await expect(response).rejects.toThrow('The request timed out.');
    });

    it('cancels the request when the signal aborts', async () => {
      const { request, response, controller } = await startTransfer(method);

      controller.abort();

      await expect(response).rejects.toThrow('canceled');
      expect(request.isCancelled).toBe(true);
    });

    it('rejects when the signal is already aborted', async () => {
      const controller = new AbortController();
      controller.abort();

      const response = createFileTransfer()[method](
        createTransferRequest(controller.signal),
      );

      await expect(response).rejects.toThrow('aborted before the transfer');
    });
  });
});

it('rejects an upload of a missing file on iOS', async () => {
  fakeBlobUtil.reset('ios');
  const { request, response } = await startTransfer('uploadFile');

  request.fail(
    'ReactNativeBlobUtil.fetchBlobForm failed to create request body',
  );

  await expect(response).rejects.toThrow('failed to create request body');
});

it('excludes downloads from iCloud backup', async () => {
  fakeBlobUtil.reset('ios');

  await startTransfer('downloadFile');

  expect(fakeBlobUtil.backupExclusions).toContain(DIRECTORIES.ios.photos);
});
