import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

const MAX_FAILURE_COUNT = 3;

/** The user's choice for this device. `isAvailable` is undefined until the sensor answers. */
export function useBiometrics() {
  const { t } = useTranslation();
  const { account, device } = useServices();
  const setting = useStore(account, state => state.biometricUnlock);
  const [isAvailable, setIsAvailable] = useState<boolean>();

  // Enrolment changes in the system settings, so check again on each return to the app.
  const isAppActive = useIsAppActive();
  useEffect(() => {
    device.biometrics.isAvailable().then(setIsAvailable);
  }, [device, isAppActive]);

  const showPrompt = () =>
    device.biometrics.showPrompt({
      message: t('biometrics.prompt'),
      cancel: t('common.cancel'),
    });

  return {
    setting,
    isAvailable,
    showPrompt,
    disableBiometrics: () => {
      account.setState({ biometricUnlock: 'disabled' });
    },
    enableBiometrics: async () => {
      if ((await showPrompt()) === 'success' && account.getState().isSignedIn) {
        account.setState({ biometricUnlock: 'enabled' });
      }
    },
  };
}

/** Prompts by itself once per lock, and is withdrawn after three failed prompts. */
export function useBiometricUnlock() {
  const { authentication } = useServices();
  const { setting, isAvailable, showPrompt } = useBiometrics();
  const isAppActive = useIsAppActive();
  const [failureCount, setFailureCount] = useState(0);
  const [isPrompting, setIsPrompting] = useState(false);
  const hasPrompted = useRef(false);
  const isOffered =
    setting === 'enabled' &&
    isAvailable !== false &&
    failureCount < MAX_FAILURE_COUNT;

  async function unlockWithBiometrics(): Promise<void> {
    hasPrompted.current = true;
    setIsPrompting(true);
    const result = await showPrompt();
    if (result === 'failed') {
      setFailureCount(count => count + 1);
    } else if (
      result === 'success' &&
      !(await authentication.unlockWithStoredTokens())
    ) {
      setFailureCount(MAX_FAILURE_COUNT);
    }
    setIsPrompting(false);
  }

  // Face ID moves AppState to inactive and back, which must not start a second prompt.
  const promptAutomatically = useEffectEvent(unlockWithBiometrics);
  useEffect(() => {
    if (isOffered && isAvailable && isAppActive && !hasPrompted.current) {
      promptAutomatically();
    }
  }, [isOffered, isAvailable, isAppActive]);

  return {
    isOffered,
    isPrompting,
    hasFailed: failureCount > 0,
    unlockWithBiometrics,
  };
}
