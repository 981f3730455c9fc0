import * as Keychain from 'react-native-keychain';
import { createSecureStorage } from '../../../src/services/device/secureStorage';
import { createNativeError } from './support/nativeErrors';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const SERVICE = 'la.kipdee.app.session';

beforeEach(() => jest.resetAllMocks());

describe('getItem', () => {
  it("resolves to the password of the key's service", async () => {
    const entry = {
      service: SERVICE,
      username: 'session',
      password: 'refresh-token',
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    };
    keychain.getGenericPassword.mockImplementation(
      async options => options?.service === SERVICE && entry,
    );

    expect(await createSecureStorage().getItem('session')).toBe(
      'refresh-token',
    );
  });

  it('resolves to null when there is no entry', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    expect(await createSecureStorage().getItem('session')).toBeNull();
  });

  it('rejects when the read fails', async () => {
    const error = createNativeError('E_STORAGE_ACCESS_ERROR', 'Keystore error');
    keychain.getGenericPassword.mockRejectedValue(error);

    await expect(createSecureStorage().getItem('session')).rejects.toBe(error);
  });
});

describe('setItem', () => {
  it('stores the value for this device only, without accessControl', async () => {
    await createSecureStorage().setItem('session', 'refresh-token');

    expect(keychain.setGenericPassword).toHaveBeenCalledWith(
      'session',
      'refresh-token',
      {
        service: SERVICE,
        accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      },
    );
  });

  it('rejects while an iPhone is locked', async () => {
    const error = createNativeError(
      'E_AUTH_INTERACTION_NOT_ALLOWED',
      'User interaction is not allowed.',
    );
    keychain.setGenericPassword.mockRejectedValue(error);

    await expect(
      createSecureStorage().setItem('session', 'refresh-token'),
    ).rejects.toBe(error);
  });
});

describe('removeItem', () => {
  it("resets the key's service", async () => {
    await createSecureStorage().removeItem('session');

    expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
      service: SERVICE,
    });
  });
});
