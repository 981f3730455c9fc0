import { createInstance, type i18n } from 'i18next';
import type { Language } from '../services/api/schema';
import en from './translations/en.json';
import lo from './translations/lo.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {
      en: { translation: en },
      lo: { translation: lo satisfies typeof en },
    },
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
