// Each layer of src/ imports only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'utils',
];

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'The shipped app imports nothing from dev/.',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-image-viewing',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
  ],
  message: 'Only the adapters in src/services/device import native libraries.',
};

const describeLayerImports = layer => ({
  // The generated schema has no imports, so every layer may use its enum values.
  group: [`**/${layer}/**`, '!**/services/api', '!**/services/api/schema'],
  // Route params, API schemas and device interfaces are types that every layer may name.
  allowTypeImports: layer === 'navigation' || layer === 'services',
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
});

const restrictImports = (
  files,
  layers,
  patterns = [NATIVE_LIBRARY_IMPORTS],
) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          DEV_IMPORTS,
          ...patterns,
          ...layers.map(describeLayerImports),
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/build/', '/test-results/', '/src/services/api/schema.ts'],
  rules: {
    'no-console': ['error', { allow: ['warn', 'error'] }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
      },
    },
    ...LAYERS.map((layer, index) =>
      restrictImports([`src/${layer}/**/*.{ts,tsx}`], LAYERS.slice(0, index)),
    ),
    restrictImports(
      ['src/services/device/**/*.{ts,tsx}'],
      LAYERS.slice(0, -2),
      [],
    ),
    restrictImports(['src/{theme,i18n,config}/**/*.{ts,tsx}'], LAYERS),
    restrictImports(['./App.tsx', 'src/*.ts'], []),
    {
      files: ['{dev,e2e/benchmarks}/**/*.{ts,tsx}'],
      rules: { 'no-console': 'off' },
    },
    { files: ['server/**/*.js'], env: { browser: true } },
  ],
};
