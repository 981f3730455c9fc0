import { getLocales, type Locale } from 'react-native-localize';
import { createAppInfo } from '../../../src/services/device/appInfo';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.4.2',
  getBuildNumber: () => '37',
}));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

function createLocale(languageCode: string, countryCode: string): Locale {
  const languageTag = `${languageCode}-${countryCode}`;
  return { languageCode, countryCode, languageTag, isRTL: false };
}

beforeEach(() => {
  jest
    .mocked(getLocales)
    .mockReturnValue([createLocale('th', 'TH'), createLocale('en', 'US')]);
});

it('reports the native version and build number', () => {
  expect(createAppInfo()).toMatchObject({
    version: '1.4.2',
    buildNumber: '37',
  });
});

it("reports the device's first language", () => {
  expect(createAppInfo().languageCode).toBe('th');
});

it('reports an undetermined language when the device lists no locale', () => {
  jest.mocked(getLocales).mockReturnValue([]);

  expect(createAppInfo().languageCode).toBe('und');
});
