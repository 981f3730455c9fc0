import { buildKyc, PASSWORD, PHONE_NUMBER } from '../support/server/records';
import { Refusal } from '../support/server/Refusal';
import type { HttpResponse, Route } from '../support/server/types';
import {
  createSignedInServices,
  lockServices,
  queuePhotos,
  signInSecondUser,
  type TestServices,
} from '../support/services';
import { flushPromises } from '../support/time';

let services: TestServices;

beforeEach(async () => {
  services = await createSignedInServices();
});

/** Runs `operation` until it waits for `route`. The returned function lets it finish. */
async function startSlowOperation(
  route: Route,
  operation: () => Promise<unknown>,
  response?: HttpResponse,
) {
  const releaseResponse = services.server.holdNextResponse(route, response);
  const results = Promise.allSettled([operation()]);
  await flushPromises();
  expect(services.server.countRequests(route)).toBe(1);
  return async () => {
    releaseResponse();
    await flushPromises();
    return (await results)[0];
  };
}

describe('finishing after sign-out', () => {
  it('a mutation rejects', async () => {
    const finishOperation = await startSlowOperation(
      'POST /deletion-requests',
      services.api.createDeletionRequest,
    );
    await services.session.signOut();

    expect(await finishOperation()).toMatchObject({
      reason: { code: 'unauthenticated' },
    });
  });

  it('a refresh stores no tokens', async () => {
    services.server.expireAccessToken();
    const finishOperation = await startSlowOperation(
      'POST /auth/refresh',
      services.api.getUser,
    );
    await services.session.signOut();

    await finishOperation();

    expect(services.device.secureStorage.items.size).toBe(0);
  });

  it('a photo pick leaves no file and no upload', async () => {
    const releasePick = services.device.photoPicker.holdNextPick();
    const picking = queuePhotos(services, 1);
    await services.session.signOut();

    releasePick();
    await picking;

    expect(services.device.photoFiles.fileNames.size).toBe(0);
    expect(services.uploadQueue.store.getState().uploads).toEqual([]);
  });

  it('a download leaves no file', async () => {
    const finishOperation = await startSlowOperation('GET /media-files', () =>
      services.photos.getPhotoUri('key-front', 'full'),
    );
    await services.session.signOut();

    await finishOperation();

    expect(services.device.photoFiles.fileNames.size).toBe(0);
  });

  it('an upload does not continue the Save that waited for it', async () => {
    await queuePhotos(services, 1);
    const saveRecord = jest.fn(async () => {});
    const finishOperation = await startSlowOperation('POST /media', () =>
      services.uploadQueue.sendWithPhotos(['photo-1.jpg'], saveRecord),
    );
    await services.session.signOut();

    await finishOperation();

    expect(saveRecord).not.toHaveBeenCalled();
  });

  it('an unlock that the server accepts does not sign the user in again', async () => {
    lockServices(services);
    await services.passwordHashes.deleteHash();
    const finishOperation = await startSlowOperation('POST /auth/login', () =>
      services.authentication.unlockWithPassword(PASSWORD),
    );
    await services.session.signOut();

    await finishOperation();

    expect(services.account.getState().isSignedIn).toBe(false);
    expect(services.device.secureStorage.items.size).toBe(0);
  });

  it('an unlock with a wrong password does not store the hash again', async () => {
    lockServices(services);

    await Promise.allSettled([
      services.authentication.unlockWithPassword('wrong'),
      services.session.signOut(),
    ]);

    expect(services.device.secureStorage.items.size).toBe(0);
  });

  it('an unlock with the stored tokens does not unlock', async () => {
    lockServices(services);

    await Promise.allSettled([
      services.authentication.unlockWithStoredTokens(),
      services.session.signOut(),
    ]);

    expect(services.lock.store.getState().isLocked).toBe(true);
  });

  it('a request for a reset code does not store the identifier', async () => {
    const finishOperation = await startSlowOperation('POST /auth/forgot', () =>
      services.authentication.startPasswordReset(PHONE_NUMBER),
    );
    await services.session.signOut();

    await finishOperation();

    expect(services.device.storage.joinValues()).not.toContain(PHONE_NUMBER);
  });
});

describe('finishing after a second user has signed in', () => {
  it('a refused refresh does not sign that user out', async () => {
    services.server.expireAccessToken();
    const finishOperation = await startSlowOperation(
      'POST /auth/refresh',
      services.api.getUser,
      new Refusal(401, 'unauthenticated'),
    );
    await services.session.signOut();
    await signInSecondUser(services);

    await finishOperation();

    expect(services.account.getState().isSignedIn).toBe(true);
  });

  it("a refused mutation is not repeated with that user's token", async () => {
    const saveKyc = () =>
      services.uploadQueue.sendWithPhotos([], () =>
        services.api.saveKyc(buildKyc()),
      );
    const finishOperation = await startSlowOperation(
      'PUT /kyc',
      saveKyc,
      new Refusal(404, 'media_not_found'),
    );
    await services.session.signOut();
    await signInSecondUser(services);

    await finishOperation();

    expect(services.server.records.kyc).toBeNull();
  });
});
