import {
  ApiError,
  hasErrorCode,
  isTransientError,
} from '../services/api/ApiError';
import type {
  ChallengeRead,
  Credentials,
  PasswordUpdate,
  RegistrationCreate,
} from '../services/api/schema';
import { hashPassword } from '../services/passwordHash';
import type { Challenge } from './account';
import type { Session, SessionOptions } from './session';

/** The flows that prove who the user is: registration, sign-in, password reset and unlock. */
export function createAuthentication(
  { api, account, lock, passwordHashes, tokenManager }: SessionOptions,
  session: Session,
) {
  const { bindToSession } = tokenManager;

  /** Hashes `password` during `request`, and stores the hash if the server accepts it. */
  async function savePasswordOnSuccess<Result>(
    password: string,
    request: Promise<Result>,
  ): Promise<Result> {
    const [result, hash] = await bindToSession(
      Promise.all([request, hashPassword(password)]),
    );
    await bindToSession(passwordHashes.saveHash(hash));
    return result;
  }

  function saveChallenge(
    { challengeId, resendInSeconds }: ChallengeRead,
    purpose: Challenge['purpose'],
    identifier: string,
  ): void {
    const resendAt = Date.now() + resendInSeconds * 1000;
    account.setState({
      challenge: { id: challengeId, purpose, identifier, resendAt },
    });
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const tokens = await savePasswordOnSuccess(
      credentials.password,
      api.signIn(credentials),
    );
    await session.startSession(tokens, credentials.identifier);
  }

  /** Call it once the user is verified. Returns false if the stored tokens are unreadable. */
  async function unlockWithStoredTokens(): Promise<boolean> {
    const hasTokens = await tokenManager.restoreTokens();
    if (hasTokens) {
      lock.unlockApp();
    }
    return hasTokens;
  }

  return {
    signIn,
    unlockWithStoredTokens,

    async startRegistration(body: RegistrationCreate): Promise<void> {
      const challenge = await savePasswordOnSuccess(
        body.password,
        api.startRegistration(body),
      );
      saveChallenge(challenge, 'registration', body.identifier);
    },

    async completeRegistration(
      { id, identifier }: Challenge,
      code: string,
    ): Promise<void> {
      const tokens = await bindToSession(
        api.completeRegistration({ challengeId: id, code }),
      );
      await session.startSession(tokens, identifier, true);
    },

    async startPasswordReset(identifier: string): Promise<void> {
      saveChallenge(
        await bindToSession(api.startPasswordReset(identifier)),
        'passwordReset',
        identifier,
      );
      await session.endSession();
    },

    async completePasswordReset(
      { id, identifier }: Challenge,
      code: string,
      newPassword: string,
    ): Promise<void> {
      const request = api.completePasswordReset({
        challengeId: id,
        code,
        newPassword,
      });
      await session.startSession(
        await savePasswordOnSuccess(newPassword, request),
        identifier,
      );
    },

    async resendCode({ id, purpose, identifier }: Challenge): Promise<void> {
      const challenge = await api.resendCode(id);
      // The user can enter or abandon the code during the request.
      if (account.getState().challenge?.id === id) {
        saveChallenge(challenge, purpose, identifier);
      }
    },

    changePassword: (body: PasswordUpdate) =>
      savePasswordOnSuccess(body.newPassword, api.changePassword(body)),

    async unlockWithPassword(password: string): Promise<void> {
      const result = await passwordHashes.checkPassword(password);
      if (result === 'match' && (await unlockWithStoredTokens())) {
        return;
      }
      try {
        // The password may have been changed on another device.
        await signIn({
          identifier: account.getState().identifier ?? '',
          password,
        });
      } catch (error) {
        const isWrong =
          hasErrorCode(error, 'invalid_credentials') ||
          (result === 'mismatch' && isTransientError(error));
        throw isWrong
          ? new ApiError('invalid_input', 'password does not match', {
              fields: { password: 'wrong_password' },
            })
          : error;
      }
    },
  };
}
