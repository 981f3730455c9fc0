import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  getButton,
  getHeading,
  openPicker,
  pressButton,
  setAppActive,
  suspendApp,
} from './support/actions';
import { KYC_ROUTES, KYC_VALUES } from './support/drafts';
import {
  renderApp,
  renderGuestApp,
  renderSignedInApp,
} from './support/renderApp';
import { INSTITUTION } from './support/server/publicRecords';
import {
  createGuestServices,
  createSignedInServices,
} from './support/services';

describe('the update prompt', () => {
  const institution = { ...INSTITUTION, minimumAppVersion: '1.10.0' };

  it('covers an app that is older than minimumAppVersion', async () => {
    await renderSignedInApp({ institution });

    expect(screen.getByRole('heading')).toHaveTextContent(
      'Please update Kipdee',
    );
  });

  it("opens the platform's store", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderGuestApp({ institution });

    await pressButton('Update now');

    expect(openUrl).toHaveBeenCalledWith(INSTITUTION.iosStoreUrl);
  });

  it('does not appear when the version equals minimumAppVersion', async () => {
    await renderGuestApp({
      institution: { ...INSTITUTION, minimumAppVersion: '1.2.0' },
    });

    expect(getButton('Register')).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  // React logs each error that a boundary catches, and TanStack Query logs an unreadable cache.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
  });

  async function crashOnDraftScreen() {
    const services = await createSignedInServices({ kyc: null });
    services.drafts.saveDraft('kyc', 'kyc', KYC_VALUES);
    services.drafts.routeStore.setState({ routes: KYC_ROUTES });
    services.device.DatePicker = () => {
      throw new Error('DatePicker failed to render');
    };
    await renderApp(services);
    await openPicker('Issue date');
    return services;
  }

  it('replaces a screen that throws while rendering', async () => {
    await crashOnDraftScreen();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('opens Home with Try again and keeps the draft', async () => {
    const { drafts } = await crashOnDraftScreen();

    await pressButton('Try again');

    expect(getHeading('Sabaidee')).toBeOnTheScreen();
    expect(drafts.listDrafts('kyc')).toMatchObject([{ values: KYC_VALUES }]);
  });

  it('starts the app with Try again after storage could not be read', async () => {
    const services = createGuestServices();
    services.device.storage.isReadable = false;
    await renderApp(services);
    services.device.storage.isReadable = true;

    await pressButton('Try again');

    expect(getButton('Register')).toBeOnTheScreen();
  });
});

describe('returning to the foreground', () => {
  it('opens Welcome when the account has been deleted', async () => {
    const app = await renderSignedInApp();
    await setAppActive(app, false);
    app.server.revokeSession('account_deleted');

    await setAppActive(app, true);

    expect(getButton('Register')).toBeOnTheScreen();
  });

  it('stores the tokens that the Keychain refused earlier', async () => {
    const app = await renderSignedInApp();
    app.device.secureStorage.isWritable = false;
    app.server.expireAccessToken();
    await app.api.getUser();
    app.device.secureStorage.isWritable = true;

    await suspendApp(app, 1000);

    expect(app.device.secureStorage.joinValues()).toContain('refresh-2');
  });
});
