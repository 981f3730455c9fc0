import { waitFor } from '@testing-library/react-native';
import AndroidDatePicker from '../../../src/services/device/AndroidDatePicker';
import { createNativeDevice } from '../../../src/services/device/createNativeDevice';
import IosDatePicker from '../../../src/services/device/IosDatePicker';
import { DIRECTORIES, fakeBlobUtil } from './support/fakeBlobUtil';
import { writePickerFile } from './support/pickerFiles';
import { PLATFORMS } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['android', AndroidDatePicker],
  ['ios', IosDatePicker],
] as const)('selects the date picker for %s', (platform, expectedPicker) => {
  fakeBlobUtil.reset(platform);

  expect(createNativeDevice().DatePicker).toBe(expectedPicker);
});

it.each(PLATFORMS)(
  "deletes the previous process's temporary files on %s",
  async platform => {
    const { temporary } = DIRECTORIES[platform];
    fakeBlobUtil.reset(platform);
    writePickerFile(platform);

    createNativeDevice();

    await waitFor(() => expect(fakeBlobUtil.listFiles(temporary)).toEqual([]));
  },
);
