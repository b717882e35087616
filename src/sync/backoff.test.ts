import {getRetryDelayMs} from './backoff';

test.each([
  [1, 1000, 2000],
  [2, 2000, 4000],
  [5, 16_000, 32_000],
  [5000, 150_000, 300_000],
])('failure %i waits from %i to %i ms', (failureCount, minDelayMs, maxDelayMs) => {
  expect(getRetryDelayMs(failureCount, 0)).toBe(minDelayMs);
  expect(getRetryDelayMs(failureCount, 1)).toBe(maxDelayMs);
});
