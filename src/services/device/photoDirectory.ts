import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs, ios } = ReactNativeBlobUtil;

// Paths have no `file://` scheme, because blob-util does not strip it on iOS.

export function getPhotoDirectory(): string {
  return `${fs.dirs.DocumentDir}/photos`;
}

export function getPhotoPath(fileName: string): string {
  return `${getPhotoDirectory()}/${fileName}`;
}

function isAlreadyExistsError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'EEXIST';
}

/** Call before every write, because sign-out deletes the directory. */
export async function ensurePhotoDirectory(): Promise<void> {
  try {
    await fs.mkdir(getPhotoDirectory());
  } catch (error) {
    if (!isAlreadyExistsError(error)) {
      throw error;
    }
  }
  if (Platform.OS === 'ios') {
    await ios.excludeFromBackupKey(getPhotoDirectory());
  }
}

/** Deletes a file or directory. On Android, `unlink` rejects for a missing path. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}
