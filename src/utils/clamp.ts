export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Limits `value` to the range 0 to 1. NaN, as from 0 / 0, becomes 0. */
export function clampFraction(value: number): number {
  return Number.isNaN(value) ? 0 : clamp(value, 0, 1);
}
