import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices';

const CHECK_INTERVAL_MS = 1000;

export function useIsLocked(): boolean {
  const { account, lock } = useServices();
  const isSignedIn = useStore(account, state => state.isSignedIn);
  const isLocked = useStore(lock.store, state => state.isLocked);
  return isSignedIn && isLocked;
}

export function useInactivityLock(): void {
  const { device, lock } = useServices();

  useEffect(
    () => device.appLifecycle.subscribe(lock.lockIfInactive),
    [device, lock],
  );

  useEffect(() => {
    const timer = setInterval(lock.lockIfInactive, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lock]);
}
