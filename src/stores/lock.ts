import { createStore } from 'zustand';

const INACTIVITY_TIMEOUT_MS = 5 * 60 * 1000;

/** Starts locked, because every cold start asks for biometrics or the password. */
export function createLock(onLock: () => void) {
  const store = createStore(() => ({ isLocked: true }));
  let lastActivityAt = 0;
  let lastCheckAt = 0;

  // Compare timestamps: JS timers do not run while AppState is background.
  function lockIfInactive(): void {
    const now = Date.now();
    const isClockMovedBack = now < lastCheckAt;
    const isInactive = now - lastActivityAt >= INACTIVITY_TIMEOUT_MS;
    lastCheckAt = now;
    if (!store.getState().isLocked && (isInactive || isClockMovedBack)) {
      onLock();
      store.setState({ isLocked: true });
    }
  }

  return {
    store,
    lockIfInactive,

    recordActivity(): void {
      lockIfInactive();
      lastActivityAt = Date.now();
    },

    unlockApp(): void {
      lastActivityAt = lastCheckAt = Date.now();
      store.setState({ isLocked: false });
    },
  };
}

export type Lock = ReturnType<typeof createLock>;
