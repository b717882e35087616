import {fireEvent, screen} from '@testing-library/react-native';

import {createProfile} from '../../../test/factories/accounts';
import {createAttemptSummary} from '../../../test/factories/attempts';
import {createScoreReport, createTrend} from '../../../test/factories/progress';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {ProgressScreen} from './ProgressScreen';

const PHONEME = {
  ipa: 'θ',
  tip: 'Rest your tongue between your teeth.',
  answerCount: 7,
  words: ['three'],
  drillText: 'Please say three one more time.',
  recording: {attemptId: 'attempt-1', questionId: 'question-1', responseId: 'response-1'},
};
const SUBMISSION = {state: 'scored', submittedAt: '2027-01-05T10:00:00Z'};
const NEW_ATTEMPT = createAttemptSummary({id: 'new', title: 'Canal locks', ...SUBMISSION});
const OLD_ATTEMPT = createAttemptSummary({id: 'old', title: 'Blue pigments', ...SUBMISSION});
const EMPTY_REPORT = createScoreReport({
  overall: createTrend('overall', []),
  skills: [],
  taskTypes: [],
});

async function renderProgress(params = undefined) {
  const api = new FakeApiClient();
  api.setResponse('get', '/profile', createProfile());
  api.setResponse('get', '/progress/scores', ({query}) =>
    query.goal === 'ielts' ? createScoreReport() : EMPTY_REPORT,
  );
  api.setResponse('get', '/progress/speaking', {
    measures: [],
    wordsPerMinute: null,
    phonemes: [PHONEME],
    drillRecording: null,
  });
  api.setResponse('get', '/progress/calendar', ({query}) => ({
    streakLength: 6,
    bestStreakLength: 14,
    activeDates: [`${query.year}-${String(query.month).padStart(2, '0')}-15`],
  }));
  api.setResponse('get', '/attempts', ({query}) =>
    query.cursor
      ? {attempts: [OLD_ATTEMPT], nextCursor: null}
      : {attempts: [NEW_ATTEMPT], nextCursor: 'new'},
  );
  const view = await renderScreen(ProgressScreen, {api, params});
  await screen.findByText('Canal locks');
  return view;
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 2, 10)});
});

afterEach(() => {
  jest.useRealTimers();
});

test('the chart has a spoken description', async () => {
  await renderProgress();

  const name = 'Overall over time: 5.5 on 1 Jan, 6.0 on 8 Jan, 6.5 on 15 Jan';
  expect(screen.getByRole('img', {name})).toBeOnTheScreen();
});

test('a section chip shows the change in that section', async () => {
  await renderProgress();

  fireEvent.press(screen.getByRole('radio', {name: 'Reading'}));

  expect(await screen.findByText('+1.0 in 7 days')).toBeOnTheScreen();
});

test('an estimate says when it has too little evidence', async () => {
  await renderProgress({skill: 'speaking'});

  expect(screen.getByText(/Too few recent answers/)).toBeOnTheScreen();
});

test('a section without results leads to its tests', async () => {
  const {getCurrentRoute} = await renderProgress({skill: 'writing'});

  await pressButton('Start practising');

  expect(getCurrentRoute().params).toEqual({
    screen: 'Practice',
    params: {exam: 'ielts', section: 'writing'},
  });
});

test('a question type leads to tests that have it', async () => {
  const {getCurrentRoute} = await renderProgress();

  await pressButton(/Matching headings/);

  expect(getCurrentRoute().params.params).toMatchObject({
    section: 'reading',
    taskType: 'matching_headings',
  });
});

test('a flagged phoneme leads to a recorded drill', async () => {
  const {getCurrentRoute} = await renderProgress();
  await pressButton(/The sound in “three”/);

  await pressButton('Practise this sound');

  expect(getCurrentRoute()).toEqual({
    name: 'RecordAnswer',
    params: {attemptId: 'attempt-1', questionId: 'question-1', referenceText: PHONEME.drillText},
  });
});

test('the calendar marks the study days of an earlier month', async () => {
  await renderProgress();
  await pressButton('Study calendar');

  await pressButton('Previous month');

  expect(await screen.findByLabelText('Monday, 15 February: studied')).toBeOnTheScreen();
});

test('a goal without results offers its level check', async () => {
  await renderProgress();
  await pressButton('Goal: IELTS');

  fireEvent.press(screen.getByRole('radio', {name: 'GRE'}));

  expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
});

test('past attempts are requested for the selected section', async () => {
  const {api} = await renderProgress({skill: 'reading'});

  expect(api.getRequests('get', '/attempts')[0].query).toEqual({goal: 'ielts', section: 'reading'});
});

test('a past attempt opens its results', async () => {
  const {getCurrentRoute} = await renderProgress();

  await pressButton(/Canal locks/);

  expect(getCurrentRoute()).toEqual({name: 'Results', params: {attemptId: 'new'}});
});

test('the end of the list loads older attempts', async () => {
  await renderProgress();

  fireEvent(screen.getByText('Canal locks'), 'endReached');

  expect(await screen.findByText('Blue pigments')).toBeOnTheScreen();
});
