import {fireEvent, screen} from '@testing-library/react-native';

import {SpeakingFeedbackScreen} from '../src/screens/SpeakingFeedback/SpeakingFeedbackScreen';
import {createMediaLink} from './factories/content';
import {createEvaluation, createSpeakingFeedback} from './factories/evaluations';
import {FakeApiClient} from './FakeApiClient';
import {renderScreen} from './render';

export const EVALUATION_ROUTE = '/evals/{response_id}';
export const RESPONSE_PARAMS = {attemptId: 'attempt-1', responseId: 'response-1'};

export function renderEvaluation(overrides) {
  const api = new FakeApiClient();
  api.setResponse(
    'get',
    EVALUATION_ROUTE,
    createEvaluation({recording: createMediaLink(), ...overrides}),
  );
  return renderScreen(SpeakingFeedbackScreen, {api, params: RESPONSE_PARAMS});
}

export async function renderFeedback(feedbackOverrides = {}, overrides = {}) {
  const view = await renderEvaluation({
    speaking: createSpeakingFeedback(feedbackOverrides),
    ...overrides,
  });
  await screen.findByRole('button', {name: 'Play your answer', disabled: false});
  return view;
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}
