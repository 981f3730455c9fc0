import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

const ANDROID_PICKER_FILE_PATTERN = /^rn_image_picker_lib_temp_/;
const ANDROID_UPLOAD_BODY_PATTERN = /^rnfb-form-tmp/;
const IOS_PICKER_FILE_PATTERN = /^[0-9A-F-]{36}\.(jpg|png|gif)$/;

async function deleteMatchingFiles(
  directory: string,
  pattern: RegExp,
): Promise<void> {
  try {
    const fileNames = await fs.ls(directory);
    await Promise.all(
      fileNames
        .filter(fileName => pattern.test(fileName))
        .map(fileName => fs.unlink(`${directory}/${fileName}`)),
    );
  } catch (error) {
    // The next app start deletes any remaining file.
    console.warn(`Failed to delete temporary files in ${directory}`, error);
  }
}

/** Deletes image-picker's full-size copies. Does not reject. */
export function deletePickerFiles(): Promise<void> {
  if (Platform.OS === 'ios') {
    // `fs.dirs` omits NSTemporaryDirectory, which is a sibling of Documents.
    const directory = fs.dirs.DocumentDir.replace(/Documents$/, 'tmp');
    return deleteMatchingFiles(directory, IOS_PICKER_FILE_PATTERN);
  }
  return deleteMatchingFiles(fs.dirs.CacheDir, ANDROID_PICKER_FILE_PATTERN);
}

/**
 * Deletes every photo copy that a killed process can leave behind. Do not call
 * it during an upload, whose request body is one of them. Does not reject.
 */
export async function deleteTemporaryFiles(): Promise<void> {
  await Promise.all([
    deletePickerFiles(),
    deleteMatchingFiles(fs.dirs.CacheDir, ANDROID_UPLOAD_BODY_PATTERN),
  ]);
}
