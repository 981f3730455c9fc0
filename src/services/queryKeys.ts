import type { PhotoSize } from './api/media';

/** Each key starts with its prefixes, so `customer` matches `live` and all below it. */
export const queryKeys = {
  institution: ['institution'],
  privacyNotice: ['privacyNotice'],
  provinces: ['provinces'],
  reduceMotion: ['reduceMotion'],

  /** Removed when the session ends. */
  customer: ['customer'],
  user: ['customer', 'user'],
  products: ['customer', 'products'],
  deletionRequests: ['customer', 'deletionRequests'],
  getPhotoPrefix: (photoId: string) => ['customer', 'photo', photoId],
  getPhotoKey: (photoId: string, size: PhotoSize) => [
    'customer',
    'photo',
    photoId,
    size,
  ],

  /** Refetched on every live update. */
  live: ['customer', 'live'],
  kyc: ['customer', 'live', 'kyc'],
  activity: ['customer', 'live', 'activity'],
  collateral: ['customer', 'live', 'collateral'],
  applications: ['customer', 'live', 'applications'],
  getApplicationKey: (id: string) => ['customer', 'live', 'application', id],
};
