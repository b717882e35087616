/** Resamples `levels` to `barCount` values by averaging. An empty input gives zeros. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
  return Array.from({length: barCount}, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * levels.length) / barCount);
    const bucket = levels.slice(startIndex, Math.max(endIndex, startIndex + 1));
    return bucket.reduce((sum, level) => sum + level, 0) / Math.max(bucket.length, 1);
  });
}
