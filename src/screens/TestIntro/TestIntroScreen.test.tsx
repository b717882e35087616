import {screen, waitFor} from '@testing-library/react-native';

import {startTimedAttempt} from '../../../test/attemptActions';
import {acceptAttemptUploads} from '../../../test/factories/attempts';
import {
  createItem,
  createPart,
  createQuestion,
  createSection,
  createTrack,
} from '../../../test/factories/content';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {createFakeServices} from '../../../test/fakeServices';
import {pressButton} from '../../../test/formActions';
import {emitInput, mockAppState} from '../../../test/recording';
import {renderScreen} from '../../../test/render';
import {SILENCE_LEVEL_DB} from '../../services/AudioRecorder';
import {selectOpenAttempts, startAttempt} from '../../store/attemptsSlice';
import {TestIntroScreen} from './TestIntroScreen';

const MOCK = createItem({
  exam: 'toefl',
  format: 'mock',
  sections: [
    createSection({
      section: 'listening',
      durationSeconds: 1740,
      parts: [createPart({audio: createTrack(), questions: [createQuestion({markCount: 3})]})],
    }),
    createSection({
      section: 'speaking',
      parts: [createPart({questions: [createQuestion({type: 'speaking'})]})],
    }),
  ],
});

async function renderIntro({item = MOCK, ...options} = {}) {
  const api = new FakeApiClient();
  api.setResponse('get', '/items/{item_id}', item);
  api.setResponse('get', '/attempts', {attempts: [], nextCursor: null});
  acceptAttemptUploads(api);
  const view = await renderScreen(TestIntroScreen, {api, params: {itemId: item.id}, ...options});
  await screen.findByRole('button', {name: 'Practice mode'});
  return view;
}

async function recordSample(services, levelDb?: number) {
  await pressButton('Test microphone');
  await emitInput(services, 2000, levelDb);
  await pressButton('Stop');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('lists the size of each section', async () => {
  await renderIntro();

  expect(screen.getByText('3 questions')).toBeOnTheScreen();
});

test('lists the duration of each section', async () => {
  await renderIntro();

  expect(screen.getByText('29 min')).toBeOnTheScreen();
});

test('says that the real TOEFL is adaptive', async () => {
  await renderIntro();

  expect(screen.getByText(/The real TOEFL adapts/)).toBeOnTheScreen();
});

test('a topical test offers exam mode in place of a mock', async () => {
  const {store} = await renderIntro({item: createItem({format: 'topical'})});

  await pressButton('Exam mode');

  expect(selectOpenAttempts(store.getState())).toMatchObject([{mode: 'mock'}]);
});

test.each([
  ['Start mock', 'mock'],
  ['Practice mode', 'practice'],
])('%s opens the runner in %s mode', async (label, mode) => {
  const {store, getCurrentRoute} = await renderIntro();

  await pressButton(label);

  expect(selectOpenAttempts(store.getState())).toMatchObject([
    {id: getCurrentRoute().params.attemptId, mode},
  ]);
});

test('asks before it replaces an unfinished attempt', async () => {
  await renderIntro({
    prepareStore: store => store.dispatch(startAttempt({item: MOCK, mode: 'mock'})),
  });

  await pressButton('Start mock');

  expect(screen.getByText('Start again?')).toBeOnTheScreen();
});

test('starting again removes the timer of the replaced attempt', async () => {
  const {store} = await renderIntro({
    prepareStore: store => startTimedAttempt(store, 'mock', MOCK),
  });
  await pressButton('Start mock');

  await pressButton('Start again');

  expect(store.getState().runner).toEqual({});
});

test('a reading test has no device checks', async () => {
  await renderIntro({item: createItem()});

  expect(screen.queryByText('Before you start')).toBeNull();
});

test('a locked test offers plans in place of a start', async () => {
  const api = new FakeApiClient();
  api.setError('get', '/items/{item_id}', {status: 403, code: 'plan_required'});

  await renderScreen(TestIntroScreen, {api, params: {itemId: MOCK.id}});

  expect(await screen.findByRole('button', {name: 'See plans'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Start mock'})).toBeNull();
});

test('the sound check speaks a sample', async () => {
  const {services} = await renderIntro();

  await pressButton('Play sound');

  expect(services.speechSynthesizer.speakText).toHaveBeenCalled();
});

test('the sound check passes when the learner confirms the sample', async () => {
  await renderIntro();

  await pressButton('Play sound');
  await pressButton('Yes');

  expect(screen.getByText('Sound works')).toBeOnTheScreen();
});

describe('the microphone check', () => {
  test('passes on speech', async () => {
    const {services} = await renderIntro();

    await recordSample(services);

    expect(await screen.findByText('Microphone works')).toBeOnTheScreen();
  });

  test('fails on silence', async () => {
    const {services} = await renderIntro();

    await recordSample(services, SILENCE_LEVEL_DB);

    expect(await screen.findByText('We heard nothing')).toBeOnTheScreen();
  });

  test('deletes its sample when the screen closes', async () => {
    const {services, unmount} = await renderIntro();
    const deleteFile = jest.spyOn(services.fileStore, 'deleteFile');
    await recordSample(services);

    unmount();

    expect(deleteFile).toHaveBeenCalledWith(expect.stringContaining('/recordings/'));
  });

  test('notices a permission that was granted in the system settings', async () => {
    const {setAppState} = mockAppState();
    const services = createFakeServices();
    services.microphonePermission.status = 'blocked';
    await renderIntro({services});
    await pressButton('Open settings');

    await setAppState('background');
    services.microphonePermission.status = 'granted';
    await setAppState('active');

    await waitFor(() => expect(screen.queryByText('Microphone is off')).toBeNull());
  });
});
