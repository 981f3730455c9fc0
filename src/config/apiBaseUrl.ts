import { type TurboModule, TurboModuleRegistry } from 'react-native';

// babel.config.js validates this variable and inlines it at build time.
declare const process: { env: { API_BASE_URL: string } };

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const DEV_SERVER_PORT = 8000;

function getMetroHostname(): string {
  const sourceCode =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return new URL(sourceCode.getConstants().scriptURL).hostname;
}

export function getApiBaseUrl(): string {
  return __DEV__
    ? `http://${getMetroHostname()}:${DEV_SERVER_PORT}`
    : process.env.API_BASE_URL;
}
