import {act, screen} from '@testing-library/react-native';

import {acceptAttemptUploads} from '../../../test/factories/attempts';
import {createItem} from '../../../test/factories/content';
import {createEvaluation, createSpeakingFeedback} from '../../../test/factories/evaluations';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {createFakeServices} from '../../../test/fakeServices';
import {renderScreen} from '../../../test/render';
import {
  EVALUATION_ROUTE,
  pressText,
  renderEvaluation,
  RESPONSE_PARAMS,
} from '../../../test/speakingFeedback';
import {saveRecording, startAttempt} from '../../store/attemptsSlice';
import {SpeakingFeedbackScreen} from './SpeakingFeedbackScreen';

async function renderLocalRecording(api, services = createFakeServices()) {
  const recording = {path: 'recordings/answer.m4a', durationMs: 8000};
  await services.fileStore.writeText(recording.path, 'audio');
  const params = ({dispatch}) => {
    const {attemptId} = dispatch(startAttempt({item: createItem(), mode: 'practice'})).payload;
    const {responseId} = dispatch(
      saveRecording({attemptId, questionId: 'question-1', recording}),
    ).payload;
    return {attemptId, responseId};
  };
  return renderScreen(SpeakingFeedbackScreen, {api, services, params});
}

test('shows its feedback when the evaluation event arrives', async () => {
  const {api} = await renderEvaluation({status: 'pending'});
  await screen.findByText('Listening to your answer');

  api.setResponse('get', EVALUATION_ROUTE, createEvaluation({speaking: createSpeakingFeedback()}));
  act(() => api.emitEvaluation(RESPONSE_PARAMS.responseId));

  expect(await screen.findByText('You said')).toBeOnTheScreen();
});

test('retries a failed evaluation', async () => {
  const {api} = await renderEvaluation({status: 'failed'});
  api.setResponse('post', '/evals/{response_id}/retry', createEvaluation({status: 'pending'}));
  await screen.findByText('Feedback unavailable, retry');

  await pressText('Retry');

  expect(await screen.findByText('Listening to your answer')).toBeOnTheScreen();
});

test('explains silence in place of a score', async () => {
  await renderEvaluation({unscorableReason: 'silence'});

  expect(await screen.findByText(/The recording is silent/)).toBeOnTheScreen();
  expect(screen.queryByText('Pronunciation')).toBeNull();
});

test('is pending while offline', async () => {
  const services = createFakeServices();
  services.networkMonitor.setOnline(false);

  await renderLocalRecording(new FakeApiClient(), services);

  expect(await screen.findByText('Feedback pending')).toBeOnTheScreen();
});

test('is playable while offline', async () => {
  const services = createFakeServices();
  services.networkMonitor.setOnline(false);

  await renderLocalRecording(new FakeApiClient(), services);

  expect(await screen.findByRole('button', {name: 'Play your answer'})).toBeEnabled();
});

async function renderRefusedRecording(code: string) {
  const api = new FakeApiClient();
  acceptAttemptUploads(api);
  api.setError('post', '/responses/{response_id}/audio', {status: 422, code});
  const view = await renderLocalRecording(api);
  await screen.findByText('We couldn’t use this answer');
  return view;
}

test('explains a recording that the server cannot read', async () => {
  await renderRefusedRecording('recording_unreadable');

  expect(screen.getByText(/This recording is damaged/)).toBeOnTheScreen();
});

test('offers to re-record a recording that the server cannot read', async () => {
  const {getCurrentRoute} = await renderRefusedRecording('recording_unreadable');

  await pressText('Re-record');

  expect(getCurrentRoute()).toMatchObject({
    name: 'RecordAnswer',
    params: {questionId: 'question-1'},
  });
});

test.each([
  ['recording_unreadable', 0],
  ['plan_required', 1],
])('a refusal with code=%s has %i buttons to send again', async (code, expected) => {
  await renderRefusedRecording(code);

  expect(screen.queryAllByRole('button', {name: 'Send again'})).toHaveLength(expected);
});
