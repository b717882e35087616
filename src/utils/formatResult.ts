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

/** A topical test has too few questions for its scaled estimate to be the main figure. */
export function isRawScorePrimary(
  {score, correctCount, markCount}: Outcome,
  format: Schemas['ItemSummary']['format'],
): boolean {
  return correctCount !== null && markCount > 0 && (format === 'topical' || score === null);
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
