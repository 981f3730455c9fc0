import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

const ANDROID_PICKER_FILE_PATTERN = /^rn_image_picker_lib_temp_/;
const ANDROID_UPLOAD_BODY_PATTERN = /^rnfb-form-tmp/;
const IOS_PICKER_FILE_PATTERN = /^[0-9A-F-]{36}\.(jpg|png|gif)$/;

async function listMatchingPaths(
  directory: string,
  pattern: RegExp,
): Promise<string[]> {
  const fileNames = await fs.ls(directory);
  return fileNames
    .filter(fileName => pattern.test(fileName))
    .map(fileName => `${directory}/${fileName}`);
}

function listPickerPaths(): Promise<string[]> {
  if (Platform.OS === 'ios') {
    // `fs.dirs` omits NSTemporaryDirectory, which is a sibling of Documents.
    const directory = fs.dirs.DocumentDir.replace(/Documents$/, 'tmp');
    return listMatchingPaths(directory, IOS_PICKER_FILE_PATTERN);
  }
  return listMatchingPaths(fs.dirs.CacheDir, ANDROID_PICKER_FILE_PATTERN);
}

async function deleteListedFiles(listing: Promise<string[]>): Promise<void> {
  try {
    await Promise.all((await listing).map(path => fs.unlink(path)));
  } catch (error) {
    // The next call deletes any remaining file.
    console.warn('Failed to delete temporary files', error);
  }
}

/** Resolves to the camera's output file, or to null if the camera wrote no photo. */
export async function findCapturedPhotoUri(): Promise<string | null> {
  const [path] = await listPickerPaths();
  // On Android, image-picker creates an empty file before it opens the camera app.
  return path && (await fs.stat(path)).size > 0 ? `file://${path}` : null;
}

/** Deletes image-picker's full-size copies. Does not reject. */
export function deletePickerFiles(): Promise<void> {
  return deleteListedFiles(listPickerPaths());
}

/** Deletes the photo copies of interrupted uploads. Do not call it during an upload. Does not reject. */
export function deleteUploadBodies(): Promise<void> {
  return deleteListedFiles(
    listMatchingPaths(fs.dirs.CacheDir, ANDROID_UPLOAD_BODY_PATTERN),
  );
}
