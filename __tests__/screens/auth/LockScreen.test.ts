import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  getAlert,
  getButton,
  getField,
  getHeading,
  lockApp,
  openPicker,
  pressButton,
  queryButton,
  setConnected,
  suspendApp,
  unlockWithPassword,
} from '../../support/actions';
import {
  renderApplicationForm,
  renderCollateralForm,
  renderIdDocuments,
} from '../../support/forms';
import {
  advanceTime,
  renderSignedInApp,
  restartApp,
  runAndFlush,
} from '../../support/renderApp';
import { switchToSecondUser } from '../../support/services';
import { INACTIVITY_TIMEOUT_MS } from '../../support/time';

const ONE_MINUTE_MS = 60_000;

describe('the app', () => {
  it('locks after 5 minutes without a touch', async () => {
    await renderSignedInApp();

    await advanceTime(INACTIVITY_TIMEOUT_MS);

    expect(getButton('Unlock')).toBeOnTheScreen();
  });

  it('locks after 5 minutes in the background, before it sends any request', async () => {
    const app = await renderSignedInApp();
    app.server.clearRequests();

    await suspendApp(app, INACTIVITY_TIMEOUT_MS);

    expect(getButton('Unlock')).toBeOnTheScreen();
    expect(app.server.listAuthenticatedRoutes()).toEqual([]);
  });

  it('stays unlocked after 4 minutes in the background', async () => {
    const app = await renderSignedInApp();

    await suspendApp(app, 4 * ONE_MINUTE_MS);

    expect(queryButton('Unlock')).toBeNull();
  });

  it('locks when the clock was moved back in the background', async () => {
    const app = await renderSignedInApp();

    await suspendApp(app, -ONE_MINUTE_MS);

    expect(getButton('Unlock')).toBeOnTheScreen();
  });

  it('locks on a cold start, before it sends any request', async () => {
    const app = await renderSignedInApp();
    app.server.clearRequests();

    await restartApp(app);

    expect(getButton('Unlock')).toBeOnTheScreen();
    expect(app.server.listAuthenticatedRoutes()).toEqual([]);
  });

  it.each([
    [
      'a touch',
      () =>
        fireEvent(
          getHeading('How much do you need?'),
          'startShouldSetResponderCapture',
        ),
    ],
    ['typing', () => fillField('Amount', '5')],
    ['pressing a button', () => pressButton('One month more')],
  ])('counts %s as activity', async (_activity, performActivity) => {
    await renderApplicationForm();
    await advanceTime(4 * ONE_MINUTE_MS);

    await performActivity();
    await advanceTime(4 * ONE_MINUTE_MS);

    expect(queryButton('Unlock')).toBeNull();
  });
});

describe.each([
  {
    overlay: 'a sheet',
    label: 'Discard your changes?',
    async openOverlay() {
      const app = await renderCollateralForm();
      await pressButton('Discard changes');
      return app;
    },
  },
  {
    overlay: 'the photo viewer',
    label: 'Image viewer',
    async openOverlay() {
      const app = await renderCollateralForm();
      await pressButton('Camera');
      await pressButton('Open: Photo 1');
      return app;
    },
  },
  {
    overlay: 'the date picker',
    label: 'Date picker',
    async openOverlay() {
      const app = await renderIdDocuments();
      await openPicker('Issue date');
      return app;
    },
  },
])('a lock with $overlay open', ({ label, openOverlay }) => {
  it('shows nothing of it', async () => {
    const app = await openOverlay();

    await lockApp(app);

    // A native window stays visible under a hidden parent, so it must be unmounted.
    expect(
      screen.queryByLabelText(label, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('starts no authenticated request until unlock', async () => {
    const app = await openOverlay();
    app.server.clearRequests();

    await lockApp(app);
    await setConnected(app, false);
    await setConnected(app, true);

    expect(app.server.listAuthenticatedRoutes()).toEqual([]);
  });

  it('shows it again after unlock', async () => {
    await lockApp(await openOverlay());

    await unlockWithPassword();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});

describe('a lock', () => {
  it('hides the screen from sight and from screen readers', async () => {
    const app = await renderSignedInApp();
    const greeting = getHeading('Sabaidee, Noy');

    await lockApp(app);

    expect(greeting).not.toBeVisible();
    expect(screen.queryByText('Sabaidee, Noy')).toBeNull();
  });

  it('closes the WebSocket', async () => {
    const { server } = await renderSignedInApp();

    await advanceTime(INACTIVITY_TIMEOUT_MS);

    expect(server.sockets.map(socket => socket.isClosed)).toEqual([true]);
  });

  it('keeps a photo that the camera returns before unlock', async () => {
    const app = await renderCollateralForm();
    const releasePick = app.device.photoPicker.holdNextPick();
    await pressButton('Camera');
    await lockApp(app);

    await runAndFlush(releasePick);

    await unlockWithPassword();
    expect(getButton('Open: Photo 1')).toBeOnTheScreen();
  });

  it('lets the current photo finish and pauses the upload queue', async () => {
    const app = await renderCollateralForm();
    const releaseResponse = app.server.holdNextResponse('POST /media');
    await pressButton('Camera');
    await pressButton('Camera');

    await lockApp(app);
    await runAndFlush(releaseResponse);

    expect(app.uploadQueue.store.getState().uploads).toEqual([
      { fileName: 'photo-1.jpg', storageKey: 'key-1' },
      { fileName: 'photo-2.jpg' },
    ]);
  });
});

describe('over a form with input', () => {
  async function renderLockedForm() {
    const app = await renderCollateralForm();
    await fillField('Description', 'Rice field');
    await lockApp(app);
    return app;
  }

  it('unlocks offline to the same screen and input', async () => {
    await setConnected(await renderLockedForm(), false);

    await unlockWithPassword();

    expect(getField('Description')).toHaveDisplayValue('Rice field');
  });

  it('stays locked after a wrong password', async () => {
    await renderLockedForm();

    await unlockWithPassword('wrong');

    expect(getAlert('That password is not right.')).toBeOnTheScreen();
  });

  it('keeps the draft through Forgot password', async () => {
    await renderLockedForm();
    await pressButton('Forgot password');
    await pressButton('Send code');
    await fillField('Verification code', '493817');
    await fillField('New password', 'champa2028');

    await pressButton('Save password');

    expect(getField('Description')).toHaveDisplayValue('Rice field');
  });

  it('opens Home instead when the identifier now belongs to a new account', async () => {
    const { server } = await renderLockedForm();
    switchToSecondUser(server);
    server.records.password = 'champa2028';

    await unlockWithPassword('champa2028');

    expect(getHeading('Sabaidee')).toBeOnTheScreen();
  });
});
