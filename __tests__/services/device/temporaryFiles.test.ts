import {
  deletePickerFiles,
  deleteUploadBodies,
} from '../../../src/services/device/temporaryFiles';
import { DIRECTORIES, fakeBlobUtil } from './support/fakeBlobUtil';
import { muteWarnings } from './support/nativeErrors';
import { writePickerFile } from './support/pickerFiles';
import { PLATFORMS } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/fakeBlobUtil').fakeBlobUtil,
);

const UPLOAD_BODY_PATH = `${DIRECTORIES.android.cache}/rnfb-form-tmp4817`;

describe('deletePickerFiles', () => {
  it.each(PLATFORMS)(
    "deletes only the picker's files on %s",
    async platform => {
      const { temporary } = DIRECTORIES[platform];
      fakeBlobUtil.reset(platform);
      fakeBlobUtil.writeFile(`${temporary}/unrelated.jpg`);
      writePickerFile(platform);

      await deletePickerFiles();

      expect(fakeBlobUtil.listFiles(temporary)).toEqual(['unrelated.jpg']);
    },
  );

  it('keeps the request body of an upload in progress', async () => {
    fakeBlobUtil.reset('android');
    fakeBlobUtil.writeFile(UPLOAD_BODY_PATH);

    await deletePickerFiles();

    expect(await fakeBlobUtil.fs.exists(UPLOAD_BODY_PATH)).toBe(true);
  });
});

describe('deleteUploadBodies', () => {
  beforeEach(() => fakeBlobUtil.reset('android'));

  it('deletes the request body of an interrupted upload', async () => {
    fakeBlobUtil.writeFile(UPLOAD_BODY_PATH);

    await deleteUploadBodies();

    expect(await fakeBlobUtil.fs.exists(UPLOAD_BODY_PATH)).toBe(false);
  });

  it('resolves when the system has deleted the cache directory', async () => {
    muteWarnings();
    await fakeBlobUtil.fs.unlink(DIRECTORIES.android.cache);

    await expect(deleteUploadBodies()).resolves.toBeUndefined();
  });
});
