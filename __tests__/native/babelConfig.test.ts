import { transformFileSync } from '@babel/core';
import { resolveProjectPath } from './support/projectFiles';

function compileApiBaseUrl(envName: string, apiBaseUrl: string | undefined) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    API_BASE_URL: apiBaseUrl,
  });
  const sourcePath = resolveProjectPath('src/config/apiBaseUrl.ts');
  return transformFileSync(sourcePath, { envName })?.code;
}

it.each(['https://api.kipdee.example', 'https://staging.kipdee.example:8443'])(
  'inlines API_BASE_URL=%s in a release build',
  apiBaseUrl => {
    expect(compileApiBaseUrl('production', apiBaseUrl)).toContain(
      `"${apiBaseUrl}"`,
    );
  },
);

it.each([
  undefined,
  'api.kipdee.example',
  'http://api.kipdee.example',
  'https://api.kipdee.example/',
])('fails a release build for API_BASE_URL=%s', apiBaseUrl => {
  expect(() => compileApiBaseUrl('production', apiBaseUrl)).toThrow(
    'A release build needs API_BASE_URL',
  );
});

it('compiles a debug build without API_BASE_URL', () => {
  expect(compileApiBaseUrl('development', undefined)).toContain(
    'getApiBaseUrl',
  );
});
