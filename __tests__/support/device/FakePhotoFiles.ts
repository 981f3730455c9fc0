import type { PhotoFiles } from '../../../src/services/device/types';

export class FakePhotoFiles implements PhotoFiles {
  readonly fileNames = new Set<string>();

  async findFileUri(fileName: string) {
    return this.fileNames.has(fileName) ? `file:///photos/${fileName}` : null;
  }

  async deleteFile(fileName: string) {
    this.fileNames.delete(fileName);
  }

  async deleteAllFiles() {
    this.fileNames.clear();
  }
}
