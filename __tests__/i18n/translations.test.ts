import openApi from '../../server/openapi.json';
import en from '../../src/i18n/translations/en.json';
import lo from '../../src/i18n/translations/lo.json';

const PLACEHOLDER = /\{\{\w+\}\}/g;
// Lao readers write these in Latin letters.
const LATIN_TERMS = /APR|LAK|name@example\.com/g;
// These quote the names of works, authors and licences.
const ATTRIBUTION_KEYS = ['licences.data', 'licences.fonts'];

const UNTRANSLATED_ENUMS = [
  'DeletionStatus', // Only open requests reach the app: a completed one closes the account.
  'Language', // LANGUAGE_OPTIONS names each language in itself.
  'ProductCategory', // Only selects an icon.
  'TimelineEntryKind', // Only selects a layout.
];

/** Every other enum has its translations under `enums.<name>`. */
const KEY_PREFIXES: Record<string, string> = {
  ActivityKind: 'activity',
  ApplicationStatus: 'status',
  CollateralStatus: 'status',
  ErrorCode: 'errors',
  FieldErrorCode: 'validation',
  KycStatus: 'status',
};

function flattenTranslations(
  translations: object,
  prefix = '',
): [string, string][] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(texts: Map<string, string>) {
  return Object.fromEntries(
    [...texts].map(([key, text]) => [key, text.match(PLACEHOLDER)?.sort()]),
  );
}

const ENGLISH_TEXTS = new Map(flattenTranslations(en));
const LAO_TEXTS = new Map(flattenTranslations(lo));
const TRANSLATED_ENUMS = Object.entries(openApi.components.schemas)
  .flatMap(([name, schema]) =>
    'enum' in schema ? [{ name, values: schema.enum }] : [],
  )
  .filter(({ name }) => !UNTRANSLATED_ENUMS.includes(name));

it('has the same keys in both languages', () => {
  expect([...LAO_TEXTS.keys()].sort()).toEqual(
    [...ENGLISH_TEXTS.keys()].sort(),
  );
});

it('has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(LAO_TEXTS)).toEqual(
    getPlaceholdersByKey(ENGLISH_TEXTS),
  );
});

it('has Lao script in every Lao text', () => {
  expect(
    [...LAO_TEXTS].filter(([, text]) => !/[\u0e80-\u0eff]/.test(text)),
  ).toEqual([]);
});

it('has no English word in any Lao text', () => {
  const textsWithEnglish = [...LAO_TEXTS]
    .filter(([key]) => !ATTRIBUTION_KEYS.includes(key))
    .filter(([, text]) =>
      /[a-z]/i.test(text.replace(PLACEHOLDER, '').replace(LATIN_TERMS, '')),
    );

  expect(textsWithEnglish).toEqual([]);
});

it.each(TRANSLATED_ENUMS)(
  'translates every value of $name in the OpenAPI file',
  ({ name, values }) => {
    const prefix = KEY_PREFIXES[name] ?? `enums.${name}`;

    const missingKeys = values
      .map(value => `${prefix}.${value}`)
      .filter(key => !ENGLISH_TEXTS.get(key) || !LAO_TEXTS.get(key));

    expect(missingKeys).toEqual([]);
  },
);
