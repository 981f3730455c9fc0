import { onlineManager } from '@tanstack/react-query';
import { COLLATERAL_VALUES, DRAFT_ID, KYC_VALUES } from '../support/drafts';
import {
  createSignedInServices,
  queuePhotos,
  restartServices,
} from '../support/services';
import { flushPromises } from '../support/time';

async function createServicesWithUploadedPhoto() {
  const services = await createSignedInServices();
  await queuePhotos(services, 1);
  services.uploadQueue.startQueue();
  await flushPromises();
  return services;
}

it.each(['full', 'thumbnail'] as const)(
  'downloads size=%s from its signed URL, without the access token',
  async size => {
    const { photos, server } = await createSignedInServices();

    await photos.getPhotoUri('key-front', size);

    expect(server.requests.at(-1)).toMatchObject({
      url: `https://api.kipdee.test/media-files?token=key-front.${size}`,
      authorization: undefined,
    });
  },
);

it('serves a downloaded photo offline after a restart', async () => {
  const previousServices = await createSignedInServices();
  await previousServices.photos.getPhotoUri('key-front', 'full');
  const { photos } = await restartServices(previousServices);
  onlineManager.setOnline(false);

  expect(await photos.getPhotoUri('key-front', 'full')).toBe(
    'file:///photos/key-front.full.jpg',
  );
});

it('serves the key of an uploaded photo from the original file', async () => {
  const services = await createServicesWithUploadedPhoto();

  expect(await services.photos.getPhotoUri('key-1', 'full')).toBe(
    'file:///photos/photo-1.jpg',
  );
});

it('rejects when the download is refused', async () => {
  const { photos, server } = await createSignedInServices();
  server.respondOnce('GET /media-files', { status: 502, body: '' });

  await expect(photos.getPhotoUri('key-front', 'full')).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});

describe('deleteStoredPhoto', () => {
  it.each(['photo-1.jpg', 'key-1'])(
    'keeps a file that a collateral draft holds as photoId=%s',
    async photoId => {
      const { device, drafts, photos } =
        await createServicesWithUploadedPhoto();
      drafts.saveDraft('collateral', DRAFT_ID, {
        ...COLLATERAL_VALUES,
        photoIds: [photoId],
      });

      await photos.deleteStoredPhoto('key-1');

      expect([...device.photoFiles.fileNames]).toEqual(['photo-1.jpg']);
    },
  );

  it('keeps a file that the KYC draft holds', async () => {
    const { device, drafts, photos } = await createServicesWithUploadedPhoto();
    drafts.saveDraft('kyc', 'kyc', {
      ...KYC_VALUES,
      backPhotoId: 'photo-1.jpg',
    });

    await photos.deleteStoredPhoto('key-1');

    expect([...device.photoFiles.fileNames]).toEqual(['photo-1.jpg']);
  });
});
