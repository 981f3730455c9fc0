import ImageResizer from '@bam.tech/react-native-image-resizer';
import { saveResizedPhotos } from '../../../src/services/device/saveResizedPhotos';
import { DIRECTORIES, fakeBlobUtil } from './support/fakeBlobUtil';
import { mockImageResizer } from './support/imageResizer';
import { writePickerFile } from './support/pickerFiles';
import { PLATFORMS } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

beforeEach(() => mockImageResizer());

describe.each(PLATFORMS)('on %s', platform => {
  const { photos } = DIRECTORIES[platform];

  beforeEach(() => fakeBlobUtil.reset(platform));

  it('requests a JPEG of quality 75, at most 2000 px, without metadata', async () => {
    const uri = writePickerFile(platform);

    await saveResizedPhotos([uri]);

    expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
      uri,
      2000,
      2000,
      'JPEG',
      75,
      0,
      photos,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it('adds to an existing photo directory', async () => {
    fakeBlobUtil.writeFile(`${photos}/front.jpg`);

    await saveResizedPhotos([writePickerFile(platform)]);

    expect(fakeBlobUtil.listFiles(photos)).toEqual([
      'front.jpg',
      'resized-1.jpg',
    ]);
  });

  it('saves nothing when one source file is missing', async () => {
    const uris = [writePickerFile(platform), 'file:///missing.jpg'];

    await expect(saveResizedPhotos(uris)).rejects.toThrow('Unable to load');

    expect(fakeBlobUtil.listFiles(photos)).toEqual([]);
  });

  it('saves nothing when the output exceeds 5 MB', async () => {
    mockImageResizer(5 * 1024 * 1024 + 1);
    const uris = [writePickerFile(platform)];

    await expect(saveResizedPhotos(uris)).rejects.toThrow('MAX_SIZE_BYTES');

    expect(fakeBlobUtil.listFiles(photos)).toEqual([]);
  });
});

it('excludes the photo directory from iCloud backup', async () => {
  fakeBlobUtil.reset('ios');

  await saveResizedPhotos([writePickerFile('ios')]);

  expect(fakeBlobUtil.backupExclusions).toContain(DIRECTORIES.ios.photos);
});
