import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from './types';

export function createBiometrics(): Biometrics {
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

  return {
    async isAvailable() {
      try {
        const { available } = await sensor.isSensorAvailable();
        return available;
      } catch (error) {
        console.warn('isSensorAvailable failed', error);
        return false;
      }
    },

    async showPrompt({ message, cancel }) {
      try {
        const { success } = await sensor.simplePrompt({
          promptMessage: message,
          cancelButtonText: cancel,
        });
        return success ? 'success' : 'cancelled';
      } catch {
        // Lockout, timeout and system cancellation reject, with no stable error code.
        return 'failed';
      }
    },
  };
}
