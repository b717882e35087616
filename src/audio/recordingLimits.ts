import type {Schemas} from '../api/types';
import {clamp} from '../utils/clamp';
import type {RecorderLimits} from './Recorder';

const DEFAULT_RESPONSE_SECONDS = 120;
const MIN_READING_SECONDS = 5;
const MAX_READING_SECONDS = 180;
const READING_START_SECONDS = 2;
const READING_SECONDS_PER_WORD = 0.7;

/** A fluent speaker can say this many words in less than the minimum recording length. */
const MAX_WHOLE_WINDOW_WORD_COUNT = 10;

type LengthLimits = Pick<RecorderLimits, 'maxSeconds' | 'isWholeWindow'>;

/** Returns limits that let a slow speaker finish reading `text` aloud. */
export function getReadingLimits(text: string): LengthLimits {
  const wordCount = text.trim().split(/\s+/).length;
  const seconds = Math.ceil(READING_START_SECONDS + wordCount * READING_SECONDS_PER_WORD);
  return {
    maxSeconds: clamp(seconds, MIN_READING_SECONDS, MAX_READING_SECONDS),
    isWholeWindow: wordCount <= MAX_WHOLE_WINDOW_WORD_COUNT,
  };
}

export function getQuestionLimits({respSec, taskType}: Schemas['QuestionView']): LengthLimits {
  return {
    maxSeconds: respSec ?? DEFAULT_RESPONSE_SECONDS,
    isWholeWindow: taskType === 'listen_and_repeat',
  };
}
