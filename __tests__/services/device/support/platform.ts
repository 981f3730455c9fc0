import { Platform } from 'react-native';

export const PLATFORMS = ['android', 'ios'] as const;

export type PlatformName = (typeof PLATFORMS)[number];

export function setPlatform(platform: PlatformName): void {
  jest.replaceProperty(Platform, 'OS', platform);
}
