import type { KeyValueStorage } from '../device/types';
import { ApiError } from './ApiError';
import type { SendRequest } from './client';
import type { TokensRead } from './schema';

const STORAGE_KEY = 'tokens';

interface TokenManagerOptions {
  secureStorage: KeyValueStorage;
  sendRequest: SendRequest;
  onRefreshRefused(error: ApiError): Promise<void>;
}

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.details.status === 401;
}

/** Owns the tokens and the one refresh that requests, uploads and the WebSocket share. */
export function createTokenManager({
  secureStorage,
  sendRequest,
  onRefreshRefused,
}: TokenManagerOptions) {
  let tokens: TokensRead | null = null;
  let waiters: (() => void)[] = [];
  let activeRefresh: Promise<void> | null = null;
  let hasUnsavedTokens = false;
  // Increments at sign-out, so that no request outlives the session that started it.
  let currentSessionNumber = 0;

  function assertCurrentSession(sessionNumber: number): void {
    if (sessionNumber !== currentSessionNumber) {
      throw new ApiError(
        'unauthenticated',
        'the session ended during the request',
      );
    }
  }

  function setTokens(newTokens: TokensRead | null): void {
    tokens = newTokens;
    waiters.forEach(resolve => resolve());
    waiters = [];
  }

  /** Stays pending while the app is locked. */
  async function waitForTokens(sessionNumber: number): Promise<TokensRead> {
    assertCurrentSession(sessionNumber);
    while (!tokens) {
      await new Promise<void>(resolve => waiters.push(resolve));
      assertCurrentSession(sessionNumber);
    }
    return tokens;
  }

  async function writeTokens(newTokens: TokensRead): Promise<void> {
    try {
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify(newTokens));
      hasUnsavedTokens = false;
    } catch {
      // The Keychain refuses writes while the phone is locked.
      hasUnsavedTokens = true;
    }
  }

  async function readTokens(): Promise<TokensRead | null> {
    // After a failed read, the user signs in with the password.
    const json = await secureStorage.getItem(STORAGE_KEY).catch(() => null);
    return json === null ? null : JSON.parse(json);
  }

  async function requestNewTokens({ refreshToken }: TokensRead): Promise<void> {
    const sessionNumber = currentSessionNumber;
    try {
      const newTokens = await sendRequest<TokensRead>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      assertCurrentSession(sessionNumber);
      // A lock during the request has dropped the tokens, and they stay out of memory.
      tokens &&= newTokens;
      await writeTokens(newTokens);
    } catch (error) {
      assertCurrentSession(sessionNumber);
      if (isUnauthorized(error)) {
        await onRefreshRefused(error);
      }
      throw error;
    }
  }

  async function refreshTokens(
    refusedAccessToken: string,
    sessionNumber: number,
  ): Promise<void> {
    const currentTokens = await waitForTokens(sessionNumber);
    if (currentTokens.accessToken === refusedAccessToken) {
      activeRefresh ??= requestNewTokens(currentTokens).finally(() => {
        activeRefresh = null;
      });
      await activeRefresh;
    }
  }

  /** Calls `send` with the access token, and once more with a refreshed one after a 401. */
  async function sendWithToken<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const sessionNumber = currentSessionNumber;
    const { accessToken } = await waitForTokens(sessionNumber);
    const result = await send(accessToken).catch(async (error: unknown) => {
      if (!isUnauthorized(error)) {
        throw error;
      }
      await refreshTokens(accessToken, sessionNumber);
      return send((await waitForTokens(sessionNumber)).accessToken);
    });
    assertCurrentSession(sessionNumber);
    return result;
  }

  return {
    sendWithToken,

    async saveTokens(newTokens: TokensRead): Promise<void> {
      await writeTokens(newTokens);
      setTokens(newTokens);
    },

    /** Loads the stored tokens into memory, and returns whether there are any. */
    async restoreTokens(): Promise<boolean> {
      setTokens(await readTokens());
      return tokens !== null;
    },

    dropTokensFromMemory: () => setTokens(null),

    async retryFailedWrite(): Promise<void> {
      if (tokens && hasUnsavedTokens) {
        await writeTokens(tokens);
      }
    },

    /** Fails every pending request, and returns the deleted tokens. */
    async deleteTokens(): Promise<TokensRead | null> {
      const tokensInMemory = tokens;
      currentSessionNumber += 1;
      activeRefresh = null;
      setTokens(null);
      const deletedTokens = tokensInMemory ?? (await readTokens());
      await secureStorage.removeItem(STORAGE_KEY);
      return deletedTokens;
    },
  };
}

export type TokenManager = ReturnType<typeof createTokenManager>;
