import {act, fireEvent, screen} from '@testing-library/react-native';

import {acceptAttemptUploads} from '../../../test/factories/attempts';
import {
  createItem,
  createPart,
  createQuestion,
  createSection,
} from '../../../test/factories/content';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {emitInput, mockAppState, recordAnswer, startRecording} from '../../../test/recording';
import {renderScreen} from '../../../test/render';
import {startAttempt} from '../../store/attemptsSlice';
import {RecordAnswerScreen} from './RecordAnswerScreen';

const QUESTION = createQuestion({
  type: 'speaking',
  prompt: 'How will you pay for your studies?',
  respSec: 45,
  rubricCriteria: [
    {label: 'Name your sponsor', followUp: 'Who is your sponsor?', followUpAudio: null},
  ],
});
const ITEM = createItem({
  sections: [createSection({parts: [createPart({questions: [QUESTION]})]})],
});

async function renderRecorder({mode = 'practice', ...extraParams} = {}) {
  const {setAppState} = mockAppState();
  const api = new FakeApiClient();
  acceptAttemptUploads(api);
  const params = ({dispatch}) => ({
    attemptId: dispatch(startAttempt({item: ITEM, mode})).payload.attemptId,
    questionId: QUESTION.id,
    ...extraParams,
  });
  const view = await renderScreen(RecordAnswerScreen, {api, params});
  const getRecordings = () => Object.values(view.store.getState().attempts)[0].recordings;
  return {...view, getRecordings, setAppState};
}

test('a finished answer opens the feedback of its saved response', async () => {
  const {services, getRecordings, getCurrentRoute} = await renderRecorder();

  await recordAnswer(services, 20_000);

  expect(getCurrentRoute()).toMatchObject({
    name: 'SpeakingFeedback',
    params: {responseId: getRecordings()[0].id},
  });
});

test('a 2 s answer shows "Too short"', async () => {
  const {services} = await renderRecorder();

  await recordAnswer(services, 2000);

  expect(screen.getByText('Too short')).toBeOnTheScreen();
});

test('a 2 s answer is not saved', async () => {
  const {services, getRecordings} = await renderRecorder();

  await recordAnswer(services, 2000);

  expect(getRecordings()).toEqual([]);
});

test('a text read aloud is saved as the reference text', async () => {
  const {services, getRecordings} = await renderRecorder({referenceText: 'My parents will pay.'});

  await startRecording();
  await emitInput(services, 5000);

  expect(getRecordings()).toMatchObject([{referenceText: 'My parents will pay.'}]);
});

test('a follow-up replaces the prompt', async () => {
  await renderRecorder({followUpIndex: 0});

  expect(await screen.findByText('Who is your sponsor?')).toBeOnTheScreen();
});

test('a mock says that its score will not change', async () => {
  await renderRecorder({mode: 'mock'});

  expect(await screen.findByText(/Your mock score won’t change/)).toBeOnTheScreen();
});

test('an interrupted answer is kept', async () => {
  const {services, getRecordings, setAppState} = await renderRecorder();
  await startRecording();
  await emitInput(services, 9000);

  await setAppState('background');

  expect(getRecordings()).toHaveLength(1);
});

test('an interrupted answer can be recorded again', async () => {
  const {services, setAppState} = await renderRecorder();
  await startRecording();
  await emitInput(services, 9000);

  await setAppState('background');

  expect(screen.getByRole('button', {name: 'Record again'})).toBeOnTheScreen();
});

test('closing during a recording discards it after confirmation', async () => {
  const {services, getRecordings, getCurrentRoute} = await renderRecorder();
  await startRecording();
  await emitInput(services, 9000);

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Discard'})));

  expect(getCurrentRoute().name).toBe('Previous');
  expect(getRecordings()).toEqual([]);
});

test('an attempt that cannot be loaded offers a retry', async () => {
  await renderScreen(RecordAnswerScreen, {params: {attemptId: 'missing', questionId: QUESTION.id}});

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});
