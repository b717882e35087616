import {act, fireEvent, screen} from '@testing-library/react-native';

import {createProfile} from '../../../test/factories/accounts';
import {acceptAttemptUploads} from '../../../test/factories/attempts';
import {createCataloguePage, createItem, createItemSummary} from '../../../test/factories/content';
import {
  createDashboard,
  createEstimate,
  createPlanTask,
  createStudyPlan,
} from '../../../test/factories/progress';
import {createCardState, createWordsOptions} from '../../../test/factories/words';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {startAttempt} from '../../store/attemptsSlice';
import {HomeScreen} from './HomeScreen';

const NOW = new Date(2027, 2, 10, 23, 58);
const OLD = '2027-01-01T00:00:00Z';
const ITEMS = [
  createItemSummary({goal: 'ielts', title: 'Canal locks', publishedAt: NOW.toISOString()}),
  createItemSummary({id: 'ielts-check', goal: 'ielts', format: 'level_check', publishedAt: OLD}),
  createItemSummary({
    id: 'visa-check',
    goal: 'visa',
    kind: 'tutorial',
    format: 'level_check',
    publishedAt: OLD,
  }),
];

function createApi({examDate = null, ...dashboardFields} = {}) {
  const dashboard = createDashboard(dashboardFields);
  const api = new FakeApiClient();
  api.setResponse('get', '/profile', createProfile({goal: dashboard.goal, examDate}));
  api.setResponse('get', '/progress/dashboard', dashboard);
  api.setResponse('get', '/content', createCataloguePage({items: ITEMS}));
  api.setResponse('get', '/attempts', {attempts: [], nextCursor: null});
  acceptAttemptUploads(api);
  return api;
}

async function renderHome(fields = {}, options = {}) {
  const view = await renderScreen(HomeScreen, {api: createApi(fields), ...options});
  await screen.findByText(/^(IELTS Academic|Visa interview)$/);
  await screen.findByText(/Canal locks|Nothing new yet today/);
  return view;
}

beforeEach(() => {
  jest.useFakeTimers({now: NOW, advanceTimers: true});
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['ielts', 'Start first test', 'TestIntro'],
  ['visa', 'Start first interview', 'InterviewTutorial'],
])('a new %s learner starts with the level check', async (goal, label, routeName) => {
  const {getCurrentRoute} = await renderHome({goal, plan: null});

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({name: routeName, params: {itemId: `${goal}-check`}});
});

test.each([
  ['2027-04-21', '42 days to go'],
  ['2027-03-11', '1 day to go'],
  ['2027-03-10', 'Exam day. Good luck!'],
  ['2027-03-09', 'Exam date passed'],
  [null, 'No exam date yet'],
])('exam date %s reads "%s"', async (examDate, expectedText) => {
  await renderHome({examDate});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a date chosen on Home starts the countdown', async () => {
  const {api} = await renderHome();
  api.setResponse('put', '/profile', ({body}) => createProfile(body));
  await pressButton('Set a date');

  fireEvent(screen.getByTestId('datePicker'), 'confirm', new Date(2027, 3, 21));

  expect(await screen.findByText('42 days to go')).toBeOnTheScreen();
});

test('the suggestion gives its reason', async () => {
  await renderHome({plan: createStudyPlan({tasks: []})});

  expect(screen.getByText('Up next · 4 min · Needs most work: Speaking')).toBeOnTheScreen();
});

test('the suggestion opens its test', async () => {
  const {getCurrentRoute} = await renderHome();

  await pressButton('Next: Journeys');

  expect(getCurrentRoute()).toEqual({name: 'TestIntro', params: {itemId: 'item-1'}});
});

test('the plan counts the finished tasks', async () => {
  const cardTask = createPlanTask({kind: 'card_review', item: null, reason: 'due_cards'});

  await renderHome({plan: createStudyPlan({tasks: [createPlanTask({isDone: true}), cardTask]})});

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('an estimate with too little evidence is marked as rough', async () => {
  await renderHome({skills: [createEstimate('reading', 7, {hasEnoughEvidence: false})]});

  expect(screen.getByRole('button', {name: 'Reading: roughly 7.0'})).toBeOnTheScreen();
});

test('due cards open their review', async () => {
  const options = createWordsOptions({cards: [createCardState('scarce')]});
  options.api.setResponse('get', '/profile', createProfile());
  options.api.setResponse('get', '/progress/dashboard', createDashboard());
  const {getCurrentRoute} = await renderScreen(HomeScreen, options);

  await pressButton(/1 card due/);

  expect(getCurrentRoute().name).toBe('CardReview');
});

test('a mistake review that cannot be created says why', async () => {
  const {api} = await renderHome({mistakeCount: 3});
  api.setError('post', '/progress/mistake-reviews', 'network_error');

  await pressButton(/Review your mistakes/);

  expect(await screen.findByText(/We can’t reach Speakbound/)).toBeOnTheScreen();
});

test('a free learner who has used the samples is offered the plans', async () => {
  const {getCurrentRoute} = await renderHome({plan: createStudyPlan({hasUsedFreeSamples: true})});

  await pressButton(/tried all the free samples/);

  expect(getCurrentRoute().name).toBe('Plans');
});

test('Resume replaces the suggestion while a test is unfinished', async () => {
  const prepareStore = store =>
    store.dispatch(startAttempt({item: createItem(), mode: 'practice'}));

  await renderHome({}, {prepareStore});

  expect(await screen.findByRole('button', {name: 'Resume'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Next: Journeys'})).toBeNull();
});

test('midnight loads the plan of the new date', async () => {
  const {api} = await renderHome();

  await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));

  expect(api.getRequests('get', '/progress/dashboard').at(-1).query).toEqual({
    localDate: '2027-03-11',
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
  });
});

test('a failed load can be tried again', async () => {
  const api = createApi();
  api.setError('get', '/progress/dashboard', {status: 400, code: 'bad_request'});
  await renderScreen(HomeScreen, {api});
  await screen.findByText('That didn’t load');
  api.setResponse('get', '/progress/dashboard', createDashboard());

  await pressButton('Try again');

  expect(await screen.findByRole('button', {name: '6-day streak'})).toBeOnTheScreen();
});
