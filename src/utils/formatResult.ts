import type {Schemas} from '../api/types';
import {formatBand, formatScore} from './formatScore';

/** Scales up to this maximum move in halves: IELTS bands and the GRE essay. */
const MAX_BAND = 9;

type Outcome = Pick<Schemas['BestScore'], 'score' | 'correctCount' | 'markCount'>;

export function formatScaledScore(
  score: Pick<Schemas['ScaledScore'], 'value' | 'maximum'> | null,
): string {
  return score !== null && score.maximum <= MAX_BAND
    ? formatBand(score.value)
    : formatScore(score?.value);
}

/** Returns the position of `score` on its scale, from 0 to 1. A missing score gives 0. */
export function getScoreFraction(score: Schemas['ScaledScore'] | null): number {
  return score ? (score.value - score.minimum) / (score.maximum - score.minimum) : 0;
}

/** A topical test, or a mistake review (no format), is too short for a scaled score to lead. */
export function isRawScorePrimary(
  {score, correctCount, markCount}: Outcome,
  format: Schemas['ItemSummary']['format'],
): boolean {
  const isShort = format === 'topical' || format === null;
  return correctCount !== null && markCount > 0 && (isShort || score === null);
}

/** "9/10" or "7.0". */
export function formatPrimaryScore(
  outcome: Outcome,
  format: Schemas['ItemSummary']['format'],
): string {
  return isRawScorePrimary(outcome, format)
    ? `${outcome.correctCount}/${outcome.markCount}`
    : formatScaledScore(outcome.score);
}
