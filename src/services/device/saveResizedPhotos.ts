import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  deleteIfExists,
  ensurePhotoDirectory,
  getPhotoDirectory,
  getPhotoPath,
} from './photoDirectory';

const MAX_EDGE_PX = 2000;
const MAX_SIZE_BYTES = 5 * 1024 * 1024;
const JPEG_QUALITY = 75;
// The resizer applies the EXIF orientation itself.
const ROTATION_DEGREES = 0;
// EXIF data can hold the GPS position.
const KEEP_METADATA = false;

function resizePhoto(uri: string) {
  return ImageResizer.createResizedImage(
    uri,
    MAX_EDGE_PX,
    MAX_EDGE_PX,
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    getPhotoDirectory(),
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
}

/**
 * Saves each image to the photo directory as JPEG and resolves to the file
 * names. If one image fails, it deletes the others and rejects.
 */
export async function saveResizedPhotos(uris: string[]): Promise<string[]> {
  await ensurePhotoDirectory();
  const fileNames: string[] = [];
  try {
    // Sequential, because a decoded 12-megapixel image takes 48 MB of memory.
    for (const uri of uris) {
      const { name, size } = await resizePhoto(uri);
      fileNames.push(name);
      if (size > MAX_SIZE_BYTES) {
        throw new Error(
          `size=${size} exceeds MAX_SIZE_BYTES=${MAX_SIZE_BYTES}`,
        );
      }
    }
    return fileNames;
  } catch (error) {
    await Promise.all(fileNames.map(getPhotoPath).map(deleteIfExists));
    throw error;
  }
}
