import type {Schemas} from '../../../api/types';
import type {Tone} from '../../../theme/colors';

export type SpokenWord = Schemas['SpokenWord'];

export const TONES_BY_WORD_STATUS: Record<SpokenWord['status'], Tone> = {
  clear: 'success',
  low_confidence: 'warning',
  mispronounced: 'error',
  missed: 'neutral',
  added: 'info',
  filler: 'neutral',
};

export function isWordMarked({status}: SpokenWord): boolean {
  return status !== 'clear' && status !== 'filler';
}

/** Sorts by ascending score. A missed word has none and comes first. */
export function compareWordScores(first: SpokenWord, second: SpokenWord): number {
  return (first.score ?? 0) - (second.score ?? 0);
}

/** Returns the lowest-scoring occurrence of `text`, ignoring case. */
export function findWeakestOccurrence(
  words: readonly SpokenWord[],
  text: string,
): SpokenWord | undefined {
  return words
    .filter(({word}) => word.toLowerCase() === text.toLowerCase())
    .sort(compareWordScores)[0];
}
