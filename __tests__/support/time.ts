export const INACTIVITY_TIMEOUT_MS = 5 * 60_000;
export const REQUEST_TIMEOUT_MS = 10_000;
/** The query cache is written at most once in this interval. */
export const CACHE_WRITE_INTERVAL_MS = 1000;

/** Starts fake timers at 09:30 on 8 January 2027 in Vientiane. */
export function installFakeClock(): void {
  jest.useFakeTimers({
    now: new Date('2027-01-08T09:30:00+07:00'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
}

/** Changes the time without running any timer, as happens in the background. */
export function moveClock(offsetMs: number): void {
  jest.setSystemTime(Date.now() + offsetMs);
}

export function cancelAllTimers(): void {
  // `clearAllTimers` also resets the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** Runs everything that waits for neither a timer nor a held response. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}
