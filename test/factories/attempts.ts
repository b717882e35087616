import type {Schemas} from '../../src/api/types';
import {createId} from '../../src/utils/createId';

export function createResponse(overrides = {}): Schemas['ResponseBody'] {
  return {
    id: createId(),
    questionId: createId(),
    version: 1,
    choice: null,
    blankTexts: null,
    text: null,
    hasRecording: false,
    referenceText: null,
    followUpIndex: null,
    ...overrides,
  };
}

export function createAttemptSummary(overrides = {}): Schemas['AttemptSummary'] {
  return {
    id: createId(),
    itemId: createId(),
    revisionId: createId(),
    title: 'How bees communicate',
    kind: 'test',
    format: 'topical',
    goal: 'ielts',
    section: 'reading',
    mode: 'practice',
    state: 'in_progress',
    version: 1,
    startedAt: '2026-01-05T09:00:00Z',
    updatedAt: new Date().toISOString(),
    submittedAt: null,
    position: null,
    score: null,
    correctCount: null,
    markCount: 1,
    isAwaitingPlan: false,
    ...overrides,
  };
}

export function createAttemptResult(overrides = {}): Schemas['AttemptResult'] {
  return {
    ...createAttemptSummary({state: 'scored', submittedAt: '2026-01-05T09:10:00Z'}),
    responses: [],
    previousScore: null,
    sectionScores: [],
    taskTypes: [],
    reviews: [],
    media: [],
    ...overrides,
  };
}

/** Makes `api` acknowledge every attempt and recording that the sync queue sends. */
export function acceptAttemptUploads(api) {
  api.setResponse('put', '/attempts/{attempt_id}', ({path, body: {version, submittedAt}}) =>
    createAttemptSummary({id: path.attempt_id, version, submittedAt}),
  );
  api.setResponse('post', '/responses/{response_id}/audio', undefined);
}
