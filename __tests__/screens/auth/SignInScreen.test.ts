import { screen } from '@testing-library/react-native';
import {
  fillField,
  getAlert,
  getButton,
  getField,
  getHeading,
  pressButton,
  pressControl,
  submitSignIn,
} from '../../support/actions';
import { renderCollateralForm } from '../../support/forms';
import {
  advanceTime,
  renderGuestApp,
  restartApp,
} from '../../support/renderApp';
import { PASSWORD } from '../../support/server/records';
import { REQUEST_TIMEOUT_MS } from '../../support/time';

async function openSignIn() {
  const app = await renderGuestApp();
  await pressButton('Sign in');
  return app;
}

it('opens Home after signing in', async () => {
  await openSignIn();

  await submitSignIn();

  expect(getHeading('Sabaidee, Noy')).toBeOnTheScreen();
});

it('signs in with an email address', async () => {
  const { server } = await openSignIn();
  await pressControl('radio', 'Email');
  await fillField('Email address', ' Noy@Example.la');
  await fillField('Password', PASSWORD);

  await pressButton('Sign in');

  expect(server.listRequestBodies('POST /auth/login')).toEqual([
    { identifier: 'noy@example.la', password: PASSWORD },
  ]);
});

it('keeps the input after a refusal', async () => {
  await openSignIn();

  await submitSignIn('20 5555 1234', 'wrong');

  expect(
    getAlert('The phone number, email or password is not right.'),
  ).toBeOnTheScreen();
  expect(getField('Phone number')).toHaveDisplayValue('20 5555 1234');
});

it('keeps the input and offers a retry after 10 seconds without a response', async () => {
  const { server } = await openSignIn();
  server.holdNextResponse('POST /auth/login');
  await submitSignIn();

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(getButton('Try again')).toBeEnabled();
  expect(getField('Password')).toHaveDisplayValue(PASSWORD);
});

it('carries the typed phone number to Forgot password', async () => {
  await openSignIn();
  await fillField('Phone number', '20 5555 1234');

  await pressButton('Forgot password');

  expect(getField('Phone number')).toHaveDisplayValue('20 5555 1234');
});

it('resets a forgotten password, with a restart while waiting for the code', async () => {
  const app = await openSignIn();
  await pressButton('Forgot password');
  await fillField('Phone number', '20 5555 1234');
  await pressButton('Send code');
  await restartApp(app);
  await fillField('Verification code', '493817');
  await fillField('New password', 'champa2028');

  await pressButton('Save password');

  expect(app.server.listRequestBodies('POST /auth/reset')).toEqual([
    { challengeId: 'challenge-1', code: '493817', newPassword: 'champa2028' },
  ]);
  expect(getHeading('Sabaidee, Noy')).toBeOnTheScreen();
});

describe('after a refused refresh', () => {
  beforeEach(async () => {
    const { server } = await renderCollateralForm();
    await fillField('Description', 'Rice field');
    server.revokeSession();
    await pressButton('Camera');
  });

  it('the user is signed out and asked to sign in again', () => {
    expect(
      screen.getByText(
        'Please sign in again. Your drafts are still on this phone.',
      ),
    ).toBeOnTheScreen();
  });

  it('the draft is there after signing in again', async () => {
    await submitSignIn();

    expect(getField('Description')).toHaveDisplayValue('Rice field');
    expect(getButton('Open: Photo 1')).toBeOnTheScreen();
  });
});
