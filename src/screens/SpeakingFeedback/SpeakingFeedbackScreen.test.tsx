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

test('offers to re-record a recording that the server cannot read', async () => {
  const api = new FakeApiClient();
  acceptAttemptUploads(api);
  api.setError('post', '/responses/{response_id}/audio', {
    status: 422,
    code: 'recording_unreadable',
  });
  const {getCurrentRoute} = await renderLocalRecording(api);
  await screen.findByText(/This recording is damaged/);

  await pressText('Re-record');

  expect(getCurrentRoute()).toMatchObject({
    name: 'RecordAnswer',
    params: {questionId: 'question-1'},
  });
});
