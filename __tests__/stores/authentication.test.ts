import { onlineManager } from '@tanstack/react-query';
import type { Challenge } from '../../src/stores/account';
import { PASSWORD, PHONE_NUMBER } from '../support/server/records';
import { Refusal } from '../support/server/Refusal';
import {
  createGuestServices,
  createSignedInServices,
  lockServices,
  restartServices,
  type TestServices,
} from '../support/services';

const NEW_PASSWORD = 'champa2028';
const WRONG_PASSWORD_ERROR = {
  details: { fields: { password: 'wrong_password' } },
};
const CHALLENGE: Challenge = {
  id: 'challenge-1',
  purpose: 'registration',
  identifier: PHONE_NUMBER,
  resendAt: 0,
};

async function createLockedServices() {
  const services = await createSignedInServices();
  lockServices(services);
  return services;
}

async function enterWrongPasswords(
  { authentication }: TestServices,
  attemptCount: number,
) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(
      authentication.unlockWithPassword('wrong'),
    ).rejects.toMatchObject(WRONG_PASSWORD_ERROR);
  }
}

describe('unlockWithPassword', () => {
  it('unlocks without a request when the stored hash matches', async () => {
    const { authentication, lock, server } = await createLockedServices();

    await authentication.unlockWithPassword(PASSWORD);

    expect(lock.store.getState().isLocked).toBe(false);
    expect(server.requests).toEqual([]);
  });

  it.each([true, false])(
    'stays locked after a wrong password with isOnline=%j',
    async isOnline => {
      const services = await createLockedServices();
      onlineManager.setOnline(isOnline);

      await enterWrongPasswords(services, 1);

      expect(services.lock.store.getState().isLocked).toBe(true);
    },
  );

  it('accepts a password that was changed on another device', async () => {
    const { authentication, lock, server } = await createLockedServices();
    server.records.password = NEW_PASSWORD;

    await authentication.unlockWithPassword(NEW_PASSWORD);

    expect(lock.store.getState().isLocked).toBe(false);
  });

  it('signs in on the server when the Keychain cannot be read', async () => {
    const { authentication, device, lock, server } =
      await createLockedServices();
    device.secureStorage.isReadable = false;

    await authentication.unlockWithPassword(PASSWORD);

    expect(server.countRequests('POST /auth/login')).toBe(1);
    expect(lock.store.getState().isLocked).toBe(false);
  });

  it("reports the server's rate limit", async () => {
    const { authentication, server } = await createLockedServices();
    server.respondOnce('POST /auth/login', new Refusal(429, 'rate_limited'));

    await expect(
      authentication.unlockWithPassword('wrong'),
    ).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('unlocks offline after four wrong attempts', async () => {
    const services = await createLockedServices();
    await enterWrongPasswords(services, 4);
    onlineManager.setOnline(false);

    await services.authentication.unlockWithPassword(PASSWORD);

    expect(services.lock.store.getState().isLocked).toBe(false);
  });

  it('needs a connection after five wrong attempts, also with a restart between them', async () => {
    const previousServices = await createLockedServices();
    await enterWrongPasswords(previousServices, 4);
    const services = await restartServices(previousServices);
    await enterWrongPasswords(services, 1);
    onlineManager.setOnline(false);

    await expect(
      services.authentication.unlockWithPassword(PASSWORD),
    ).rejects.toMatchObject({ code: 'offline' });
  });

  it('counts wrong attempts from the last successful unlock', async () => {
    const services = await createLockedServices();
    await enterWrongPasswords(services, 4);
    await services.authentication.unlockWithPassword(PASSWORD);

    await enterWrongPasswords(services, 1);

    expect(await services.passwordHashes.checkPassword(PASSWORD)).toBe('match');
  });
});

describe('the stored password hash', () => {
  it('does not contain the password', async () => {
    const { device } = await createSignedInServices();

    expect(device.secureStorage.joinValues()).not.toContain(PASSWORD);
  });

  it('differs between two devices with the same password', async () => {
    const first = await createSignedInServices();

    const second = await createSignedInServices();

    expect(second.device.secureStorage.items.get('passwordHash')).not.toBe(
      first.device.secureStorage.items.get('passwordHash'),
    );
  });

  it('matches the password of a registration that is completed after a restart', async () => {
    const previousServices = createGuestServices();
    await previousServices.authentication.startRegistration({
      identifier: PHONE_NUMBER,
      password: PASSWORD,
      language: 'en',
      privacyNoticeVersion: '1',
    });
    const { authentication, passwordHashes } =
      await restartServices(previousServices);

    await authentication.completeRegistration(CHALLENGE, '123456');

    expect(await passwordHashes.checkPassword(PASSWORD)).toBe('match');
  });

  it('matches the new password after a reset', async () => {
    const { authentication, passwordHashes } = createGuestServices();

    await authentication.completePasswordReset(
      { ...CHALLENGE, purpose: 'passwordReset' },
      '123456',
      NEW_PASSWORD,
    );

    expect(await passwordHashes.checkPassword(NEW_PASSWORD)).toBe('match');
  });

  it('matches the new password after a change', async () => {
    const { authentication, passwordHashes } = await createSignedInServices();

    await authentication.changePassword({
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
    });

    expect(await passwordHashes.checkPassword(NEW_PASSWORD)).toBe('match');
  });

  it('matches the current password after a refused change', async () => {
    const { authentication, passwordHashes, server } =
      await createSignedInServices();
    server.respondOnce(
      'POST /auth/change-password',
      new Refusal(422, 'invalid_input'),
    );

    await Promise.allSettled([
      authentication.changePassword({
        currentPassword: 'wrong',
        newPassword: NEW_PASSWORD,
      }),
    ]);

    expect(await passwordHashes.checkPassword(PASSWORD)).toBe('match');
  });
});

it('does not restore a completed challenge when the response to Resend arrives late', async () => {
  const { account, authentication, server } = createGuestServices();
  account.setState({ challenge: CHALLENGE });
  const releaseResponse = server.holdNextResponse('POST /auth/resend');
  const resending = authentication.resendCode(CHALLENGE);
  await authentication.completeRegistration(CHALLENGE, '123456');

  releaseResponse();
  await resending;

  expect(account.getState().challenge).toBeNull();
});
