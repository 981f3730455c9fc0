import { getBuildNumber, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { AppInfo } from './types';

const UNDETERMINED_LANGUAGE_CODE = 'und';

export function createAppInfo(): AppInfo {
  const [firstLocale] = getLocales();
  return {
    version: getVersion(),
    buildNumber: getBuildNumber(),
    languageCode: firstLocale?.languageCode ?? UNDETERMINED_LANGUAGE_CODE,
  };
}
