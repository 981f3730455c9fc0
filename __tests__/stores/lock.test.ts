import { createLock } from '../../src/stores/lock';
import {
  INACTIVITY_TIMEOUT_MS,
  installFakeClock,
  moveClock,
} from '../support/time';

function createUnlockedLock(onLock = () => {}) {
  const lock = createLock(onLock);
  lock.unlockApp();
  return lock;
}

beforeEach(installFakeClock);

it('starts locked', () => {
  expect(createLock(() => {}).store.getState().isLocked).toBe(true);
});

it.each([
  [INACTIVITY_TIMEOUT_MS - 1, false],
  [INACTIVITY_TIMEOUT_MS, true],
])('after %d ms without activity has isLocked=%j', (durationMs, isLocked) => {
  const lock = createUnlockedLock();
  moveClock(durationMs);

  lock.lockIfInactive();

  expect(lock.store.getState().isLocked).toBe(isLocked);
});

it('counts the timeout from the last activity', () => {
  const lock = createUnlockedLock();
  moveClock(INACTIVITY_TIMEOUT_MS - 1);
  lock.recordActivity();
  moveClock(INACTIVITY_TIMEOUT_MS - 1);

  lock.lockIfInactive();

  expect(lock.store.getState().isLocked).toBe(false);
});

it('locks on activity that comes after the timeout and before the next check', () => {
  const lock = createUnlockedLock();
  moveClock(INACTIVITY_TIMEOUT_MS);

  lock.recordActivity();

  expect(lock.store.getState().isLocked).toBe(true);
});

it('locks when the clock is moved back, even to a time after the last activity', () => {
  const lock = createUnlockedLock();
  moveClock(120_000);
  lock.lockIfInactive();
  moveClock(-60_000);

  lock.lockIfInactive();

  expect(lock.store.getState().isLocked).toBe(true);
});

it('calls onLock once per lock', () => {
  const onLock = jest.fn();
  const lock = createUnlockedLock(onLock);
  moveClock(INACTIVITY_TIMEOUT_MS);
  lock.lockIfInactive();

  lock.lockIfInactive();

  expect(onLock).toHaveBeenCalledTimes(1);
});
