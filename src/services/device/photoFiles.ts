import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  deleteIfExists,
  getPhotoDirectory,
  getPhotoPath,
} from './photoDirectory';
import { deletePickerFiles, deleteUploadBodies } from './temporaryFiles';
import type { PhotoFiles } from './types';

const { fs } = ReactNativeBlobUtil;

export function createPhotoFiles(): PhotoFiles {
  return {
    async findFileUri(fileName) {
      const path = getPhotoPath(fileName);
      return (await fs.exists(path)) ? `file://${path}` : null;
    },

    deleteFile(fileName) {
      return deleteIfExists(getPhotoPath(fileName));
    },

    async deleteAllFiles() {
      await deleteIfExists(getPhotoDirectory());
      await Promise.all([deletePickerFiles(), deleteUploadBodies()]);
    },
  };
}
