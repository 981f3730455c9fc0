import { ApiError } from '../../src/services/api/ApiError';
import { Refusal } from '../support/server/Refusal';
import {
  createSignedInServices,
  queuePhotos,
  restartServices,
  type TestServices,
} from '../support/services';
import { flushPromises } from '../support/time';

const FIRST_PHOTO = 'photo-1.jpg';
const SECOND_PHOTO = 'photo-2.jpg';
const STALL_TIMEOUT_MS = 30_000;

let services: TestServices;

const listUploads = () => services.uploadQueue.store.getState().uploads;
const listStorageKeys = () => listUploads().map(upload => upload.storageKey);
const getProgress = () => services.uploadQueue.progressStore.getState();
const countUploadRequests = () => services.server.countRequests('POST /media');

async function startQueue() {
  const stopQueue = services.uploadQueue.startQueue();
  await flushPromises();
  return stopQueue;
}

beforeEach(async () => {
  services = await createSignedInServices();
  await queuePhotos(services, 2);
});

describe('a running queue', () => {
  it('records the storage key of each photo', async () => {
    await startQueue();

    expect(listStorageKeys()).toEqual(['key-1', 'key-2']);
  });

  it('uploads one photo at a time, also when another is added', async () => {
    services.server.holdNextResponse('POST /media');
    await startQueue();

    await queuePhotos(services, 1);
    await flushPromises();

    expect(services.server.listRequestBodies('POST /media')).toEqual([
      { file: FIRST_PHOTO },
    ]);
  });

  it('reports the progress of the active photo', async () => {
    services.server.holdNextResponse('POST /media');
    await startQueue();

    services.device.fileTransfer.reportProgress(0.4);

    expect(getProgress()).toMatchObject({
      activeFileName: FIRST_PHOTO,
      fraction: 0.4,
    });
  });

  it('finishes the active photo and starts no other when it is stopped', async () => {
    const releaseResponse = services.server.holdNextResponse('POST /media');
    const stopQueue = await startQueue();

    stopQueue();
    releaseResponse();
    await flushPromises();

    expect(listStorageKeys()).toEqual(['key-1', undefined]);
  });

  it('resumes after a restart in the middle of an upload', async () => {
    services.server.holdNextResponse('POST /media');
    await startQueue();
    services = await restartServices(services);
    await services.authentication.unlockWithStoredTokens();

    await startQueue();

    expect(listStorageKeys()).toEqual(['key-1', 'key-2']);
  });
});

describe('a failed upload', () => {
  it.each([
    [1, 999],
    [2, 1000],
    [3, 3000],
    [3, 6999],
    [4, 7000],
  ])('is attempted %d times in %d ms', async (attemptCount, durationMs) => {
    services.server.isReachable = false;
    await startQueue();

    await jest.advanceTimersByTimeAsync(durationMs);

    expect(countUploadRequests()).toBe(attemptCount);
  });

  it.each([
    ['a server error', new Refusal(500, 'internal_error')],
    ["a captive portal's page", { status: 200, body: '<html></html>' }],
  ])('succeeds on the retry after %s', async (_cause, response) => {
    services.server.respondOnce('POST /media', response);
    await startQueue();

    await jest.advanceTimersByTimeAsync(1000);

    expect(listStorageKeys()).toEqual(['key-1', 'key-2']);
  });

  it('waits for retryAfterSeconds after a rate limit', async () => {
    services.server.respondOnce(
      'POST /media',
      new Refusal(429, 'rate_limited', { retryAfterSeconds: 120 }),
    );
    await startQueue();

    await jest.advanceTimersByTimeAsync(119_999);

    expect(countUploadRequests()).toBe(1);
  });

  it("does not count towards the next user's backoff", async () => {
    services.server.isReachable = false;
    await startQueue();

    await services.session.signOut();

    expect(getProgress().failureCount).toBe(0);
  });
});

describe('a slow upload', () => {
  beforeEach(async () => {
    services.server.holdNextResponse('POST /media');
    await startQueue();
  });

  it('fails after 30 seconds without progress', async () => {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(getProgress()).toMatchObject({
      activeFileName: null,
      failureCount: 1,
    });
  });

  it('continues beyond 30 seconds while it makes progress', async () => {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    services.device.fileTransfer.reportProgress(0.1);

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);

    expect(getProgress()).toMatchObject({
      activeFileName: FIRST_PHOTO,
      failureCount: 0,
    });
  });

  it('waits beyond 30 seconds for bytes that are in the socket buffer', async () => {
    services.device.fileTransfer.reportProgress(1);

    await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);

    expect(getProgress()).toMatchObject({
      activeFileName: FIRST_PHOTO,
      failureCount: 0,
    });
  });

  it('does not block the queue after its photo is removed', async () => {
    await services.uploadQueue.removePhoto(FIRST_PHOTO);
    await flushPromises();

    expect(listUploads()).toEqual([
      { fileName: SECOND_PHOTO, storageKey: 'key-2' },
    ]);
  });
});

describe('a refused upload', () => {
  it.each([
    ['payload_too_large', 'the API', new Refusal(413, 'payload_too_large')],
    ['payload_too_large', 'a proxy', { status: 413, body: '<html></html>' }],
    [
      'unsupported_media_type',
      'the API',
      new Refusal(415, 'unsupported_media_type'),
    ],
    [
      'unsupported_media_type',
      'a proxy',
      { status: 415, body: '<html></html>' },
    ],
  ])(
    'records %s from %s and does not block the next photo',
    async (refusalCode, _source, response) => {
      services.server.respondOnce('POST /media', response);

      await startQueue();

      expect(listUploads()).toEqual([
        { fileName: FIRST_PHOTO, refusalCode },
        { fileName: SECOND_PHOTO, storageKey: 'key-2' },
      ]);
    },
  );

  it('records file_missing without sending an empty part', async () => {
    await services.device.photoFiles.deleteFile(FIRST_PHOTO);

    await startQueue();

    expect(listUploads()[0]?.refusalCode).toBe('file_missing');
    expect(services.server.listRequestBodies('POST /media')).toEqual([
      { file: SECOND_PHOTO },
    ]);
  });
});

describe('sendWithPhotos', () => {
  const sendStorageKeys = (photoIds: string[]) =>
    services.uploadQueue.sendWithPhotos(photoIds, async getKey =>
      photoIds.map(getKey),
    );

  it('waits for pending photos and passes stored keys through', async () => {
    expect(await sendStorageKeys([SECOND_PHOTO, 'key-title'])).toEqual([
      'key-2',
      'key-title',
    ]);
  });

  it('joins the upload in progress', async () => {
    services.uploadQueue.startQueue();

    await sendStorageKeys([FIRST_PHOTO, SECOND_PHOTO]);

    expect(countUploadRequests()).toBe(2);
  });

  it('rejects when an upload fails', async () => {
    services.server.isReachable = false;

    await expect(sendStorageKeys([FIRST_PHOTO])).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('rejects with the code of a refused photo', async () => {
    services.server.respondOnce(
      'POST /media',
      new Refusal(413, 'payload_too_large'),
    );

    await expect(sendStorageKeys([FIRST_PHOTO])).rejects.toMatchObject({
      code: 'payload_too_large',
    });
  });

  it('uploads a photo again when the server has deleted its key', async () => {
    await startQueue();
    services.server.clearRequests();
    const saveRecord = jest
      .fn(async () => {})
      .mockRejectedValueOnce(
        new ApiError('media_not_found', 'key=key-1 does not exist'),
      );

    await services.uploadQueue.sendWithPhotos([FIRST_PHOTO], saveRecord);

    expect(services.server.listRequestBodies('POST /media')).toEqual([
      { file: FIRST_PHOTO },
    ]);
  });
});
