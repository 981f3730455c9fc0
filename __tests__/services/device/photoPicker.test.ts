import { waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'react-native-image-picker';
import * as Permissions from 'react-native-permissions';
import { createPhotoPicker } from '../../../src/services/device/photoPicker';
import { DIRECTORIES, fakeBlobUtil } from './support/fakeBlobUtil';
import { mockImageResizer } from './support/imageResizer';
import { muteWarnings } from './support/nativeErrors';
import { writePickerFile } from './support/pickerFiles';
import { type PlatformName, PLATFORMS } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { launchCamera, launchImageLibrary } = jest.mocked(ImagePicker);
const permissions = jest.mocked(Permissions);

function mockPickerResponse(response: ImagePicker.ImagePickerResponse): void {
  launchCamera.mockResolvedValue(response);
  launchImageLibrary.mockResolvedValue(response);
}

function mockPickedPhotos(platform: PlatformName, photoCount: number): void {
  const writePhotos = async () => ({
    assets: Array.from({ length: photoCount }, () => ({
      uri: writePickerFile(platform),
    })),
  });
  launchCamera.mockImplementation(writePhotos);
  launchImageLibrary.mockImplementation(writePhotos);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockImageResizer();
  mockPickerResponse({ didCancel: true });
  permissions.request.mockResolvedValue('granted');
});

describe.each(PLATFORMS)('pickPhotos on %s', platform => {
  beforeEach(() => fakeBlobUtil.reset(platform));

  it.each(['camera', 'library'] as const)(
    'resolves to the file name of a photo from the %s',
    async source => {
      mockPickedPhotos(platform, 1);

      const result = await createPhotoPicker().pickPhotos(source, 1);

      expect(result).toEqual({
        status: 'picked',
        fileNames: ['resized-1.jpg'],
      });
    },
  );

  it('opens the library with options that need no permission', async () => {
    await createPhotoPicker().pickPhotos('library', 4);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 4,
      assetRepresentationMode: 'compatible',
    });
  });

  it('keeps maxCount photos when the picker ignores selectionLimit', async () => {
    mockPickedPhotos(platform, 3);

    const result = await createPhotoPicker().pickPhotos('library', 2);

    expect(result).toEqual({
      status: 'picked',
      fileNames: ['resized-1.jpg', 'resized-2.jpg'],
    });
  });

  it('deletes every temporary copy, including unused ones', async () => {
    mockPickedPhotos(platform, 3);

    await createPhotoPicker().pickPhotos('library', 2);

    expect(fakeBlobUtil.listFiles(DIRECTORIES[platform].temporary)).toEqual([]);
  });

  it.each<[string, ImagePicker.ImagePickerResponse]>([
    ['cancelled', { didCancel: true }],
    ['denied', { errorCode: 'permission' }],
    ['failed', { errorCode: 'camera_unavailable' }],
    ['failed', { errorCode: 'others', errorMessage: 'Activity error' }],
    ['failed', { assets: [] }],
    ['failed', { assets: [{ uri: 'file:///missing.jpg' }] }],
  ])('resolves to %s for the response %j', async (status, response) => {
    muteWarnings();
    mockPickerResponse(response);

    const result = await createPhotoPicker().pickPhotos('camera', 1);

    expect(result).toEqual({ status });
  });

  it('does not open the picker when maxCount is 0', async () => {
    await createPhotoPicker().pickPhotos('library', 0);

    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  it('opens one picker for two concurrent calls', async () => {
    const { pickPhotos } = createPhotoPicker();

    await Promise.all([pickPhotos('library', 1), pickPhotos('library', 1)]);

    expect(launchImageLibrary).toHaveBeenCalledTimes(1);
  });

  it('opens the picker again after a failure', async () => {
    muteWarnings();
    const { pickPhotos } = createPhotoPicker();
    launchCamera.mockResolvedValue({ errorCode: 'others' });
    await pickPhotos('camera', 1);

    await pickPhotos('library', 1);

    expect(launchImageLibrary).toHaveBeenCalledTimes(1);
  });
});

describe.each(PLATFORMS)('recoverPick on %s', platform => {
  beforeEach(() => fakeBlobUtil.reset(platform));

  it('saves the photo that the camera wrote', async () => {
    writePickerFile(platform);

    const result = await createPhotoPicker().recoverPick('camera');

    expect(result).toEqual({ status: 'picked', fileNames: ['resized-1.jpg'] });
  });

  it('resolves to cancelled when the camera left its file empty', async () => {
    writePickerFile(platform, '');

    const result = await createPhotoPicker().recoverPick('camera');

    expect(result).toEqual({ status: 'cancelled' });
  });

  it('ignores a file from before the camera opened', async () => {
    writePickerFile(platform);
    launchCamera.mockReturnValue(new Promise(() => {}));
    createPhotoPicker().pickPhotos('camera', 1);
    await waitFor(() => expect(launchCamera).toHaveBeenCalled());

    const result = await createPhotoPicker().recoverPick('camera');

    expect(result).toEqual({ status: 'cancelled' });
  });

  it.each(['camera', 'library'] as const)(
    'deletes the temporary copies from the %s',
    async source => {
      writePickerFile(platform);

      await createPhotoPicker().recoverPick(source);

      expect(fakeBlobUtil.listFiles(DIRECTORIES[platform].temporary)).toEqual(
        [],
      );
    },
  );
});

describe('permissions', () => {
  it('requests the camera permission on iOS', async () => {
    fakeBlobUtil.reset('ios');

    await createPhotoPicker().pickPhotos('camera', 1);

    expect(permissions.request).toHaveBeenCalledWith('ios.permission.CAMERA');
  });

  it.each(['blocked', 'unavailable'] as const)(
    'resolves to denied when the iOS camera permission is %s',
    async permissionStatus => {
      fakeBlobUtil.reset('ios');
      permissions.request.mockResolvedValue(permissionStatus);

      const result = await createPhotoPicker().pickPhotos('camera', 1);

      expect(result).toEqual({ status: 'denied' });
    },
  );

  it.each([
    ['camera', 'android'],
    ['library', 'android'],
    ['library', 'ios'],
  ] as const)(
    'requests no permission for the %s on %s',
    async (source, platform) => {
      fakeBlobUtil.reset(platform);

      await createPhotoPicker().pickPhotos(source, 1);

      expect(permissions.request).not.toHaveBeenCalled();
    },
  );

  it("opens the app's page in the system settings", async () => {
    await createPhotoPicker().openPermissionSettings();

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });
});
