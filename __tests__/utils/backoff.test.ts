import { calculateBackoffDelay } from '../../src/utils/backoff';

it.each([
  [1, 1000],
  [2, 2000],
  [5, 16_000],
  [6, 30_000],
  [2000, 30_000],
])('calculateBackoffDelay(%d) returns %d ms', (failureCount, expected) => {
  expect(calculateBackoffDelay(failureCount)).toBe(expected);
});
