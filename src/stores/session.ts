import { ApiError } from '../services/api/ApiError';
import type { Api } from '../services/api/createApi';
import type { TokensRead } from '../services/api/schema';
import type { TokenManager } from '../services/api/tokens';
import type { PasswordHashStorage } from '../services/passwordHash';
import type { QueryCache } from '../services/queryCache';
import type { AccountStore } from './account';
import type { Drafts } from './drafts';
import type { Lock } from './lock';
import type { Photos } from './photos';

export interface SessionOptions {
  api: Api;
  account: AccountStore;
  drafts: Drafts;
  lock: Lock;
  passwordHashes: PasswordHashStorage;
  photos: Photos;
  queryCache: QueryCache;
  tokenManager: TokenManager;
}

/** Decides what the device keeps and deletes when a session starts or ends. */
export function createSession({
  api,
  account,
  drafts,
  lock,
  passwordHashes,
  photos,
  queryCache,
  tokenManager,
}: SessionOptions) {
  /** Deletes the credentials and the cache. Drafts stay for the same user's next sign-in. */
  async function endSession(): Promise<void> {
    account.setState({ isSignedIn: false, biometricUnlock: 'unasked' });
    const [tokens] = await Promise.all([
      tokenManager.deleteTokens(),
      passwordHashes.deleteHash(),
      queryCache.deleteCustomerQueries(),
    ]);
    if (tokens) {
      revokeTokens(tokens);
    }
  }

  async function revokeTokens({ accessToken }: TokensRead): Promise<void> {
    try {
      await api.signOut(accessToken);
    } catch (error) {
      // Offline, the server's session expires by itself. The device no longer has its tokens.
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  }

  async function deleteUnsentData(): Promise<void> {
    drafts.deleteAllDrafts();
    await photos.deleteAllPhotos();
  }

  /** Deletes everything that belongs to the user. */
  async function signOut(): Promise<void> {
    account.setState({ userId: null, identifier: null, isSignedIn: false });
    await Promise.all([endSession(), deleteUnsentData()]);
  }

  return {
    endSession,
    signOut,

    async startSession(
      tokens: TokensRead,
      identifier: string,
      isNewAccount = false,
    ): Promise<void> {
      if (tokens.userId !== account.getState().userId) {
        account.setState({ biometricUnlock: 'unasked' });
        await Promise.all([
          tokenManager.deleteTokens(),
          queryCache.deleteCustomerQueries(),
          deleteUnsentData(),
        ]);
      }
      if (isNewAccount) {
        drafts.routeStore.setState({ routes: [{ name: 'KycStart' }] });
      }
      await tokenManager.saveTokens(tokens);
      lock.unlockApp();
      account.setState({
        userId: tokens.userId,
        identifier,
        isSignedIn: true,
        challenge: null,
      });
    },

    /** Finishes an interrupted sign-out, and empties a Keychain left by an earlier install. */
    async deleteOrphanedData(): Promise<void> {
      const { isSignedIn, userId, challenge } = account.getState();
      if (!isSignedIn && !challenge) {
        await (userId === null ? signOut() : endSession());
      }
    },
  };
}

export type Session = ReturnType<typeof createSession>;
