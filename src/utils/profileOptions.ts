import {formatISO} from 'date-fns/formatISO';

import type {Schemas} from '../api/types';
import {formatBand, formatScore} from './formatScore';

export type Goal = Schemas['ProfileUpdate']['goal'];
export type Language = Schemas['ProfileUpdate']['translationLang'];

export const GOALS: Goal[] = ['toefl', 'ielts', 'gre', 'visa', 'job', 'phd'];
export const LANGUAGES: Language[] = ['zh', 'hi', 'es', 'ar', 'ko'];

function createRange(first: number, last: number, step: number): number[] {
  return Array.from({length: (last - first) / step + 1}, (_, index) => first + index * step);
}

/** The overall scores that universities ask for. An interview has none. */
export const TARGET_SCORES_BY_GOAL: Partial<Record<Goal, number[]>> = {
  toefl: createRange(50, 120, 5),
  ielts: createRange(4.5, 9, 0.5),
  gre: createRange(295, 340, 5),
};

export function getGoalKind(goal: Goal): 'exam' | 'interview' {
  return goal in TARGET_SCORES_BY_GOAL ? 'exam' : 'interview';
}

export function formatTargetScore(goal: Goal, score: number): string {
  return goal === 'ielts' ? formatBand(score) : formatScore(score);
}

/** Keeps the local calendar day, which `toISOString` would shift to UTC. */
export function serializeExamDate(date: Date): string {
  return formatISO(date, {representation: 'date'});
}
