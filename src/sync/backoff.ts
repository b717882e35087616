const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Doubles with each failure. Half of it is random, so phones do not retry together after an outage. */
export function getRetryDelayMs(failureCount: number, randomFraction = Math.random()): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + randomFraction)) / 2;
}
