import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../../../src/services/device/types';
import type { FakePhotoFiles } from './FakePhotoFiles';

/** Each pick saves one file: `photo-1.jpg`, `photo-2.jpg` and so on. */
export class FakePhotoPicker implements PhotoPicker {
  readonly statuses: Record<PhotoSource, PhotoPickResult['status']> = {
    camera: 'picked',
    library: 'picked',
  };
  readonly openPermissionSettings = jest.fn(async () => {});
  private photoCount = 0;

  constructor(private readonly photoFiles: FakePhotoFiles) {}

  async pickPhotos(
    source: PhotoSource,
    maxCount: number,
  ): Promise<PhotoPickResult> {
    const status = maxCount < 1 ? 'cancelled' : this.statuses[source];
    if (status !== 'picked') {
      return { status };
    }
    // The file appears after the call has returned, as it does on a phone.
    await Promise.resolve();
    this.photoCount += 1;
    const fileName = `photo-${this.photoCount}.jpg`;
    this.photoFiles.fileNames.add(fileName);
    return { status, fileNames: [fileName] };
  }
}
