// The fixture is what an installed app with format version 1 has on the device.
// Never edit it: when a test here fails, add a migration.
import {
  getKycDetailsSchema,
  idDocumentSchema,
} from '../../src/utils/forms/kycForm';
import {
  pressButton,
  pressControl,
  unlockWithPassword,
} from '../support/actions';
import { renderApp } from '../support/renderApp';
import { buildCollateral, buildKyc, PASSWORD } from '../support/server/records';
import { createGuestServices } from '../support/services';
import fixture from './storedFormatVersion1.json';

function createServicesOverFixture() {
  const services = createGuestServices({ collateral: [buildCollateral()] });
  const { device, server } = services;
  for (const storageName of ['storage', 'secureStorage'] as const) {
    for (const [key, value] of Object.entries(fixture[storageName])) {
      device[storageName].items.set(key, JSON.stringify(value));
    }
  }
  fixture.photoFiles.forEach(fileName =>
    device.photoFiles.fileNames.add(fileName),
  );
  server.validAccessToken = fixture.secureStorage.tokens.accessToken;
  return services;
}

describe('stored format version 1', () => {
  it('restores every store whole', async () => {
    const {
      account,
      drafts,
      photoPicks,
      preferences,
      restoreState,
      uploadQueue,
    } = createServicesOverFixture();

    await restoreState();

    expect(account.getState()).toMatchObject(fixture.storage.account.state);
    expect(preferences.getState()).toMatchObject(
      fixture.storage.preferences.state,
    );
    expect(drafts.store.getState()).toMatchObject(fixture.storage.drafts.state);
    expect(drafts.routeStore.getState()).toMatchObject(
      fixture.storage.routes.state,
    );
    expect(uploadQueue.store.getState()).toMatchObject(
      fixture.storage.uploads.state,
    );
    expect(photoPicks.findPendingPick('kyc.backPhotoId')).toEqual(
      fixture.storage.photoPick.state.pick,
    );
  });

  it('unlocks with the stored password hash and tokens', async () => {
    const { api, authentication, restoreState, server } =
      createServicesOverFixture();
    await restoreState();

    await authentication.unlockWithPassword(PASSWORD);
    await api.getUser();

    expect(server.requests.map(({ route }) => route)).toEqual(['GET /me']);
  });

  it('has a KYC draft that the current schemas accept', async () => {
    const { drafts, restoreState } = createServicesOverFixture();

    await restoreState();

    const values = drafts.findDraft('kyc', 'kyc')?.values;
    expect(getKycDetailsSchema('individual').parse(values).fields).toEqual(
      buildKyc().fields,
    );
    expect(idDocumentSchema.parse(values)).toMatchObject({
      frontPhotoId: 'photo-1.jpg',
      backPhotoId: 'photo-2.jpg',
    });
  });

  it('reopens its screens, from which the collateral and the application can be sent', async () => {
    const { server } = await renderApp(createServicesOverFixture());
    await unlockWithPassword();
    await pressButton('Save');
    await pressButton('Review');
    await pressControl('checkbox', /^I declare/);

    await pressButton('Submit application');

    expect(server.records.collateral[0]).toEqual(
      buildCollateral({ id: 'draft-2', photoKeys: ['key-3'] }),
    );
    expect(server.records.applications).toMatchObject([
      {
        status: 'submitted',
        amount: 25_000_000,
        collateralIds: ['draft-2', 'collateral-1'],
      },
    ]);
  });
});
