import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { AppLifecycle, Connectivity } from './types';

// Native code reports `isConnected: false` while the type is still unknown.
function isOffline({ isConnected, type }: NetInfoState): boolean {
  return isConnected === false && type !== 'unknown';
}

export function createConnectivity(appLifecycle: AppLifecycle): Connectivity {
  // The default configuration polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS misses network changes that happen in the background.
  appLifecycle.subscribe(isActive => {
    if (isActive) {
      NetInfo.refresh();
    }
  });

  return {
    subscribe(listener) {
      return NetInfo.addEventListener(state => listener(!isOffline(state)));
    },
  };
}
