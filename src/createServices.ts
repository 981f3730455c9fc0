import type { AxiosAdapter } from 'axios';
import { createI18n } from './i18n/createI18n';
import { createRequestSender } from './services/api/client';
import { createApi } from './services/api/createApi';
import type { OpenWebSocket } from './services/api/liveUpdates';
import { createTokenManager } from './services/api/tokens';
import type { Device } from './services/device/types';
import { createPasswordHashStorage } from './services/passwordHash';
import { createQueryCache } from './services/queryCache';
import { createAccountStore } from './stores/account';
import { createAuthentication } from './stores/authentication';
import { createDrafts } from './stores/drafts';
import { createLock } from './stores/lock';
import { createPersistence } from './stores/persistence';
import { createPhotoPicks } from './stores/photoPicks';
import { createPhotos } from './stores/photos';
import { createPreferencesStore } from './stores/preferences';
import { createSession } from './stores/session';
import { createUploadQueue } from './stores/uploadQueue';

interface ServicesOptions {
  device: Device;
  apiBaseUrl: string;
  httpAdapter?: AxiosAdapter;
  openWebSocket?: OpenWebSocket;
}

/** The composition root. Each entry point calls it once with its own `device`. */
export function createServices({
  device,
  apiBaseUrl,
  httpAdapter,
  openWebSocket = url => new WebSocket(url),
}: ServicesOptions) {
  const { fileTransfer, photoFiles, photoPicker, secureStorage, storage } =
    device;

  const sendRequest = createRequestSender(apiBaseUrl, httpAdapter);
  const tokenManager = createTokenManager({
    secureStorage,
    sendRequest,
    onRefreshRefused: (error): Promise<void> =>
      error.code === 'account_deleted'
        ? session.signOut()
        : session.endSession(),
  });
  const api = createApi({
    baseUrl: apiBaseUrl,
    sendRequest,
    tokenManager,
    fileTransfer,
    openWebSocket,
  });
  const queryCache = createQueryCache(storage);

  const persistence = createPersistence(storage);
  const preferences = createPreferencesStore(
    persistence,
    device.appInfo.languageCode,
  );
  const account = createAccountStore(persistence);
  const drafts = createDrafts(persistence);
  const uploadQueue = createUploadQueue({
    api,
    photoFiles,
    persistence,
    tokenManager,
  });
  const photoPicks = createPhotoPicks({
    persistence,
    photoFiles,
    photoPicker,
    tokenManager,
    uploadQueue,
  });
  const photos = createPhotos({
    api,
    drafts,
    photoFiles,
    photoPicks,
    tokenManager,
    uploadQueue,
  });
  const lock = createLock(tokenManager.dropTokensFromMemory);

  const passwordHashes = createPasswordHashStorage(secureStorage, tokenManager);
  const sessionOptions = {
    api,
    account,
    drafts,
    lock,
    passwordHashes,
    photos,
    queryCache,
    tokenManager,
  };
  const session = createSession(sessionOptions);
  const authentication = createAuthentication(sessionOptions, session);

  const i18n = createI18n(preferences.getState().language);
  preferences.subscribe(({ language }) => i18n.changeLanguage(language));

  async function restoreState(): Promise<void> {
    await Promise.all([
      persistence.restoreStores(),
      queryCache.restoreQueries(),
    ]);
    await session.deleteOrphanedData();
    // Android can mount the app again in a process that was left unlocked.
    lock.lockIfInactive();
  }

  return {
    ...sessionOptions,
    authentication,
    device,
    i18n,
    persistence,
    photoPicks,
    preferences,
    session,
    uploadQueue,
    restoreState,
  };
}

export type Services = ReturnType<typeof createServices>;
