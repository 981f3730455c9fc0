import en from './translations/en.json';

export type ValidationKey = keyof typeof en.validation;

export function isValidationKey(key: string): key is ValidationKey {
  return key in en.validation;
}

export function isActivityKey(key: string): key is keyof typeof en.activity {
  return key in en.activity;
}
