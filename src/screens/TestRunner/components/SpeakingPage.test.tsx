import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {
  createPart,
  createQuestion,
  createSection,
  createTrack,
} from '../../../../test/factories/content';
import {createFakeServices} from '../../../../test/fakeServices';
import {pressButton} from '../../../../test/formActions';
import {emitInput, mockAppState, recordAnswer} from '../../../../test/recording';
import {advanceSeconds, finishPlayback, renderRunner} from '../../../../test/runner';

/** Returns a test with a speaking question followed by a multiple-choice one. */
function createSections(questionOverrides = {}, sectionOverrides = {}) {
  const speakingQuestion = createQuestion({
    type: 'speaking',
    taskType: 'familiar_topic',
    prompt: 'Where do you live?',
    markCount: 0,
    respSec: 30,
    ...questionOverrides,
  });
  const questions = [speakingQuestion, createQuestion({firstNumber: 2})];
  return [
    createSection({section: 'speaking', parts: [createPart({questions})], ...sectionOverrides}),
  ];
}

async function interruptRecording(services, {setAppState}) {
  await emitInput(services, 5000);
  await setAppState('background');
  await setAppState('active');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('practice saves a recording', async () => {
  const {services, getAttempt} = await renderRunner('practice', createSections());

  await recordAnswer(services, 5000);

  expect(getAttempt().recordings).toMatchObject([{recording: {durationMs: 5000}}]);
});

test('practice offers another recording', async () => {
  const {services} = await renderRunner('practice', createSections());

  await recordAnswer(services, 5000);

  expect(screen.getByRole('button', {name: 'Record again'})).toBeOnTheScreen();
});

test('a recording that is too short scrolls its notice into view', async () => {
  const {services} = await renderRunner('practice', createSections());
  const {scrollToEnd} = screen.UNSAFE_getByType(ScrollView).instance;
  scrollToEnd.mockClear();

  await recordAnswer(services, 2000);

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a mock starts recording when the spoken question ends', async () => {
  const {services} = await renderRunner('mock', createSections({audio: createTrack()}));
  expect(services.audioRecorder.isRecording).toBe(false);

  await finishPlayback();

  expect(await screen.findByText('Recording')).toBeOnTheScreen();
});

test('a mock can resume a spoken question that a call interrupted', async () => {
  await renderRunner('mock', createSections({audio: createTrack()}));
  fireEvent(await screen.findByTestId('video'), 'interrupt');

  await pressButton('Resume');

  expect(screen.getByTestId('video')).toHaveProp('isPaused', false);
});

test('no player is mounted during a recording', async () => {
  await renderRunner('mock', createSections({audio: createTrack()}));

  await finishPlayback();
  await screen.findByText('Recording');

  expect(screen.queryByTestId('video', {includeHiddenElements: true})).toBeNull();
});

test('a mock does not offer to repeat a finished recording', async () => {
  const {services} = await renderRunner('mock', createSections());
  await emitInput(services, 5000);

  await pressButton('Finish answer');

  expect(screen.getByText('Answer recorded')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Record again'})).toBeNull();
});

test('Listen and Repeat cannot be stopped before its window ends', async () => {
  await renderRunner(
    'mock',
    createSections({taskType: 'listen_and_repeat', respSec: 8, audio: createTrack()}),
  );

  await finishPlayback();
  await screen.findByText('Recording');

  expect(screen.queryByRole('button', {name: 'Finish answer'})).toBeNull();
});

test('a recording that the last deadline cuts short is saved before the submission', async () => {
  const {services, store, getAttempt} = await renderRunner(
    'mock',
    createSections({}, {durationSeconds: 2}),
  );
  const attemptStates = [];
  store.subscribe(() => attemptStates.push(getAttempt()));
  await emitInput(services, 5000);

  await advanceSeconds(3);

  expect(attemptStates.find(attempt => attempt.submittedAt !== null).recordings).toHaveLength(1);
});

describe('an interruption in a mock', () => {
  test('keeps the recording', async () => {
    const appState = mockAppState();
    const {services, getAttempt} = await renderRunner('mock', createSections());

    await interruptRecording(services, appState);

    expect(getAttempt().recordings).toHaveLength(1);
  });

  test('offers to record again', async () => {
    const appState = mockAppState();
    const {services} = await renderRunner('mock', createSections());

    await interruptRecording(services, appState);

    expect(screen.getByRole('button', {name: 'Record again'})).toBeOnTheScreen();
  });

  test('offers no third recording', async () => {
    const appState = mockAppState();
    const {services, getAttempt} = await renderRunner('mock', createSections());
    await interruptRecording(services, appState);

    await pressButton('Record again');
    await interruptRecording(services, appState);

    expect(getAttempt().recordings).toHaveLength(2);
    expect(screen.queryByRole('button', {name: 'Record again'})).toBeNull();
  });
});

describe('with the microphone denied', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.microphonePermission.status = 'blocked';
    await renderRunner('mock', createSections(), {services});
  });

  test('a speaking question offers the system settings', async () => {
    await pressButton('Open settings');

    expect(services.microphonePermission.openSettings).toHaveBeenCalled();
  });

  test('the rest of the test runs', async () => {
    await pressButton('Skip');

    expect(screen.getByRole('radio', {name: 'To keep warm'})).toBeEnabled();
  });
});
