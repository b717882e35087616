import type {Schemas} from '../../src/api/types';
import {formatLocalDate} from '../../src/store/localAttempt';

/** An IELTS band, or no estimate if `value` is null. */
export function createEstimate(skill, value, overrides = {}): Schemas['SkillEstimate'] {
  return {
    skill,
    score: value === null ? null : {value, minimum: 0, maximum: 9, band: null},
    target: 7.5,
    hasEnoughEvidence: value !== null,
    ...overrides,
  };
}

/** `values` are one week apart, from 1 January. */
export function createTrend(skill, values, overrides = {}): Schemas['SkillTrend'] {
  return {
    estimate: createEstimate(skill, values.at(-1) ?? null, overrides),
    points: values.map((value, index) => ({
      localDate: `2027-01-${String(1 + 7 * index).padStart(2, '0')}`,
      value,
    })),
  };
}

export function createPlanTask(overrides = {}): Schemas['PlanTask'] {
  return {
    kind: 'attempt',
    item: {
      id: 'item-1',
      kind: 'test',
      section: 'speaking',
      title: 'Journeys',
      durationSeconds: 240,
    },
    reason: 'target_gap',
    skill: 'speaking',
    taskType: null,
    isDone: false,
    ...overrides,
  };
}

export function createStudyPlan(overrides = {}): Schemas['StudyPlan'] {
  const task = createPlanTask();
  return {tasks: [task], suggestion: task, hasUsedFreeSamples: false, ...overrides};
}

export function createDashboard(overrides = {}): Schemas['Dashboard'] {
  return {
    goal: 'ielts',
    localDate: formatLocalDate(new Date().toISOString()),
    overall: createEstimate('overall', 6.5),
    skills: [createEstimate('reading', 7), createEstimate('speaking', 5.5)],
    streakLength: 6,
    mistakeCount: 0,
    plan: createStudyPlan(),
    ...overrides,
  };
}

export function createScoreReport(overrides = {}): Schemas['ScoreReport'] {
  return {
    overall: createTrend('overall', [5.5, 6, 6.5]),
    skills: [
      createTrend('reading', [6, 7]),
      createTrend('speaking', [5.5], {hasEnoughEvidence: false}),
      createTrend('writing', []),
    ],
    taskTypes: [
      {section: 'reading', taskType: 'matching_headings', correctCount: 11, markCount: 24},
    ],
    mistakeCount: 0,
    ...overrides,
  };
}
