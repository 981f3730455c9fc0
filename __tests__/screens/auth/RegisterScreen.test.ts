import { screen } from '@testing-library/react-native';
import {
  fillField,
  getAlert,
  getButton,
  getField,
  getHeading,
  pressButton,
  pressControl,
  queryButton,
} from '../../support/actions';
import { ERROR_DELAY_MS } from '../../support/forms';
import {
  advanceTime,
  renderGuestApp,
  restartApp,
} from '../../support/renderApp';
import { PRIVACY_NOTICE } from '../../support/server/publicRecords';
import { PASSWORD, PHONE_NUMBER } from '../../support/server/records';
import { Refusal } from '../../support/server/Refusal';
import { CACHE_WRITE_INTERVAL_MS } from '../../support/time';

const CODE = '493817';

async function fillRegistration() {
  const app = await renderGuestApp({ kyc: null });
  await pressButton('Register');
  await fillField('Phone number', '020 5555 1234');
  await fillField('Password', PASSWORD);
  await pressControl('checkbox', 'I accept the privacy notice');
  return app;
}

async function openCodeScreen() {
  const app = await fillRegistration();
  await pressButton('Send code');
  return app;
}

async function submitCode(code = CODE) {
  await fillField('Verification code', code);
  await pressButton('Continue');
}

describe('Register', () => {
  it('sends the normalized number, the language and the privacy notice version', async () => {
    const { server } = await fillRegistration();

    await pressButton('Send code');

    expect(server.listRequestBodies('POST /auth/register')).toEqual([
      {
        identifier: PHONE_NUMBER,
        password: PASSWORD,
        language: 'en',
        privacyNoticeVersion: '1',
      },
    ]);
  });

  it('shows an inline error and disables Send code for an invalid number', async () => {
    await fillRegistration();

    await fillField('Phone number', '12345');
    await advanceTime(ERROR_DELAY_MS);

    expect(
      getAlert('Enter 20 and 8 more digits, or 30 and 7 more.'),
    ).toBeOnTheScreen();
    expect(getButton('Send code')).toBeDisabled();
  });

  it.each([
    [61, '2 minutes'],
    [7200, '2 hours'],
  ])('shows retryAfterSeconds=%d as %s', async (retryAfterSeconds, delay) => {
    const { server } = await fillRegistration();
    server.respondOnce(
      'POST /auth/register',
      new Refusal(429, 'rate_limited', { retryAfterSeconds }),
    );

    await pressButton('Send code');

    expect(
      getAlert(`Too many attempts. Try again in ${delay}.`),
    ).toBeOnTheScreen();
  });

  it('sends the new version after a refusal for a changed privacy notice', async () => {
    const { server } = await fillRegistration();
    server.records.privacyNotice = { ...PRIVACY_NOTICE, version: '2' };
    server.respondOnce(
      'POST /auth/register',
      new Refusal(409, 'privacy_notice_changed'),
    );
    await pressButton('Send code');

    await pressButton('Send code');

    expect(server.listRequestBodies('POST /auth/register')).toMatchObject([
      { privacyNoticeVersion: '1' },
      { privacyNoticeVersion: '2' },
    ]);
  });
});

describe('the code screen', () => {
  it('opens KYC Start after the right code', async () => {
    await openCodeScreen();

    await submitCode();

    expect(getHeading('Who is borrowing?')).toBeOnTheScreen();
  });

  it('accepts a pasted code with Lao digits and a space', async () => {
    await openCodeScreen();

    await fillField('Verification code', '໔໙໓ ໘໑໗');

    expect(getField('Verification code')).toHaveDisplayValue(CODE);
  });

  it('says that a code is wrong', async () => {
    const { server } = await openCodeScreen();
    server.respondOnce('POST /auth/verify', new Refusal(400, 'wrong_code'));

    await submitCode();

    expect(
      getAlert('That code is not right. Check it and try again.'),
    ).toBeOnTheScreen();
  });

  it('answers the same challenge after a restart', async () => {
    const { server } = await restartApp(await openCodeScreen());

    await submitCode();

    expect(server.listRequestBodies('POST /auth/verify')).toEqual([
      { challengeId: 'challenge-1', code: CODE },
    ]);
  });

  it('does not reopen after a restart once the user has left it', async () => {
    const app = await openCodeScreen();
    await pressButton('Change');

    await restartApp(app);

    expect(getButton('Register')).toBeOnTheScreen();
  });

  it('stores neither the password nor the code', async () => {
    const { device, server } = await openCodeScreen();
    server.holdNextResponse('POST /auth/verify');

    await submitCode();
    await advanceTime(CACHE_WRITE_INTERVAL_MS);

    expect(device.storage.joinValues()).not.toMatch(
      new RegExp(`${PASSWORD}|${CODE}`),
    );
  });

  it('offers no Resend within 60 seconds, even after a restart', async () => {
    await restartApp(await openCodeScreen());

    await advanceTime(59_000);

    expect(queryButton('Send the code again')).toBeNull();
  });

  it('resends the code after 60 seconds', async () => {
    const { server } = await openCodeScreen();
    await advanceTime(60_000);

    await pressButton('Send the code again');

    expect(server.listRequestBodies('POST /auth/resend')).toEqual([
      { challengeId: 'challenge-1' },
    ]);
  });

  it('restarts the countdown after Resend', async () => {
    await openCodeScreen();
    await advanceTime(60_000);

    await pressButton('Send the code again');

    expect(screen.getByText('Send the code again in 1:00')).toBeOnTheScreen();
  });

  it('opens Sign in with "Your account is ready" for a completed challenge', async () => {
    const { server } = await openCodeScreen();
    server.respondOnce(
      'POST /auth/verify',
      new Refusal(409, 'challenge_completed'),
    );

    await submitCode();

    expect(
      screen.getByText('Your account is ready. Please sign in.'),
    ).toBeOnTheScreen();
    expect(getField('Phone number')).toHaveDisplayValue('20 5555 1234');
  });
});
