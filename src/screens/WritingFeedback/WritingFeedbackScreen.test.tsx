import {fireEvent, screen} from '@testing-library/react-native';

import {createEssayEvaluation, createEvaluation} from '../../../test/factories/evaluations';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {renderScreen} from '../../../test/render';
import {WritingFeedbackScreen} from './WritingFeedbackScreen';

function renderEvaluation(overrides) {
  const api = new FakeApiClient();
  api.setResponse('get', '/evals/{response_id}', createEvaluation(overrides));
  return renderScreen(WritingFeedbackScreen, {
    api,
    params: {attemptId: 'attempt-1', responseId: 'response-1'},
  });
}

test.each([
  ['band range', 'Likely 6.0–7.0'],
  ['criteria', 'Task response'],
  ['checks', 'Write at least 250 words.'],
])('a scored essay shows its %s', async (_, text) => {
  await renderEvaluation({writing: createEssayEvaluation()});

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the changes can be reviewed in order', async () => {
  await renderEvaluation({writing: createEssayEvaluation()});

  fireEvent.press(await screen.findByText('Review 2 changes'));
  expect(screen.getByText('“Last year” needs the past tense.')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Next'));

  expect(screen.getByText('A precise word shows more range.')).toBeOnTheScreen();
});

test.each([
  ['too_short', /isn’t enough writing/],
  ['not_english', /doesn’t read as English/],
])('a %s essay gets an explanation in place of a score', async (status, message) => {
  await renderEvaluation({writing: createEssayEvaluation({status, bandOrScore: null})});

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Estimated band')).toBeNull();
});

test.each([
  ['pending', 'Reading your answer'],
  ['failed', 'Feedback unavailable, retry'],
])('a %s evaluation shows "%s"', async (status, title) => {
  await renderEvaluation({status});

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
