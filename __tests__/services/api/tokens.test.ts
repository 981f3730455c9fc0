import { Refusal } from '../../support/server/Refusal';
import { PASSWORD } from '../../support/server/records';
import {
  createSignedInServices,
  lockServices,
  signInSecondUser,
} from '../../support/services';
import { flushPromises, REQUEST_TIMEOUT_MS } from '../../support/time';

async function createExpiredServices() {
  const services = await createSignedInServices();
  services.server.expireAccessToken();
  return services;
}

describe('with an expired access token', () => {
  it('refreshes once for three queries and an upload, and all four succeed', async () => {
    const { api, server } = await createExpiredServices();

    const results = await Promise.all([
      api.getKyc(),
      api.getUser(),
      api.listProducts(),
      api.uploadPhoto({
        fileName: 'photo-1.jpg',
        signal: new AbortController().signal,
        onProgress() {},
      }),
    ]);

    const { kyc, user, products } = server.records;
    expect(results).toEqual([kyc, user, products, { key: 'key-1' }]);
    expect(server.countRequests('POST /auth/refresh')).toBe(1);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    const { api, server } = await createExpiredServices();
    const releaseResponse = server.holdNextResponse('GET /kyc');
    const slowRequest = api.getKyc();
    await api.getUser();

    releaseResponse();
    await slowRequest;

    expect(server.countRequests('POST /auth/refresh')).toBe(1);
  });

  it('stores the new refresh token in the Keychain only', async () => {
    const { api, device } = await createExpiredServices();

    await api.getUser();

    expect(device.secureStorage.joinValues()).toContain('refresh-2');
    expect(device.storage.joinValues()).not.toContain('refresh-');
  });

  it('repeats a request only once', async () => {
    const { api, server } = await createExpiredServices();
    server.handlers['GET /me'] = () => {
      throw new Refusal(401, 'unauthenticated');
    };

    await expect(api.getUser()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(server.countRequests('GET /me')).toBe(2);
  });
});

describe('a refresh without a refusal', () => {
  it('does not sign the user out when its response is lost', async () => {
    const { account, api, server } = await createExpiredServices();
    server.loseNextResponse('POST /auth/refresh');

    await expect(api.getUser()).rejects.toMatchObject({ code: 'unreachable' });
    expect(account.getState().isSignedIn).toBe(true);
  });

  it('does not sign the user out when it times out', async () => {
    const { account, api, server } = await createExpiredServices();
    server.holdNextResponse('POST /auth/refresh');
    const results = Promise.allSettled([api.getUser()]);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await results).toMatchObject([{ reason: { code: 'timeout' } }]);
    expect(account.getState().isSignedIn).toBe(true);
  });

  it('does not sign the user out when it gets status 500', async () => {
    const { account, api, server } = await createExpiredServices();
    server.respondOnce(
      'POST /auth/refresh',
      new Refusal(500, 'internal_error'),
    );

    await expect(api.getUser()).rejects.toMatchObject({
      code: 'internal_error',
    });
    expect(account.getState().isSignedIn).toBe(true);
  });

  it('is repeated with the same refresh token by the next request', async () => {
    const { api, server } = await createExpiredServices();
    server.loseNextResponse('POST /auth/refresh');
    await Promise.allSettled([api.getUser()]);

    await api.getUser();

    expect(server.listRequestBodies('POST /auth/refresh')).toEqual([
      { refreshToken: 'refresh-1' },
      { refreshToken: 'refresh-1' },
    ]);
  });
});

describe('when the Keychain refuses the write of refreshed tokens', () => {
  it('uses the tokens from memory', async () => {
    const { api, device, server } = await createExpiredServices();
    device.secureStorage.isWritable = false;

    await expect(api.getUser()).resolves.toEqual(server.records.user);
  });

  it('stores them on retryFailedWrite', async () => {
    const { api, device, tokenManager } = await createExpiredServices();
    device.secureStorage.isWritable = false;
    await api.getUser();
    device.secureStorage.isWritable = true;

    await tokenManager.retryFailedWrite();

    expect(device.secureStorage.joinValues()).toContain('refresh-2');
  });
});

describe('while the app is locked', () => {
  it('sends no request', async () => {
    const services = await createSignedInServices();
    lockServices(services);

    services.api.getUser();
    await flushPromises();

    expect(services.server.requests).toEqual([]);
  });

  it('sends a waiting request after unlock', async () => {
    const services = await createSignedInServices();
    lockServices(services);
    const request = services.api.getUser();

    await services.authentication.unlockWithPassword(PASSWORD);

    await expect(request).resolves.toEqual(services.server.records.user);
  });

  it('does not use the tokens of a refresh that started before the lock', async () => {
    const services = await createExpiredServices();
    const releaseResponse =
      services.server.holdNextResponse('POST /auth/refresh');
    services.api.getUser();
    await flushPromises();
    lockServices(services);

    releaseResponse();
    await flushPromises();

    expect(services.server.countRequests('GET /me')).toBe(1);
  });

  it("never sends a waiting request with a second user's token", async () => {
    const services = await createSignedInServices();
    lockServices(services);
    const results = Promise.allSettled([services.api.createDeletionRequest()]);
    await services.session.signOut();

    await signInSecondUser(services);

    expect(await results).toMatchObject([{ status: 'rejected' }]);
    expect(services.server.countRequests('POST /deletion-requests')).toBe(0);
  });
});
