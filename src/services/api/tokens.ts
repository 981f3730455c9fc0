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

function assertSessionActive(sessionSignal: AbortSignal): void {
  if (sessionSignal.aborted) {
    throw new ApiError(
      'unauthenticated',
      'the session ended during the operation',
    );
  }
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
  // Aborted and replaced when a session ends, so that nothing outlives the session that started it.
  let sessionController = new AbortController();

  const getSessionSignal = () => sessionController.signal;

  /** Rejects, whatever the outcome of `promise`, if the session ends while it is pending. */
  function bindToSession<Result>(promise: Promise<Result>): Promise<Result> {
    const sessionSignal = getSessionSignal();
    return promise.finally(() => assertSessionActive(sessionSignal));
  }

  function setTokens(newTokens: TokensRead | null): void {
    tokens = newTokens;
    waiters.forEach(resolve => resolve());
    waiters = [];
  }

  /** Stays pending while the app is locked. */
  async function waitForTokens(
    sessionSignal: AbortSignal,
  ): Promise<TokensRead> {
    assertSessionActive(sessionSignal);
    while (!tokens) {
      await new Promise<void>(resolve => waiters.push(resolve));
      assertSessionActive(sessionSignal);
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
    const sessionSignal = getSessionSignal();
    try {
      const newTokens = await sendRequest<TokensRead>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      assertSessionActive(sessionSignal);
      // A lock during the request has dropped the tokens, and they stay out of memory.
      tokens &&= newTokens;
      await writeTokens(newTokens);
    } catch (error) {
      assertSessionActive(sessionSignal);
      if (isUnauthorized(error)) {
        await onRefreshRefused(error);
      }
      throw error;
    }
  }

  async function refreshTokens(
    refusedAccessToken: string,
    sessionSignal: AbortSignal,
  ): Promise<void> {
    const currentTokens = await waitForTokens(sessionSignal);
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
    const sessionSignal = getSessionSignal();
    const { accessToken } = await waitForTokens(sessionSignal);
    const response = send(accessToken).catch(async (error: unknown) => {
      if (!isUnauthorized(error)) {
        throw error;
      }
      await refreshTokens(accessToken, sessionSignal);
      return send((await waitForTokens(sessionSignal)).accessToken);
    });
    // A late error is dropped too, because callers answer some errors with another request.
    return response.finally(() => assertSessionActive(sessionSignal));
  }

  return {
    bindToSession,
    getSessionSignal,
    sendWithToken,

    async saveTokens(newTokens: TokensRead): Promise<void> {
      await bindToSession(writeTokens(newTokens));
      setTokens(newTokens);
    },

    /** Loads the stored tokens into memory, and returns whether there are any. */
    async restoreTokens(): Promise<boolean> {
      setTokens(await bindToSession(readTokens()));
      return tokens !== null;
    },

    dropTokensFromMemory: () => setTokens(null),

    async retryFailedWrite(): Promise<void> {
      if (tokens && hasUnsavedTokens) {
        await writeTokens(tokens);
      }
    },

    /** Fails everything that is bound to the session, and returns the deleted tokens. */
    async deleteTokens(): Promise<TokensRead | null> {
      const tokensInMemory = tokens;
      sessionController.abort();
      sessionController = new AbortController();
      activeRefresh = null;
      setTokens(null);
      const deletedTokens = tokensInMemory ?? (await readTokens());
      await secureStorage.removeItem(STORAGE_KEY);
      return deletedTokens;
    },
  };
}

export type TokenManager = ReturnType<typeof createTokenManager>;
