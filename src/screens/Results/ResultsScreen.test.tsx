import {act, screen} from '@testing-library/react-native';

import {createSubscription} from '../../../test/factories/accounts';
import {acceptAttemptUploads, createAttemptResult} from '../../../test/factories/attempts';
import {
  createItem,
  createPart,
  createQuestion,
  createSection,
} from '../../../test/factories/content';
import {createQuestionReview} from '../../../test/factories/questions';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {createFakeServices} from '../../../test/fakeServices';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {advanceSeconds} from '../../../test/runner';
import {saveAnswer, startAttempt, submitAttempt} from '../../store/attemptsSlice';
import {ResultsScreen} from './ResultsScreen';

const CHOICE = createQuestion();
const SPEAKING = createQuestion({type: 'speaking', taskType: 'cue_card'});
const REPEAT = createQuestion({type: 'speaking', taskType: 'listen_and_repeat'});
const ESSAY = createQuestion({type: 'essay', taskType: 'essay'});
const ITEM = createItem({
  sections: [createSection({parts: [createPart({questions: [CHOICE, SPEAKING, REPEAT, ESSAY]})]})],
});
const BAND_SEVEN = {value: 7, minimum: 0, maximum: 9, band: null};

function createSectionResult(overrides = {}) {
  return {
    section: 'reading',
    score: BAND_SEVEN,
    correctCount: 31,
    markCount: 40,
    pendingCount: 0,
    failedCount: 0,
    nextScore: null,
    marksToNextScore: null,
    ...overrides,
  };
}

function setResult(api, overrides = {}) {
  const defaults = {
    format: 'mock',
    score: BAND_SEVEN,
    correctCount: 31,
    markCount: 40,
    sectionScores: [createSectionResult()],
  };
  api.setResponse('get', '/attempts/{attempt_id}', ({path}) =>
    createAttemptResult({id: path.attempt_id, ...defaults, ...overrides}),
  );
}

function createApi(overrides = {}) {
  const api = new FakeApiClient();
  setResult(api, overrides);
  api.setResponse('get', '/attempts/{attempt_id}/item', ITEM);
  acceptAttemptUploads(api);
  return api;
}

/** The store is empty, as for an attempt that was made on another phone. */
function renderResults(overrides = {}) {
  return renderScreen(ResultsScreen, {api: createApi(overrides), params: {attemptId: 'attempt-1'}});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a mock shows its estimated band', async () => {
  await renderResults();

  expect(await screen.findByRole('img', {name: 'Estimated band: 7.0 out of 9'})).toBeOnTheScreen();
});

test('the ring of a topical test shows the raw score', async () => {
  await renderResults({format: 'topical', correctCount: 8, markCount: 10});

  expect(await screen.findByRole('img', {name: /8 out of 10/})).toBeOnTheScreen();
});

test('a topical test gives its estimate as text', async () => {
  await renderResults({format: 'topical', correctCount: 8, markCount: 10});

  expect(await screen.findByText('Estimated band 7.0')).toBeOnTheScreen();
});

test('a TOEFL section shows its band beside its score', async () => {
  const score = {value: 23, minimum: 0, maximum: 30, band: 4.5};
  await renderResults({goal: 'toefl', sectionScores: [createSectionResult({score})]});

  expect(await screen.findByRole('button', {name: /^Reading/})).toHaveTextContent(/23Band 4\.5/);
});

test('a partial TOEFL total names its section count', async () => {
  const score = {value: 23, minimum: 0, maximum: 30, band: null};
  await renderResults({
    goal: 'toefl',
    score: {...score, value: 46, maximum: 60},
    sectionScores: ['reading', 'listening'].map(section => createSectionResult({section, score})),
  });

  expect(await screen.findByText('Out of 60 for 2 sections')).toBeOnTheScreen();
});

test('the overall score is provisional while an evaluation is pending', async () => {
  await renderResults({sectionScores: [createSectionResult({pendingCount: 1})]});

  expect(await screen.findByText('Estimate so far')).toBeOnTheScreen();
});

test('compares the score with the previous attempt', async () => {
  await renderResults({previousScore: 6.5});

  expect(await screen.findByText('0.5 above last time')).toBeOnTheScreen();
});

test.each([
  ['pending', {pendingCount: 1}, 'SpeakingScoring…–'],
  ['failed', {failedCount: 1}, 'SpeakingNo score–'],
])('a %s evaluation shows no score, not zero', async (_, counts, expected) => {
  await renderResults({
    sectionScores: [
      createSectionResult({section: 'speaking', score: null, markCount: 0, ...counts}),
    ],
  });

  expect(await screen.findByRole('button', {name: /^Speaking/})).toHaveTextContent(expected);
});

test('the nearest higher score links to the task type with the most missed marks', async () => {
  const {getCurrentRoute} = await renderResults({
    sectionScores: [
      createSectionResult({section: 'listening', nextScore: 7.5, marksToNextScore: 3}),
      createSectionResult({nextScore: 7.5, marksToNextScore: 2}),
    ],
    taskTypes: [
      {section: 'reading', taskType: 'matching_headings', correctCount: 0, markCount: 4},
      {section: 'reading', taskType: 'true_false_not_given', correctCount: 8, markCount: 13},
    ],
  });

  await pressButton(/^2 answers away from band 7\.5 in Reading/);

  expect(getCurrentRoute().params).toEqual({
    screen: 'Practice',
    params: {exam: 'ielts', taskType: 'true_false_not_given'},
  });
});

test('the nearest higher TOEFL score names its scale', async () => {
  const score = {value: 4, minimum: 0, maximum: 30, band: 1};
  await renderResults({
    goal: 'toefl',
    sectionScores: [createSectionResult({score, nextScore: 5, marksToNextScore: 1})],
    taskTypes: [{section: 'reading', taskType: 'academic_passage', correctCount: 0, markCount: 4}],
  });

  expect(await screen.findByText('1 answer away from 5/30 in Reading')).toBeOnTheScreen();
});

test('a task score shows the maximum of its scale', async () => {
  await renderResults({
    sectionScores: [createSectionResult({section: 'speaking', taskMaximum: 4})],
    reviews: [createQuestionReview(SPEAKING, {responseId: 'response-1', bandOrScore: 3})],
  });

  expect(await screen.findByText('/ 4')).toBeOnTheScreen();
});

test.each([
  ['SpeakingFeedback', SPEAKING],
  ['WritingFeedback', ESSAY],
])('a task links to %s', async (name, question) => {
  const {getCurrentRoute} = await renderResults({
    reviews: [createQuestionReview(question, {responseId: 'response-1'})],
  });

  await pressButton('See feedback');

  expect(getCurrentRoute()).toEqual({
    name,
    params: {attemptId: 'attempt-1', responseId: 'response-1'},
  });
});

test('an unanswered task still has its sample answer', async () => {
  await renderResults({
    reviews: [createQuestionReview(SPEAKING, {sampleAnswer: 'Mostly by bus.'})],
  });

  await pressButton('Sample answer');

  expect(screen.getByText('Mostly by bus.')).toBeOnTheScreen();
});

test('a Listen and Repeat task is named by its sentence', async () => {
  await renderResults({reviews: [createQuestionReview(REPEAT, {sampleAnswer: 'Close the door.'})]});

  expect(await screen.findByText('Close the door.')).toBeOnTheScreen();
});

test('answers that await a plan link to Plans', async () => {
  await renderResults({isAwaitingPlan: true, score: null, correctCount: null, sectionScores: []});

  expect(await screen.findByRole('button', {name: 'See plans'})).toBeOnTheScreen();
});

test('answers that awaited a plan show their score after a purchase, without any action', async () => {
  const api = createApi({isAwaitingPlan: true, score: null, sectionScores: []});
  api.setResponse('get', '/subscriptions/status', createSubscription('FULL_1Y'));
  await renderScreen(ResultsScreen, {api, params: {attemptId: 'attempt-1'}});
  await screen.findByText('Your answers are kept');

  setResult(api);
  await advanceSeconds(2);

  expect(await screen.findByText('31 of 40')).toBeOnTheScreen();
});

test('an abandoned attempt has no score', async () => {
  await renderResults({state: 'abandoned', submittedAt: null});

  expect(await screen.findByText('This test wasn’t finished')).toBeOnTheScreen();
});

test('a cached result without a submission gives way to the error of its refetch', async () => {
  const {api, queryClient} = await renderResults({state: 'in_progress', submittedAt: null});
  await screen.findByText('This test wasn’t finished');
  api.setError('get', '/attempts/{attempt_id}', 500);

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('a submission that was refused for lack of a plan leads to Plans', async () => {
  const api = createApi();
  api.setError('put', '/attempts/{attempt_id}', {status: 403, code: 'plan_required'});
  const params = ({dispatch}) => {
    const {attemptId} = dispatch(startAttempt({item: ITEM, mode: 'mock'})).payload;
    dispatch(submitAttempt({attemptId}));
    return {attemptId};
  };
  const {getCurrentRoute} = await renderScreen(ResultsScreen, {api, params});
  await screen.findByText('Part of this test wasn’t sent');

  await pressButton('See plans');

  expect(getCurrentRoute().name).toBe('Plans');
});

describe('an attempt that was submitted offline', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.networkMonitor.setOnline(false);
    const start = startAttempt({item: ITEM, mode: 'mock'});
    const {attemptId} = start.payload;
    const actions = [
      start,
      saveAnswer({attemptId, questionId: CHOICE.id, answer: {choice: [0]}}),
      submitAttempt({attemptId}),
    ];
    const prepareStore = store => actions.forEach(action => store.dispatch(action));
    await renderScreen(ResultsScreen, {
      api: createApi(),
      services,
      params: {attemptId},
      prepareStore,
    });
  });

  test('says what is waiting', async () => {
    expect(await screen.findByText('Waiting to send: 1 answer')).toBeOnTheScreen();
  });

  test('shows its score after reconnecting, without any action', async () => {
    await screen.findByText('Saved on this phone');

    act(() => services.networkMonitor.setOnline(true));

    expect(await screen.findByText('31 of 40')).toBeOnTheScreen();
  });
});
