import { version } from '../../../package.json';
import type {
  AppLifecycle,
  Biometrics,
  Connectivity,
  Device,
  KeyValueStorage,
} from '../../../src/services/device/types';
import type { SettingsStore } from '../settings';
import BrowserDatePicker from './BrowserDatePicker';
import { createBrowserFileTransfer } from './browserFileTransfer';
import BrowserImageViewer from './BrowserImageViewer';
import { createBrowserPhotoFiles } from './browserPhotoFiles';
import { createBrowserPhotoPicker } from './browserPhotoPicker';

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

function createBrowserBiometrics(settings: SettingsStore): Biometrics {
  return {
    isAvailable: async () => settings.getState().biometrics !== 'not enrolled',
    async showPrompt() {
      const { biometrics } = settings.getState();
      return biometrics === 'not enrolled' ? 'failed' : biometrics;
    },
  };
}

function createBrowserConnectivity(settings: SettingsStore): Connectivity {
  return {
    subscribe(listener) {
      const notifyListener = () =>
        listener(navigator.onLine && settings.getState().network === 'online');
      const unsubscribeSettings = settings.subscribe(notifyListener);
      window.addEventListener('online', notifyListener);
      window.addEventListener('offline', notifyListener);
      notifyListener();
      return () => {
        unsubscribeSettings();
        window.removeEventListener('online', notifyListener);
        window.removeEventListener('offline', notifyListener);
      };
    },
  };
}

function createBrowserLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const notifyListener = () => listener(!document.hidden);
      document.addEventListener('visibilitychange', notifyListener);
      notifyListener();
      return () =>
        document.removeEventListener('visibilitychange', notifyListener);
    },
  };
}

export function createBrowserDevice(settings: SettingsStore): Device {
  return {
    secureStorage: createBrowserStorage('keychain:'),
    storage: createBrowserStorage('storage:'),
    biometrics: createBrowserBiometrics(settings),
    photoPicker: createBrowserPhotoPicker(settings),
    photoFiles: createBrowserPhotoFiles(),
    fileTransfer: createBrowserFileTransfer(),
    connectivity: createBrowserConnectivity(settings),
    appLifecycle: createBrowserLifecycle(),
    appInfo: {
      version,
      buildNumber: '1',
      languageCode: navigator.language.slice(0, 2),
    },
    DatePicker: BrowserDatePicker,
    ImageViewer: BrowserImageViewer,
  };
}
