import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Connects the services to the device, and returns whether the stored state is restored. */
export function useStartup(): boolean {
  const { device, queryCache, restoreState, tokenManager } = useServices();
  const [isRestored, setIsRestored] = useState(false);
  const [error, setError] = useState<Error>();

  useEffect(
    () =>
      device.connectivity.subscribe(isConnected =>
        onlineManager.setOnline(isConnected),
      ),
    [device],
  );

  useEffect(
    () =>
      device.appLifecycle.subscribe(isActive => {
        focusManager.setFocused(isActive);
        if (isActive) {
          tokenManager.retryFailedWrite();
        }
      }),
    [device, tokenManager],
  );

  useEffect(() => {
    restoreState().then(() => setIsRestored(true), setError);
  }, [restoreState]);

  useEffect(
    () => (isRestored ? queryCache.startPersisting() : undefined),
    [isRestored, queryCache],
  );

  if (error) {
    throw error;
  }
  return isRestored;
}
