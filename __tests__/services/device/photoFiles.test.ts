import { createPhotoFiles } from '../../../src/services/device/photoFiles';
import { DIRECTORIES, fakeBlobUtil } from './support/fakeBlobUtil';
import { writePickerFile } from './support/pickerFiles';
import { PLATFORMS } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/fakeBlobUtil').fakeBlobUtil,
);

describe.each(PLATFORMS)('on %s', platform => {
  const { photos, temporary } = DIRECTORIES[platform];

  beforeEach(() => {
    fakeBlobUtil.reset(platform);
    fakeBlobUtil.writeFile(`${photos}/front.jpg`);
    fakeBlobUtil.writeFile(`${photos}/back.jpg`);
  });

  describe('findFileUri', () => {
    it('resolves to a file URI', async () => {
      expect(await createPhotoFiles().findFileUri('front.jpg')).toBe(
        `file://${photos}/front.jpg`,
      );
    });

    it('resolves to null for a missing file', async () => {
      expect(await createPhotoFiles().findFileUri('missing.jpg')).toBeNull();
    });
  });

  describe('deleteFile', () => {
    it('deletes only the named file', async () => {
      await createPhotoFiles().deleteFile('front.jpg');

      expect(fakeBlobUtil.listFiles(photos)).toEqual(['back.jpg']);
    });

    it('resolves for a missing file', async () => {
      await expect(
        createPhotoFiles().deleteFile('missing.jpg'),
      ).resolves.toBeUndefined();
    });
  });

  describe('deleteAllFiles', () => {
    it('deletes every photo', async () => {
      await createPhotoFiles().deleteAllFiles();

      expect(fakeBlobUtil.listFiles(photos)).toEqual([]);
    });

    it("deletes the picker's temporary files", async () => {
      writePickerFile(platform);

      await createPhotoFiles().deleteAllFiles();

      expect(fakeBlobUtil.listFiles(temporary)).toEqual([]);
    });

    it('resolves when the photo directory does not exist', async () => {
      await fakeBlobUtil.fs.unlink(photos);

      await expect(
        createPhotoFiles().deleteAllFiles(),
      ).resolves.toBeUndefined();
    });
  });
});
