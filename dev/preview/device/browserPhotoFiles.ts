import { clear, del, get } from 'idb-keyval';
import type { PhotoFiles } from '../../../src/services/device/types';

/** Photo files are blobs in IndexedDB, keyed by file name. */
export function createBrowserPhotoFiles(): PhotoFiles {
  return {
    async findFileUri(fileName) {
      const blob = await get<Blob>(fileName);
      return blob ? URL.createObjectURL(blob) : null;
    },
    deleteFile: fileName => del(fileName),
    deleteAllFiles: () => clear(),
  };
}
