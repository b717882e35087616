import {fireEvent, screen} from '@testing-library/react-native';

import {createAttemptResult, createResponse} from '../../../test/factories/attempts';
import {
  createItem,
  createMediaLink,
  createPart,
  createQuestion,
  createSection,
  createTrack,
} from '../../../test/factories/content';
import {
  createGloss,
  createPassage,
  createQuestionReview,
  createSolution,
} from '../../../test/factories/questions';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {lightColors} from '../../theme/colors';
import {ReviewScreen} from './ReviewScreen';

const LINES = [
  {speaker: '', text: 'Good morning.', startMs: 0, endMs: 1000},
  {speaker: '', text: 'The dance points to food.', startMs: 2000, endMs: 4000},
];

/** A wrong listening answer, then a correct and a wrong reading answer. */
const ANSWERS = [
  {question: createQuestion({prompt: 'First prompt'}), choice: 1, evidence: 'points to food'},
  {question: createQuestion({prompt: 'Second prompt'}), choice: 0, evidence: 'chained to desks'},
  {question: createQuestion({prompt: 'Third prompt', firstNumber: 2}), choice: 2, evidence: null},
];

async function renderReview(sectionIndex?: number) {
  const questions = ANSWERS.map(answer => answer.question);
  const sections = [
    createSection({
      section: 'listening',
      parts: [createPart({audio: createTrack({lines: LINES}), questions: questions.slice(0, 1)})],
    }),
    createSection({parts: [createPart({passage: createPassage(), questions: questions.slice(1)})]}),
  ];
  const responses = ANSWERS.map(({question, choice}) =>
    createResponse({questionId: question.id, choice: [choice]}),
  );
  const reviews = ANSWERS.map(({question, choice, evidence}, index) =>
    createQuestionReview(question, {
      responseId: responses[index].id,
      solutions: [createSolution({answerKey: [0], explanation: 'The speaker says so.', evidence})],
      marks: [choice === 0],
    }),
  );
  const result = createAttemptResult({mode: 'mock', responses, reviews});
  const api = new FakeApiClient();
  api.setResponse('get', '/attempts/{attempt_id}', result);
  api.setResponse(
    'get',
    '/attempts/{attempt_id}/item',
    createItem({sections, media: [createMediaLink()], lexicon: [createGloss()]}),
  );
  await renderScreen(ReviewScreen, {api, params: {attemptId: result.id, sectionIndex}});
  await screen.findByText(/prompt$/);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('marks the learner’s wrong answer', async () => {
  await renderReview();

  expect(screen.getByRole('radio', {name: 'To keep warm, Incorrect'})).toBeOnTheScreen();
});

test('marks the correct answer', async () => {
  await renderReview();

  expect(
    screen.getByRole('radio', {name: 'To share a location, Correct answer'}),
  ).toBeOnTheScreen();
});

test('shows the explanation', async () => {
  await renderReview();

  expect(screen.getByText('The speaker says so.')).toBeOnTheScreen();
});

test('plays the script line that proves the answer', async () => {
  await renderReview();
  await screen.findByTestId('video');
  await pressButton('Script');

  await pressButton('Play this line');

  expect(screen.getByRole('radio', {name: 'The dance points to food.'})).toBeChecked();
});

test('highlights the passage sentence that proves the answer', async () => {
  await renderReview(1);

  await pressButton('Show in passage');

  expect(screen.getByText('Books were chained to desks.')).toHaveStyle({
    backgroundColor: lightColors.accentSoft,
  });
});

test('offers the translations that the mock hid', async () => {
  await renderReview(1);

  fireEvent.press(screen.getByRole('tab', {name: 'Passage'}));

  expect(screen.getByRole('link', {name: 'advocated'})).toBeOnTheScreen();
});

test('Mistakes only skips a correct answer', async () => {
  await renderReview();
  await pressButton('All questions');
  fireEvent(screen.getByRole('switch', {name: /Mistakes only/}), 'valueChange', true);

  await pressButton('Next');

  expect(screen.getByText('Third prompt')).toBeOnTheScreen();
});
