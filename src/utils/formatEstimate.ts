import type {Schemas} from '../api/types';
import {formatScaledScore} from './formatResult';
import {MISSING_SCORE} from './formatScore';

export type Estimate = Schemas['SkillEstimate'];
export type Skill = Estimate['skill'];

/** Formats `value`, by default the estimate's own, on the scale of `estimate`. */
export function formatEstimate({skill, score}: Estimate, value = score?.value): string {
  if (score === null || value === undefined) {
    return MISSING_SCORE;
  }
  const text = formatScaledScore({value, maximum: score.maximum});
  return skill === 'coverage' ? `${text}%` : text;
}
