import { set } from 'idb-keyval';
import type { PhotoPicker } from '../../../src/services/device/types';
import type { SettingsStore } from '../settings';
import { drawSamplePhoto } from './samplePhoto';

const MAX_EDGE_PIXELS = 2000;

function chooseFiles(maxCount: number): Promise<Blob[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function saveResizedPhoto(source: Blob): Promise<string> {
  const image = await createImageBitmap(source);
  const scale = Math.min(
    1,
    MAX_EDGE_PIXELS / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const fileName = `${crypto.randomUUID()}.jpg`;
  await set(
    fileName,
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.75 }),
  );
  return fileName;
}

export function createBrowserPhotoPicker(settings: SettingsStore): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      const behaviour = settings.getState()[source];
      if (behaviour === 'denied' || behaviour === 'failed') {
        return { status: behaviour };
      }
      const files =
        behaviour === 'file dialog'
          ? await chooseFiles(maxCount)
          : [await drawSamplePhoto(behaviour === '1 MB sample photo')];
      if (files.length === 0) {
        return { status: 'cancelled' };
      }
      return Promise.all(files.map(saveResizedPhoto)).then(
        fileNames => ({ status: 'picked', fileNames }),
        () => ({ status: 'failed' }),
      );
    },

    // A file dialog leaves nothing behind when its page reloads.
    recoverPick: async () => ({ status: 'cancelled' }),

    async openPermissionSettings() {
      settings.setState({ camera: 'sample photo', library: 'file dialog' });
    },
  };
}
