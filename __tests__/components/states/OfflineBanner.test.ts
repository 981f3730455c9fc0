import { screen } from '@testing-library/react-native';
import {
  getButton,
  getHeading,
  listImageUris,
  openTab,
  pressButton,
  restartAndUnlock,
  setConnected,
} from '../../support/actions';
import { advanceTime, renderSignedInApp } from '../../support/renderApp';
import {
  buildApplication,
  buildCollateral,
} from '../../support/server/records';
import type { TestServices } from '../../support/services';
import { CACHE_WRITE_INTERVAL_MS, moveClock } from '../../support/time';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;
const REFETCH_INTERVAL_MS = 15_000;

async function openApplicationDetail() {
  await pressButton('Business loan');
}

async function openCollateralDetail() {
  await openTab('Collateral');
  await pressButton('Rice field');
}

async function openFullPhoto() {
  await openCollateralDetail();
  await pressButton('Open: Photo 1');
}

async function openKycStatus() {
  await openTab('Profile');
  await pressButton('Noy Phommachanh');
}

const disconnectPhone = (app: TestServices) => setConnected(app, false);

async function stopServer({ server }: TestServices) {
  server.isReachable = false;
}

/** Opens a screen online, then starts the outage and restarts the app a day later. */
async function restartDuringOutage(
  openScreen: () => Promise<void>,
  startOutage: (app: TestServices) => Promise<void>,
) {
  const app = await renderSignedInApp({
    applications: [buildApplication()],
    collateral: [buildCollateral()],
  });
  await openScreen();
  await advanceTime(CACHE_WRITE_INTERVAL_MS);
  await startOutage(app);
  moveClock(ONE_DAY_MS);
  return restartAndUnlock(app);
}

describe.each([
  ['offline', 'Offline', disconnectPhone],
  ['with an unreachable server', 'Cannot reach Kipdee', stopServer],
])('after a restart %s', (_outage, bannerTitle, startOutage) => {
  it.each([
    ['Home', 'Business loan', () => openTab('Home')],
    ['Loans', 'KD-100482', () => openTab('Loans')],
    ['Collateral', 'Rice field', () => openTab('Collateral')],
    ['Products', '6–36 months', () => pressButton('Apply for a loan')],
    ['Application Detail', 'Stock for my shop', openApplicationDetail],
    ['Collateral Detail', '0106-0482', openCollateralDetail],
    ['KYC Status', '01-8765432', openKycStatus],
  ])(
    '%s opens from the cache, with the time of the last update',
    async (_screen, expectedText, openScreen) => {
      await restartDuringOutage(openScreen, startOutage);

      await openScreen();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(
        screen.getByText(`${bannerTitle} · last updated 8 January 2027, 09:30`),
      ).toBeOnTheScreen();
    },
  );

  it('a photo that was seen before opens in both sizes', async () => {
    await restartDuringOutage(openFullPhoto, startOutage);

    await openFullPhoto();

    expect(new Set(listImageUris())).toEqual(
      new Set([
        'file:///photos/key-title.thumbnail.jpg',
        'file:///photos/key-title.full.jpg',
      ]),
    );
  });
});

it('stores no signed URL and no file URI', async () => {
  const { device } = await restartDuringOutage(openFullPhoto, disconnectPhone);

  expect(device.storage.joinValues()).not.toMatch(/media-files|file:/);
});

it('asks for a connection to see a photo of which only the thumbnail is stored', async () => {
  await restartDuringOutage(openCollateralDetail, disconnectPhone);

  await openFullPhoto();

  expect(screen.getByText('Connect to see the full photo')).toBeOnTheScreen();
});

it('removes the banner by itself when the server answers again', async () => {
  const { server } = await restartDuringOutage(
    () => openTab('Home'),
    stopServer,
  );
  server.isReachable = true;

  await advanceTime(REFETCH_INTERVAL_MS);

  expect(screen.queryByText(/last updated/)).toBeNull();
});

describe('a detail that was never opened', () => {
  it('says that the phone is offline', async () => {
    await restartDuringOutage(() => openTab('Home'), disconnectPhone);

    await openApplicationDetail();

    expect(getHeading('You are offline')).toBeOnTheScreen();
  });

  it('loads with Try again after the server was unreachable', async () => {
    const { server } = await restartDuringOutage(
      () => openTab('Home'),
      stopServer,
    );
    await openApplicationDetail();
    server.isReachable = true;

    await pressButton('Try again');

    expect(getButton('Withdraw application')).toBeOnTheScreen();
  });
});
