import {fireEvent, screen} from '@testing-library/react-native';

import {startTestAttempt} from '../../../test/attemptActions';
import {createInterview, PLANS_QUESTION} from '../../../test/factories/interviews';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {InterviewTutorialScreen} from './InterviewTutorialScreen';

function renderItem(item, {failure, prepareStore} = {}) {
  const api = new FakeApiClient();
  api.setResponse('get', '/items/{item_id}', item);
  if (failure) {
    api.setError('get', '/items/{item_id}', failure);
  }
  return renderScreen(InterviewTutorialScreen, {api, prepareStore, params: {itemId: item.id}});
}

test('a tutorial shows its lesson', async () => {
  const lesson = [{heading: 'Common mistakes', text: '', points: ['Giving no figure.']}];

  await renderItem(createInterview({format: null, lesson}));

  expect(await screen.findByText('Giving no figure.')).toBeOnTheScreen();
});

test('a tutorial’s question opens by its index', async () => {
  const {getCurrentRoute} = await renderItem(createInterview({format: null}));

  fireEvent.press(await screen.findByText(PLANS_QUESTION.prompt));

  expect(getCurrentRoute()).toMatchObject({name: 'InterviewQuestion', params: {questionIndex: 1}});
});

test.each(['mock', 'level_check'])('format=%s starts a conversation', async format => {
  const {getCurrentRoute} = await renderItem(createInterview({format}));

  fireEvent.press(await screen.findByRole('button', {name: 'Start interview'}));

  expect(getCurrentRoute().name).toBe('MockInterview');
});

test('an unfinished mock interview resumes', async () => {
  const item = createInterview();
  const {getCurrentRoute, store} = await renderItem(item, {
    prepareStore: store => startTestAttempt(store, item),
  });

  fireEvent.press(await screen.findByRole('button', {name: 'Resume'}));

  const [attemptId] = Object.keys(store.getState().attempts);
  expect(getCurrentRoute()).toEqual({name: 'MockInterview', params: {attemptId}});
});

test('asks before it replaces an unfinished mock interview', async () => {
  const item = createInterview();
  await renderItem(item, {prepareStore: store => startTestAttempt(store, item)});

  await pressButton('Start again');

  expect(screen.getByText('Start again?')).toBeOnTheScreen();
});

test('confirming the restart opens a new attempt', async () => {
  const item = createInterview();
  const {getCurrentRoute, store} = await renderItem(item, {
    prepareStore: store => startTestAttempt(store, item),
  });
  const [firstAttemptId] = Object.keys(store.getState().attempts);

  await pressButton('Start again');
  await pressButton('Start a new interview');

  expect(getCurrentRoute()).toEqual({
    name: 'MockInterview',
    params: {attemptId: expect.not.stringMatching(firstAttemptId)},
  });
});

test.each([
  ['See plans', {status: 403, code: 'plan_required'}],
  ['Try again', 500],
])('offers %s after failure=%j', async (name, failure) => {
  await renderItem(createInterview(), {failure});

  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});
