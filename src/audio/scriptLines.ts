import {RANGE_LEAD_IN_MS} from './Playback';

export type ScriptLine = {text: string; speaker?: string; startMs?: number | null};

/**
 * Returns the index of the last line that has started at `positionMs`, or -1. A line becomes active
 * at its lead-in, so that tapping it never highlights the previous line.
 */
export function findActiveLineIndex(
  lines: readonly Pick<ScriptLine, 'startMs'>[],
  positionMs: number,
): number {
  const nextIndex = lines.findIndex(
    ({startMs}) => startMs == null || startMs - RANGE_LEAD_IN_MS > Math.ceil(positionMs),
  );
  return (nextIndex === -1 ? lines.length : nextIndex) - 1;
}
