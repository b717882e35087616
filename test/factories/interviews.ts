import {createLocalResponse} from '../../src/store/localAttempt';
import {createId} from '../../src/utils/createId';
import {createItem, createPart, createQuestion, createSection} from './content';
import {createEvaluation, createSpeakingFeedback} from './evaluations';

function createCriterion(label: string, followUp: string) {
  return {label, followUp, cues: [], followUpAudio: null};
}

export const FUNDING_QUESTION = createQuestion({
  type: 'speaking',
  prompt: 'How will you pay for your studies?',
  respSec: 45,
  sampleAnswer: 'My parents will pay. They have saved forty thousand dollars.',
  rubricCriteria: [
    createCriterion('Name your sponsor', 'Who is paying?'),
    createCriterion('Give an amount', 'How much is available?'),
  ],
});

export const PLANS_QUESTION = createQuestion({
  type: 'speaking',
  prompt: 'What will you do afterwards?',
  rubricCriteria: [createCriterion('Name the work you want', 'What work will you do?')],
});

export function createInterview(overrides = {}) {
  const part = createPart({questions: [FUNDING_QUESTION, PLANS_QUESTION]});
  return createItem({
    kind: 'tutorial',
    format: 'mock',
    title: 'Student visa interview',
    exam: null,
    goal: 'visa',
    interviewType: 'visa',
    section: 'interview',
    questionCount: 2,
    sections: [createSection({section: 'interview', parts: [part]})],
    ...overrides,
  });
}

/** `coverageFlags` says whether each criterion is covered. */
export function createInterviewEvaluation(coverageFlags: boolean[], feedbackOverrides = {}) {
  return createEvaluation({
    speaking: createSpeakingFeedback({band: null, ...feedbackOverrides}),
    coverage: coverageFlags.map((isCovered, index) => ({index, isCovered})),
  });
}

export function createAnswer(status: string, {followUpIndex = null, evaluation = undefined} = {}) {
  const response = {...createLocalResponse(createId(), FUNDING_QUESTION.id), followUpIndex};
  return {response, status, evaluation};
}

export function createScoredAnswer(coverageFlags: boolean[], {followUpIndex, ...feedback} = {}) {
  const evaluation = createInterviewEvaluation(coverageFlags, feedback);
  return createAnswer('scored', {followUpIndex, evaluation});
}

export function createExchange(...answers) {
  return {question: FUNDING_QUESTION, answers};
}
