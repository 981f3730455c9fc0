import type {
  ActivityEventRead,
  CollateralType,
  ProductCategory,
} from '../services/api/schema';
import type { Tone } from './colors';
import type glyphs from './glyphs.json';

/** To use another Material Design icon, add its name and code point to glyphs.json. */
export type IconName = keyof typeof glyphs;

export interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

export type RecordStatus = ActivityEventRead['status'];

export const STATUS_ICONS: Record<RecordStatus, TonedIcon> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  withdrawn: { icon: 'undo-variant', tone: 'neutral' },
  unverified: { icon: 'help-circle-outline', tone: 'neutral' },
  submitted: { icon: 'send-outline', tone: 'primary' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  under_review: { icon: 'clock-outline', tone: 'warning' },
  approved: { icon: 'check-circle-outline', tone: 'success' },
  verified: { icon: 'check-decagram', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  disbursed: { icon: 'cash-check', tone: 'violet' },
};

export const PRODUCT_ICONS: Record<ProductCategory, TonedIcon> = {
  business: { icon: 'storefront-outline', tone: 'primary' },
  agriculture: { icon: 'sprout-outline', tone: 'success' },
  salary: { icon: 'wallet-outline', tone: 'violet' },
  education: { icon: 'school-outline', tone: 'warning' },
  housing: { icon: 'home-outline', tone: 'warning' },
  vehicle: { icon: 'motorbike', tone: 'primary' },
  other: { icon: 'cash-multiple', tone: 'neutral' },
};

export const COLLATERAL_ICONS: Record<CollateralType, IconName> = {
  land: 'terrain',
  vehicle: 'car-outline',
  machinery: 'tractor-variant',
  gold_silver: 'gold',
  deposit_account: 'bank-outline',
  salary: 'wallet-outline',
  project: 'clipboard-text-outline',
  guarantor: 'account-multiple-outline',
};

export const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
] as const;
