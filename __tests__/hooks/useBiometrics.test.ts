import { screen } from '@testing-library/react-native';
import type { BiometricResult } from '../../src/services/device/types';
import type { Account } from '../../src/stores/account';
import {
  answerBiometricPrompt,
  getButton,
  getField,
  getHeading,
  lockApp,
  openTab,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  restartAndUnlock,
  setAppActive,
  setConnected,
  signOut,
} from '../support/actions';
import { renderApp, renderSignedInApp, restartApp } from '../support/renderApp';
import { createSignedInServices, type TestServices } from '../support/services';

const OFFER_TITLE = 'Unlock faster next time?';

const querySwitch = () =>
  screen.queryByRole('switch', { name: 'Biometric unlock' });

async function renderEnrolledApp(biometricUnlock: Account['biometricUnlock']) {
  const services = await createSignedInServices();
  services.device.biometrics.isEnrolled = true;
  services.account.setState({ biometricUnlock });
  return renderApp(services);
}

async function renderLockedApp() {
  const app = await renderEnrolledApp('enabled');
  await lockApp(app);
  return app;
}

async function answerPrompts(
  app: TestServices,
  result: BiometricResult,
  promptCount: number,
) {
  await answerBiometricPrompt(app, result);
  for (let index = 1; index < promptCount; index += 1) {
    await pressButton('Unlock with biometrics');
    await answerBiometricPrompt(app, result);
  }
}

describe('the offer after the first password sign-in', () => {
  it.each([
    ['success', 'enabled'],
    ['failed', 'unasked'],
  ] as const)(
    'after a prompt with result=%s leaves the setting %s',
    async (result, expected) => {
      const app = await renderEnrolledApp('unasked');
      await pressButton('Use fingerprint or face');

      await answerBiometricPrompt(app, result);

      expect(app.account.getState().biometricUnlock).toBe(expected);
    },
  );

  it('does not return after it is declined', async () => {
    const app = await renderEnrolledApp('unasked');
    await pressButton('Not now');

    await restartAndUnlock(app);

    expect(queryHeading(OFFER_TITLE)).toBeNull();
  });

  it('is not made when nothing is enrolled', async () => {
    await renderSignedInApp();

    expect(queryHeading(OFFER_TITLE)).toBeNull();
  });
});

describe('the Profile toggle', () => {
  it('is hidden when nothing is enrolled', async () => {
    await renderSignedInApp();

    await openTab('Profile');

    expect(querySwitch()).toBeNull();
  });

  it('turns on after a successful prompt', async () => {
    const app = await renderEnrolledApp('disabled');
    await openTab('Profile');

    await pressControl('switch', 'Biometric unlock');
    await answerBiometricPrompt(app, 'success');

    expect(querySwitch()).toBeChecked();
  });

  it('stops the prompt on the lock screen when it is turned off', async () => {
    const app = await renderEnrolledApp('enabled');
    await openTab('Profile');
    await pressControl('switch', 'Biometric unlock');

    await lockApp(app);

    expect(app.device.biometrics.prompts).toEqual([]);
  });
});

describe('the lock screen', () => {
  it('unlocks offline after a successful prompt', async () => {
    const app = await renderLockedApp();
    await setConnected(app, false);

    await answerBiometricPrompt(app, 'success');

    expect(getHeading('Sabaidee, Noy')).toBeOnTheScreen();
  });

  it('shows one prompt and stays unlocked when AppState goes active, inactive, active during the prompt', async () => {
    const app = await renderLockedApp();

    await setAppActive(app, false);
    await answerBiometricPrompt(app, 'success');
    await setAppActive(app, true);

    expect(app.device.biometrics.prompts).toEqual([
      { message: 'Unlock Kipdee', cancel: 'Cancel' },
    ]);
    expect(getHeading('Sabaidee, Noy')).toBeOnTheScreen();
  });

  it('shows no second prompt when AppState returns to active before the result', async () => {
    const app = await renderLockedApp();

    await setAppActive(app, false);
    await setAppActive(app, true);

    expect(app.device.biometrics.prompts).toHaveLength(1);
  });

  it('shows no prompt on a cold start in the background', async () => {
    const app = await renderEnrolledApp('enabled');
    await setAppActive(app, false);

    await restartApp(app);

    expect(app.device.biometrics.prompts).toEqual([]);
  });

  it.each([
    [2, 'failed'],
    [3, 'cancelled'],
  ] as const)(
    'still offers biometrics after %d %s prompts',
    async (promptCount, result) => {
      const app = await renderLockedApp();

      await answerPrompts(app, result, promptCount);

      expect(getButton('Unlock with biometrics')).toBeEnabled();
    },
  );

  it('falls back to the password after 3 failed prompts', async () => {
    const app = await renderLockedApp();

    await answerPrompts(app, 'failed', 3);

    expect(queryButton('Unlock with biometrics')).toBeNull();
    expect(getField('Password')).toBeOnTheScreen();
  });

  it('falls back to the password when the Keychain cannot be read', async () => {
    const app = await renderLockedApp();
    app.device.secureStorage.isReadable = false;

    await answerBiometricPrompt(app, 'success');

    expect(getField('Password')).toBeOnTheScreen();
  });

  it('asks for the password while the sensor is unavailable', async () => {
    const app = await renderEnrolledApp('enabled');
    app.device.biometrics.isEnrolled = false;

    await lockApp(app);

    expect(getField('Password')).toBeOnTheScreen();
  });

  it('keeps the setting while the sensor is unavailable', async () => {
    const app = await renderEnrolledApp('enabled');
    app.device.biometrics.isEnrolled = false;

    await lockApp(app);

    expect(app.account.getState().biometricUnlock).toBe('enabled');
  });
});

it('opens nothing with biometrics after sign-out and restart', async () => {
  const app = await renderEnrolledApp('enabled');
  await signOut();

  await restartApp(app);

  expect(app.device.biometrics.prompts).toEqual([]);
  expect(getButton('Register')).toBeOnTheScreen();
});
