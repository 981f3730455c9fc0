import { v4 as createUuid } from 'uuid';
import { DIRECTORIES, fakeBlobUtil } from './fakeBlobUtil';
import type { PlatformName } from './platform';

/** Writes a temporary file as react-native-image-picker does, and returns its URI. */
export function writePickerFile(
  platform: PlatformName,
  content?: string,
): string {
  const fileName =
    platform === 'android'
      ? `rn_image_picker_lib_temp_${createUuid()}.jpg`
      : `${createUuid().toUpperCase()}.jpg`;
  const path = `${DIRECTORIES[platform].temporary}/${fileName}`;
  fakeBlobUtil.writeFile(path, content);
  return `file://${path}`;
}
