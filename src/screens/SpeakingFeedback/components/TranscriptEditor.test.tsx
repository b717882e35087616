import {fireEvent, screen} from '@testing-library/react-native';

import {createEvaluation, createSpeakingFeedback} from '../../../../test/factories/evaluations';
import {pressText, renderFeedback} from '../../../../test/speakingFeedback';

const TRANSCRIPT_ROUTE = '/evals/{response_id}/transcript';

async function submitTranscript(transcript) {
  await pressText('Fix transcript');
  fireEvent.changeText(screen.getByLabelText('What you said'), transcript);
  await pressText('Confirm and score again');
}

async function submitPendingCorrection(transcript) {
  const {api} = await renderFeedback();
  const evaluation = createEvaluation({
    speaking: createSpeakingFeedback(),
    status: 'pending',
    correctionStatus: 'pending',
  });
  api.setResponse('put', TRANSCRIPT_ROUTE, evaluation);
  await submitTranscript(transcript);
  await screen.findByText(/Scoring your recording again/);
  return api;
}

test('sends the text', async () => {
  const api = await submitPendingCorrection('Last year I go to Porto.');

  expect(api.getRequests('put', TRANSCRIPT_ROUTE)[0].body).toEqual({
    transcript: 'Last year I go to Porto.',
  });
});

test('keeps the old scores while the text is checked', async () => {
  await submitPendingCorrection('Last year I go to Porto.');

  expect(screen.getByText('6.0')).toBeOnTheScreen();
});

test('refuses a text without words', async () => {
  await renderFeedback();

  await submitTranscript(' … ');

  expect(await screen.findByText('Type the words that you said.')).toBeOnTheScreen();
});

test('keeps the text when the request fails', async () => {
  const {api} = await renderFeedback();
  api.setError('put', TRANSCRIPT_ROUTE, 'network_error');

  await submitTranscript('Last year I go to Porto.');

  expect(await screen.findByText(/can’t reach Speakbound/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Last year I go to Porto.')).toBeOnTheScreen();
});

test('explains a text that the audio does not support', async () => {
  await renderFeedback({}, {correctionStatus: 'rejected'});

  expect(screen.getByText('That text doesn’t match your recording')).toBeOnTheScreen();
});
