import ReactNativeBiometrics from 'react-native-biometrics';
import { createBiometrics } from '../../../src/services/device/biometrics';
import { createNativeError, muteWarnings } from './support/nativeErrors';

jest.mock('react-native-biometrics');

const sensor = jest.mocked(ReactNativeBiometrics.prototype);
const LABELS = { message: 'ປົດລັອກ', cancel: 'ຍົກເລີກ' };

beforeEach(() => jest.clearAllMocks());

describe('isAvailable', () => {
  it.each(['Biometrics', 'FaceID', 'TouchID'] as const)(
    'is true for biometryType %s',
    async biometryType => {
      sensor.isSensorAvailable.mockResolvedValue({
        available: true,
        biometryType,
      });

      expect(await createBiometrics().isAvailable()).toBe(true);
    },
  );

  it.each([
    ['nothing is enrolled on Android', 'BIOMETRIC_ERROR_NONE_ENROLLED'],
    ['Face ID is denied', 'Error Domain=com.apple.LocalAuthentication Code=-6'],
    ['iOS is in lockout', 'Error Domain=com.apple.LocalAuthentication Code=-8'],
  ])('is false when %s', async (_condition, error) => {
    sensor.isSensorAvailable.mockResolvedValue({ available: false, error });

    expect(await createBiometrics().isAvailable()).toBe(false);
  });

  it('is false when the library rejects', async () => {
    muteWarnings();
    sensor.isSensorAvailable.mockRejectedValue(
      new Error('Error detecting biometrics availability'),
    );

    expect(await createBiometrics().isAvailable()).toBe(false);
  });
});

describe('showPrompt', () => {
  it('passes the translated labels', async () => {
    sensor.simplePrompt.mockResolvedValue({ success: true });

    await createBiometrics().showPrompt(LABELS);

    expect(sensor.simplePrompt).toHaveBeenCalledWith({
      promptMessage: 'ປົດລັອກ',
      cancelButtonText: 'ຍົກເລີກ',
    });
  });

  it('resolves to success for a match', async () => {
    sensor.simplePrompt.mockResolvedValue({ success: true });

    expect(await createBiometrics().showPrompt(LABELS)).toBe('success');
  });

  it('resolves to cancelled when the user cancels', async () => {
    sensor.simplePrompt.mockResolvedValue({
      success: false,
      error: 'User cancellation',
    });

    expect(await createBiometrics().showPrompt(LABELS)).toBe('cancelled');
  });

  it.each([
    ['Android', 'Too many attempts.', 'Too many attempts.'],
    [
      'iOS',
      'biometric_error',
      'Error Domain=com.apple.LocalAuthentication Code=-8',
    ],
  ])(
    'resolves to failed for a lockout on %s',
    async (_platform, code, message) => {
      sensor.simplePrompt.mockRejectedValue(createNativeError(code, message));

      expect(await createBiometrics().showPrompt(LABELS)).toBe('failed');
    },
  );
});
