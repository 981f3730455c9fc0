import { waitFor } from '@testing-library/react-native';
import AndroidDatePicker from '../../../src/services/device/AndroidDatePicker';
import { createNativeDevice } from '../../../src/services/device/createNativeDevice';
import IosDatePicker from '../../../src/services/device/IosDatePicker';
import { DIRECTORIES, fakeBlobUtil } from './support/fakeBlobUtil';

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

it("deletes the previous process's upload body, but not its camera photo", async () => {
  const { cache } = DIRECTORIES.android;
  fakeBlobUtil.reset('android');
  fakeBlobUtil.writeFile(`${cache}/rnfb-form-tmp4817`);
  fakeBlobUtil.writeFile(`${cache}/rn_image_picker_lib_temp_1.jpg`);

  createNativeDevice();

  await waitFor(() =>
    expect(fakeBlobUtil.listFiles(cache)).toEqual([
      'rn_image_picker_lib_temp_1.jpg',
    ]),
  );
});
