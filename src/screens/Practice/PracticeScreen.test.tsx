import {fireEvent, screen} from '@testing-library/react-native';

import {createSubscription} from '../../../test/factories/accounts';
import {acceptAttemptUploads, createAttemptResult} from '../../../test/factories/attempts';
import {createCataloguePage, createItem, createItemSummary} from '../../../test/factories/content';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {startAttempt} from '../../store/attemptsSlice';
import {PracticeScreen} from './PracticeScreen';

const READING_TEST = createItemSummary({title: 'Item on bees', taskTypes: ['matching_headings']});
const ITEMS = [
  createItemSummary({title: 'Item with a lock', format: 'mock', section: null, isLocked: true}),
  READING_TEST,
  createItemSummary({title: 'Item on flats', section: 'listening', topic: 'Housing'}),
  createItemSummary({title: 'Item on algebra', exam: 'gre', section: 'quant'}),
  createItemSummary({
    title: 'Item on peat',
    kind: 'audio',
    format: 'lecture',
    section: 'listening',
  }),
];

function createApi(attempts = []) {
  const api = new FakeApiClient();
  api.setResponse('get', '/profile', {goal: 'ielts'});
  api.setResponse('get', '/content', createCataloguePage({items: ITEMS}));
  api.setResponse('get', '/attempts', {attempts, nextCursor: null});
  api.setResponse('get', '/best-scores', {
    nextCursor: null,
    scores: [{itemId: READING_TEST.id, score: null, correctCount: 9, markCount: 10}],
  });
  acceptAttemptUploads(api);
  return api;
}

async function renderPractice(options = {}) {
  const view = await renderScreen(PracticeScreen, {api: createApi(), ...options});
  await screen.findByText('9/10');
  return view;
}

function listTitles() {
  return screen.queryAllByText(/^Item /).map(title => title.props.children);
}

async function searchFor(query: string) {
  await pressButton('Search');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("lists the tests of the learner's exam, locked ones last", async () => {
  await renderPractice();

  expect(listTitles()).toEqual(['Item on bees', 'Item on flats', 'Item with a lock']);
});

test.each([
  [null, ['Free to try', 'Mock tests']],
  ['BASIC_1Y', ['Topic tests', 'With the Full Plan']],
])('with plan %s the groups are %j', async (plan, expectedHeadings) => {
  const api = createApi();
  api.setResponse('get', '/subscriptions/status', createSubscription(plan));

  await renderPractice({api});

  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
  expect(headings).toEqual(['Practice', '3 tests', ...expectedHeadings]);
});

test('lists the newest topical test first', async () => {
  const newest = createItemSummary({title: 'Item on zinc', publishedAt: '2026-02-01T08:00:00Z'});
  const api = createApi();
  api.setResponse('get', '/content', createCataloguePage({items: [READING_TEST, newest]}));

  await renderPractice({api});

  expect(listTitles()).toEqual(['Item on zinc', 'Item on bees']);
});

test('filters by exam', async () => {
  await renderPractice();

  await pressButton('Exam: IELTS');
  fireEvent.press(screen.getByRole('radio', {name: 'GRE'}));

  expect(listTitles()).toEqual(['Item on algebra']);
});

test('a list of all exams names the exam of each test', async () => {
  await renderPractice();

  await pressButton('Exam: IELTS');
  fireEvent.press(screen.getByRole('radio', {name: 'All exams'}));

  expect(screen.getByRole('button', {name: /algebra/})).toHaveTextContent(/GRE · Topical/);
});

test('filters by section', async () => {
  await renderPractice();

  fireEvent.press(screen.getByRole('radio', {name: 'Listening'}));

  expect(listTitles()).toEqual(['Item on flats']);
});

test('filters by topic', async () => {
  await renderPractice();

  await pressButton('Topic: All topics');
  fireEvent.press(screen.getByRole('radio', {name: 'Housing'}));

  expect(listTitles()).toEqual(['Item on flats']);
});

test('filters by the task type of a link', async () => {
  await renderPractice({params: {taskType: 'matching_headings'}});

  expect(listTitles()).toEqual(['Item on bees']);
});

test('a search includes library items', async () => {
  await renderPractice();

  await searchFor(' PEAT ');

  expect(listTitles()).toEqual(['Item on peat']);
});

test('an empty search offers to clear the filters', async () => {
  await renderPractice();
  await searchFor('(');

  await pressButton('Clear filters');

  expect(listTitles()).toHaveLength(3);
});

test('links to the listening library of the selected exam', async () => {
  const {getCurrentRoute} = await renderPractice();

  await pressButton(/^Listening library/);

  expect(getCurrentRoute()).toEqual({name: 'Library', params: {kind: 'audio', exam: 'ielts'}});
});

test('offers a retry when the catalogue fails to load', async () => {
  const api = createApi();
  api.setError('get', '/content', 500);

  await renderScreen(PracticeScreen, {api});

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

describe('Resume', () => {
  const item = createItem();
  const position = {sectionIndex: 0, pageIndex: 0, remainingSeconds: 240};
  const openAttempt = createAttemptResult({
    itemId: item.id,
    state: 'in_progress',
    submittedAt: null,
    position,
  });

  test('opens an attempt that was interrupted on this phone', async () => {
    const action = startAttempt({item, mode: 'mock'});
    const {getCurrentRoute} = await renderPractice({prepareStore: store => store.dispatch(action)});

    await pressButton('Resume');

    expect(getCurrentRoute()).toEqual({
      name: 'TestRunner',
      params: {attemptId: action.payload.attemptId},
    });
  });

  test('shows the time left in an attempt from another phone', async () => {
    const api = createApi([openAttempt]);
    api.setResponse('get', '/attempts/{attempt_id}', openAttempt);
    api.setResponse('get', '/attempts/{attempt_id}/item', item);

    await renderPractice({api});

    expect(await screen.findByText('4 min left')).toBeOnTheScreen();
  });

  test('ignores an attempt that a later one on the same test replaced', async () => {
    const api = createApi([
      createAttemptResult({itemId: item.id, startedAt: '2026-01-06T09:00:00Z'}),
      openAttempt,
    ]);

    await renderPractice({api});

    expect(api.getRequests('get', '/attempts/{attempt_id}')).toEqual([]);
  });
});

test('a link can name an exam other than the goal', async () => {
  await renderScreen(PracticeScreen, {api: createApi(), params: {exam: 'gre'}});

  expect(await screen.findByText('Item on algebra')).toBeOnTheScreen();
  expect(screen.queryByText('Item on bees')).toBeNull();
});
