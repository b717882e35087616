export const MISSING_SCORE = '–';

/** "6.0" or "6.5", for IELTS and TOEFL bands. */
export function formatBand(band: number | null | undefined): string {
  return band == null ? MISSING_SCORE : band.toFixed(1);
}

/** "24" or "3.5": at most one decimal, and none for a whole number. */
export function formatScore(score: number | null | undefined): string {
  return score == null ? MISSING_SCORE : String(Number(score.toFixed(1)));
}

/** "+0.5", "−2" or "0". */
export function formatScoreChange(change: number, formatMagnitude = formatScore): string {
  const magnitude = formatMagnitude(Math.abs(change));
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${change > 0 ? '+' : '−'}${magnitude}`;
}

/** "75%" for a `fraction` of 0.75. */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
