/** Each language is named in itself, so that its readers find it. */
export const LANGUAGE_OPTIONS = [
  { value: 'lo', label: 'ລາວ' },
  { value: 'en', label: 'English' },
] as const;
