import { screen } from '@testing-library/react-native';
import {
  getAlert,
  getHeading,
  listImageUris,
  pressButton,
  setConnected,
} from '../../support/actions';
import { renderCollateralForm } from '../../support/forms';
import { advanceTime, runAndFlush } from '../../support/renderApp';
import { Refusal } from '../../support/server/Refusal';
import type { TestServices } from '../../support/services';

let app: TestServices;

beforeEach(async () => {
  app = await renderCollateralForm();
});

describe('a photo', () => {
  it('shows its progress while the next one waits', async () => {
    app.server.holdNextResponse('POST /media');
    await pressButton('Camera');
    await pressButton('Camera');

    await runAndFlush(() => app.device.fileTransfer.reportProgress(0.4));

    expect(
      screen.getByRole('progressbar', { name: 'Uploading' }),
    ).toHaveAccessibilityValue({ now: 40 });
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  it('shows Waiting while offline', async () => {
    await setConnected(app, false);

    await pressButton('Camera');

    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  it('shows Retrying after a failed upload', async () => {
    app.server.loseNextResponse('POST /media');

    await pressButton('Camera');

    expect(screen.getByText('Retrying')).toBeOnTheScreen();
  });

  it('shows no status after the retry succeeds', async () => {
    app.server.loseNextResponse('POST /media');
    await pressButton('Camera');

    await advanceTime(1000);

    expect(screen.queryByText(/^(Retrying|Waiting|Not sent)$/)).toBeNull();
  });

  it.each([
    [
      413,
      'payload_too_large',
      'A photo is too large. Remove it and take it again.',
    ],
    [
      415,
      'unsupported_media_type',
      'We cannot read a photo. Remove it and take it again.',
    ],
  ] as const)(
    'shows a message for status=%d',
    async (status, code, message) => {
      app.server.respondOnce('POST /media', new Refusal(status, code));

      await pressButton('Camera');

      expect(getAlert(message)).toBeOnTheScreen();
    },
  );

  it('shows a message when its file is missing', async () => {
    await setConnected(app, false);
    await pressButton('Camera');
    await app.device.photoFiles.deleteAllFiles();

    await setConnected(app, true);

    expect(getAlert(/^A photo is no longer on this phone/)).toBeOnTheScreen();
  });

  it('is deleted from the form and the phone when it is removed', async () => {
    await pressButton('Camera');

    await pressButton('Remove: Photo 1');

    expect(listImageUris()).toEqual([]);
    expect(app.device.photoFiles.fileNames.size).toBe(0);
  });

  it('can be retaken after a refusal', async () => {
    app.server.respondOnce(
      'POST /media',
      new Refusal(413, 'payload_too_large'),
    );
    await pressButton('Camera');
    await pressButton('Remove: Photo 1');

    await pressButton('Camera');

    expect(listImageUris()).toEqual(['file:///photos/photo-2.jpg']);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe.each([
  {
    source: 'camera',
    button: 'Camera',
    title: 'Kipdee cannot use the camera',
    alternative: 'Choose from photos',
  },
  {
    source: 'library',
    button: 'Photos',
    title: 'Kipdee cannot open your photos',
    alternative: 'Use the camera',
  },
] as const)(
  'denied access to the $source',
  ({ source, button, title, alternative }) => {
    beforeEach(async () => {
      app.device.photoPicker.statuses[source] = 'denied';
      await pressButton(button);
    });

    it('is explained', () => {
      expect(getHeading(title)).toBeOnTheScreen();
    });

    it('offers the other source', async () => {
      await pressButton(alternative);

      expect(listImageUris()).toEqual(['file:///photos/photo-1.jpg']);
    });

    it('links to the settings', async () => {
      await pressButton('Open settings');

      expect(
        app.device.photoPicker.openPermissionSettings,
      ).toHaveBeenCalledTimes(1);
    });
  },
);

it('explains a camera failure', async () => {
  app.device.photoPicker.statuses.camera = 'failed';

  await pressButton('Camera');

  expect(getHeading('We could not take the photo')).toBeOnTheScreen();
});

it('returns to the form without a message when the camera is cancelled', async () => {
  app.device.photoPicker.statuses.camera = 'cancelled';

  await pressButton('Camera');

  expect(getHeading('Add collateral')).toBeOnTheScreen();
});
