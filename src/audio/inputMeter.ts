import type {RecordingProgress} from '../services/AudioRecorder';
import {clampFraction} from '../utils/clamp';

const SILENCE_WARNING_DELAY_MS = 3000;

const SILENCE_THRESHOLD_DB = -50;
const METER_FLOOR_DB = -50;
const METER_CEILING_DB = -8;
const METER_SAMPLE_COUNT = 40;

export type InputMeter = {
  elapsedMs: number;
  lastSoundMs: number;
  /** Recent levels from 0 to 1, oldest first. */
  levels: readonly number[];
};

export const INITIAL_METER: InputMeter = {
  elapsedMs: 0,
  lastSoundMs: 0,
  levels: Array<number>(METER_SAMPLE_COUNT).fill(0),
};

export function updateMeter(
  meter: InputMeter,
  {elapsedMs, levelDb}: RecordingProgress,
): InputMeter {
  const level = clampFraction((levelDb - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB));
  return {
    elapsedMs,
    lastSoundMs: levelDb > SILENCE_THRESHOLD_DB ? elapsedMs : meter.lastSoundMs,
    levels: [...meter.levels.slice(1), level],
  };
}

export function isInputSilent({elapsedMs, lastSoundMs}: InputMeter): boolean {
  return elapsedMs - lastSoundMs >= SILENCE_WARNING_DELAY_MS;
}
