import {screen} from '@testing-library/react-native';

import {createSection} from '../../../../test/factories/content';
import {createPassage} from '../../../../test/factories/questions';
import {
  createQuestions,
  createSections,
  createTwoPartSections,
} from '../../../../test/factories/sections';
import {pressButton} from '../../../../test/formActions';
import {mockAppState} from '../../../../test/recording';
import {advanceSeconds, renderRunner, reopenRunner} from '../../../../test/runner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('moving between passages keeps the deadline', async () => {
  await renderRunner('mock', createTwoPartSections({passage: createPassage()}));
  await advanceSeconds(7);

  await pressButton('Answer');
  await pressButton('Next');

  expect(screen.getByRole('timer')).toHaveTextContent('9:53');
});

test('a reopened mock continues from its deadline', async () => {
  const runner = await renderRunner('mock', createSections());

  await reopenRunner(runner, 240);

  expect(screen.getByRole('timer')).toHaveTextContent('6:00');
});

test('reopened practice continues with the time that was left', async () => {
  const runner = await renderRunner('practice', createSections());
  await advanceSeconds(7);

  await reopenRunner(runner, 3600);

  expect(screen.getByText('9:53')).toBeOnTheScreen();
});

test('a practice timer pauses in the background', async () => {
  const {setAppState} = mockAppState();
  await renderRunner('practice', createSections());

  await setAppState('background');
  await advanceSeconds(7);
  await setAppState('active');

  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('pressing a practice timer pauses it', async () => {
  await renderRunner('practice', createSections());

  await pressButton(/^Pause the clock/);
  await advanceSeconds(7);

  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('a pause ends with its section', async () => {
  await renderRunner('practice', [
    ...createSections({questions: createQuestions(1)}),
    ...createSections(),
  ]);
  await pressButton(/^Pause the clock/);

  for (const name of ['Finish', 'Finish section', 'Start section']) {
    await pressButton(name);
  }
  await advanceSeconds(7);

  expect(screen.getByText('9:53')).toBeOnTheScreen();
});

test('a section ends at its deadline', async () => {
  await renderRunner('mock', [createSection({durationSeconds: 3}), createSection()]);

  await advanceSeconds(3);

  expect(screen.getByText(/Time is up for Reading/)).toBeOnTheScreen();
});

test('the last deadline submits the attempt', async () => {
  const {getAttempt} = await renderRunner('mock', [createSection({durationSeconds: 3})]);

  await advanceSeconds(4);

  expect(getAttempt().submittedAt).not.toBeNull();
});

test('the last deadline opens Results', async () => {
  const {getAttempt, getCurrentRoute} = await renderRunner('mock', [
    createSection({durationSeconds: 3}),
  ]);

  await advanceSeconds(4);

  expect(getCurrentRoute()).toEqual({name: 'Results', params: {attemptId: getAttempt().id}});
});
