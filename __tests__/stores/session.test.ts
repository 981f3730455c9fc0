import { onlineManager } from '@tanstack/react-query';
import type { ErrorCode } from '../../src/services/api/schema';
import { queryKeys } from '../../src/services/queryKeys';
import {
  COLLATERAL_ROUTES,
  COLLATERAL_VALUES,
  DRAFT_ID,
} from '../support/drafts';
import { buildKyc, PHONE_NUMBER } from '../support/server/records';
import {
  createSignedInServices,
  CREDENTIALS,
  lockServices,
  queuePhotos,
  restartServices,
  signInSecondUser,
  type TestServices,
} from '../support/services';
import { CACHE_WRITE_INTERVAL_MS, flushPromises } from '../support/time';

/** For each kind of data, a string that occurs on the device only while that data is stored. */
const MARKERS = {
  tokens: 'refresh-1',
  passwordHash: 'digest',
  biometricSetting: 'enabled',
  cachedRecord: 'Phommachanh',
  identifier: PHONE_NUMBER,
  draft: COLLATERAL_VALUES.description,
  draftScreen: 'CollateralForm',
  queuedPhoto: 'photo-1.jpg',
  downloadedPhoto: 'key-title',
};

async function createServicesWithUserData() {
  const services = await createSignedInServices();
  const { account, drafts, photos, queryCache } = services;
  account.setState({ biometricUnlock: 'enabled' });
  queryCache.startPersisting();
  queryCache.queryClient.setQueryData(queryKeys.kyc, buildKyc());
  drafts.saveDraft('collateral', DRAFT_ID, COLLATERAL_VALUES);
  drafts.routeStore.setState({ routes: COLLATERAL_ROUTES });
  await queuePhotos(services, 1);
  await photos.getPhotoUri('key-title', 'full');
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_INTERVAL_MS);
  return services;
}

/** Finishes the pending writes, and returns the keys of `MARKERS` that the device holds. */
async function listStoredData({ device }: TestServices): Promise<string[]> {
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_INTERVAL_MS);
  const content = [
    device.secureStorage.joinValues(),
    device.storage.joinValues(),
    ...device.photoFiles.fileNames,
  ].join('\n');
  return Object.entries(MARKERS)
    .filter(([, marker]) => content.includes(marker))
    .map(([name]) => name);
}

async function refuseRefresh({ api, server }: TestServices, code?: ErrorCode) {
  server.revokeSession(code);
  await Promise.allSettled([api.getUser()]);
}

it('keeps every kind of data across a restart while signed in', async () => {
  const services = await createServicesWithUserData();

  await restartServices(services);

  expect(await listStoredData(services)).toEqual(Object.keys(MARKERS));
});

describe('signOut', () => {
  it('leaves no token, cached record, draft or photo in storage after a restart', async () => {
    const services = await createServicesWithUserData();

    await services.session.signOut();
    await restartServices(services);

    expect(await listStoredData(services)).toEqual([]);
  });

  it.each([true, false])(
    'removes everything at once with isOnline=%j',
    async isOnline => {
      const services = await createServicesWithUserData();
      onlineManager.setOnline(isOnline);

      await services.session.signOut();

      expect(await listStoredData(services)).toEqual([]);
    },
  );

  it('discards a cache write that was still scheduled', async () => {
    const services = await createServicesWithUserData();
    services.queryCache.queryClient.setQueryData(
      queryKeys.kyc,
      buildKyc({ status: 'pending' }),
    );

    await services.session.signOut();

    expect(await listStoredData(services)).toEqual([]);
  });

  it("revokes the server's session, also from the lock screen", async () => {
    const services = await createSignedInServices();
    lockServices(services);

    await services.session.signOut();
    await flushPromises();

    expect(services.server.requests).toMatchObject([
      { route: 'POST /auth/logout', authorization: 'Bearer access-1' },
    ]);
  });

  it('leaves nothing that a successful biometric prompt can unlock after a restart', async () => {
    const services = await createServicesWithUserData();
    await services.session.signOut();

    const { authentication } = await restartServices(services);

    expect(await authentication.unlockWithStoredTokens()).toBe(false);
  });
});

describe('a refused refresh', () => {
  it('removes the credentials, biometric setting and cache, and keeps the drafts', async () => {
    const services = await createServicesWithUserData();

    await refuseRefresh(services);

    expect(await listStoredData(services)).toEqual([
      'identifier',
      'draft',
      'draftScreen',
      'queuedPhoto',
      'downloadedPhoto',
    ]);
  });

  it('keeps the drafts through a restart and a sign-in by the same user', async () => {
    const previousServices = await createServicesWithUserData();
    await refuseRefresh(previousServices);
    const { authentication, drafts } = await restartServices(previousServices);

    await authentication.signIn(CREDENTIALS);

    expect(drafts.findDraft('collateral', DRAFT_ID)?.values).toEqual(
      COLLATERAL_VALUES,
    );
  });

  it("leaves only the second user's password hash after that user signs in", async () => {
    const services = await createServicesWithUserData();
    await refuseRefresh(services);

    await signInSecondUser(services);

    expect(await listStoredData(services)).toEqual(['passwordHash']);
  });

  it('removes everything when the account is deleted', async () => {
    const services = await createServicesWithUserData();

    await refuseRefresh(services, 'account_deleted');

    expect(await listStoredData(services)).toEqual([]);
  });
});

describe('a cold start', () => {
  it('finishes a sign-out that was interrupted after its first write', async () => {
    const services = await createServicesWithUserData();
    services.account.setState({
      userId: null,
      identifier: null,
      isSignedIn: false,
    });

    await restartServices(services);

    expect(await listStoredData(services)).toEqual([]);
  });

  it('empties the Keychain that an earlier install left', async () => {
    const services = await createSignedInServices();
    services.device.storage.items.clear();

    await restartServices(services);

    expect(services.device.secureStorage.items.size).toBe(0);
  });
});
