import type { Language } from '../services/api/schema';
import type { Persistence } from './persistence';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  language: Language;
  appearance: (typeof APPEARANCES)[number];
}

export function createPreferencesStore(
  persistence: Persistence,
  deviceLanguageCode: string,
) {
  return persistence.createPersistedStore<Preferences>('preferences', {
    language: deviceLanguageCode === 'en' ? 'en' : 'lo',
    appearance: 'system',
  });
}
