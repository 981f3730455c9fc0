import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../../../src/services/device/types';
import { createDeferred } from '../createDeferred';
import type { FakePhotoFiles } from './FakePhotoFiles';

/** Each pick saves one file: `photo-1.jpg`, `photo-2.jpg` and so on. */
export class FakePhotoPicker implements PhotoPicker {
  readonly statuses: Record<PhotoSource, PhotoPickResult['status']> = {
    camera: 'picked',
    library: 'picked',
  };
  readonly openPermissionSettings = jest.fn(async () => {});
  private photoCount = 0;
  private released = Promise.resolve();

  constructor(private readonly photoFiles: FakePhotoFiles) {}

  async pickPhotos(
    source: PhotoSource,
    maxCount: number,
  ): Promise<PhotoPickResult> {
    const status = maxCount < 1 ? 'cancelled' : this.statuses[source];
    if (status !== 'picked') {
      return { status };
    }
    await this.released;
    return this.savePhoto();
  }

  async recoverPick(source: PhotoSource): Promise<PhotoPickResult> {
    const status = this.statuses[source];
    return status === 'picked' ? this.savePhoto() : { status };
  }

  /** Delays the next photo until the returned function is called. */
  holdNextPick(): () => void {
    const release = createDeferred();
    this.released = release.promise;
    return release.resolve;
  }

  private savePhoto(): PhotoPickResult {
    this.photoCount += 1;
    const fileName = `photo-${this.photoCount}.jpg`;
    this.photoFiles.fileNames.add(fileName);
    return { status: 'picked', fileNames: [fileName] };
  }
}
