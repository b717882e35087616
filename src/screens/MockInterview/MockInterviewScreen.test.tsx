import {act, screen} from '@testing-library/react-native';

import {startTestAttempt} from '../../../test/attemptActions';
import {acceptAttemptUploads} from '../../../test/factories/attempts';
import {createEvaluation} from '../../../test/factories/evaluations';
import {
  createInterview,
  createInterviewEvaluation,
  FUNDING_QUESTION,
  PLANS_QUESTION,
} from '../../../test/factories/interviews';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {createFakeServices} from '../../../test/fakeServices';
import {pressButton} from '../../../test/formActions';
import {emitInput, mockAppState, startRecording} from '../../../test/recording';
import {renderScreen} from '../../../test/render';
import {MockInterviewScreen} from './MockInterviewScreen';

const EVALUATION_ROUTE = '/evals/{response_id}';

async function renderInterview(evaluation = createInterviewEvaluation([true, true])) {
  mockAppState();
  const api = new FakeApiClient();
  acceptAttemptUploads(api);
  api.setResponse('get', EVALUATION_ROUTE, evaluation);
  const services = createFakeServices();
  services.speechSynthesizer.speakText.mockReturnValue(new Promise(() => undefined));
  const params = store => ({attemptId: startTestAttempt(store, createInterview())});
  const view = await renderScreen(MockInterviewScreen, {api, services, params});
  await screen.findByText(FUNDING_QUESTION.prompt);
  return view;
}

async function answerQuestion(services) {
  await startRecording('Record your answer');
  await emitInput(services, 5000);
  await pressButton('Finish answer');
}

test('a question without a recording is asked with the phone’s voice', async () => {
  const {services} = await renderInterview();

  expect(services.speechSynthesizer.speakText.mock.calls).toEqual([
    [FUNDING_QUESTION.prompt, undefined],
  ]);
});

test('a missing point gets its follow-up when the evaluation arrives', async () => {
  const {api, services} = await renderInterview(createEvaluation({status: 'pending'}));
  await answerQuestion(services);
  await screen.findByText('Listening to your answer…');

  api.setResponse('get', EVALUATION_ROUTE, createInterviewEvaluation([true, false]));
  await act(async () => api.emitEvaluation('response-1'));

  expect(await screen.findByText('How much is available?')).toBeOnTheScreen();
});

test('the answer to a follow-up is saved with its criterion index', async () => {
  const {services, store} = await renderInterview(createInterviewEvaluation([true, false]));
  await answerQuestion(services);
  await screen.findByText('Follow-up');

  await answerQuestion(services);

  const [attempt] = Object.values(store.getState().attempts);
  expect(attempt.recordings.map(response => response.followUpIndex)).toEqual([null, 1]);
});

test('the learner can go on while an answer is being scored', async () => {
  const {services} = await renderInterview(createEvaluation({status: 'pending'}));
  await answerQuestion(services);

  await pressButton('Go on without waiting');

  expect(screen.getByText(PLANS_QUESTION.prompt)).toBeOnTheScreen();
});

test('offline, the next question follows without a follow-up', async () => {
  const {services} = await renderInterview(createInterviewEvaluation([false, false]));
  await act(async () => services.networkMonitor.setOnline(false));

  await answerQuestion(services);

  expect(await screen.findByText(PLANS_QUESTION.prompt)).toBeOnTheScreen();
  expect(screen.queryByText('Follow-up')).toBeNull();
});

test('a denied microphone offers the settings', async () => {
  const {services} = await renderInterview();
  services.microphonePermission.status = 'blocked';

  await pressButton('Record your answer');

  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
});

test('"See your report" submits the attempt', async () => {
  const {services, store} = await renderInterview();
  await pressButton('Skip this question');
  await answerQuestion(services);

  await pressButton('See your report');

  expect(Object.values(store.getState().attempts)[0].submittedAt).not.toBeNull();
});

test('"See your report" opens the report', async () => {
  const {services, getCurrentRoute} = await renderInterview();
  await pressButton('Skip this question');
  await answerQuestion(services);

  await pressButton('See your report');

  expect(getCurrentRoute().name).toBe('InterviewReport');
});

test('an interview with no answer offers a new start instead of a report', async () => {
  await renderInterview();

  await pressButton('Skip this question');
  await pressButton('Skip this question');

  expect(screen.getByRole('button', {name: 'Start again'})).toBeOnTheScreen();
});
