export type TimeRange = {startMs: number; endMs: number};

type TimedWord = {startMs: number | null; endMs: number | null};

/** Returns the ranges from the first word to the last that no pause covers. */
export function getSpeechRuns(
  words: readonly TimedWord[],
  pauses: readonly TimeRange[],
): TimeRange[] {
  const times = words.flatMap(({startMs, endMs}) => [startMs, endMs]).filter(time => time !== null);
  if (times.length === 0) {
    return [];
  }
  const lastEndMs = Math.max(...times);
  return [Math.min(...times), ...pauses.map(pause => pause.endMs)]
    .map((startMs, index) => ({startMs, endMs: pauses[index]?.startMs ?? lastEndMs}))
    .filter(run => run.endMs > run.startMs);
}
