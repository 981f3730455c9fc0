import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

/** The behaviours of the browser stand-ins. */
export const SETTING_CHOICES = {
  network: ['online', 'offline'],
  biometrics: ['success', 'failed', 'cancelled', 'not enrolled'],
  camera: [
    'sample photo',
    '1 MB sample photo',
    'file dialog',
    'denied',
    'failed',
  ],
  library: ['file dialog', 'sample photo', 'denied', 'failed'],
} as const;

export type PreviewSettings = {
  [
    Name in keyof typeof SETTING_CHOICES
  ]: (typeof SETTING_CHOICES)[Name][number];
};

export const SETTINGS_STORAGE_KEY = 'previewSettings';

export function createPreviewSettings() {
  const defaults: PreviewSettings = {
    network: 'online',
    biometrics: 'success',
    camera: 'sample photo',
    library: 'file dialog',
  };
  return createStore<PreviewSettings>()(
    persist(() => defaults, { name: SETTINGS_STORAGE_KEY }),
  );
}

export type SettingsStore = ReturnType<typeof createPreviewSettings>;
