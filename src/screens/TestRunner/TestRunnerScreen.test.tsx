import {fireEvent, screen} from '@testing-library/react-native';

import {createPassage} from '../../../test/factories/questions';
import {createQuestions, createSections} from '../../../test/factories/sections';
import {pressButton} from '../../../test/formActions';
import {renderRunner, reopenRunner} from '../../../test/runner';

function selectOption() {
  fireEvent.press(screen.getByRole('radio', {name: 'To keep warm'}));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('navigation', () => {
  test('a reopened attempt keeps its page', async () => {
    const runner = await renderRunner('practice', createSections());
    await pressButton('Next');
    selectOption();

    await reopenRunner(runner, 60);

    expect(screen.getByText('Question 2 of 2')).toBeOnTheScreen();
  });

  test('a reopened attempt keeps its answer', async () => {
    const runner = await renderRunner('practice', createSections());
    await pressButton('Next');
    selectOption();

    await reopenRunner(runner, 60);

    expect(screen.getByRole('radio', {name: 'To keep warm'})).toBeChecked();
  });

  test('the grid opens a flagged question', async () => {
    await renderRunner('mock', createSections());
    selectOption();
    await pressButton('Flag for review');
    await pressButton('Next');

    await pressButton('All questions');
    await pressButton('Question 1, Answered, Flagged');

    expect(screen.getByText('Prompt 1')).toBeOnTheScreen();
  });

  test('submitting lists only the unanswered questions', async () => {
    await renderRunner('mock', createSections());
    await pressButton('Next');
    selectOption();

    await pressButton('Submit');

    expect(screen.getByRole('button', {name: /^Question \d/})).toHaveAccessibleName(
      'Question 1, Not answered',
    );
  });

  test('a forward-only mock offers no way back', async () => {
    await renderRunner('mock', createSections({}, {allowsBackNavigation: false}));

    expect(screen.queryByRole('button', {name: /Previous|All questions/})).toBeNull();
    expect(screen.getByTestId('pager')).toHaveProp('isSwipeEnabled', false);
  });

  test('a mock whose questions have their own timers offers no way back', async () => {
    await renderRunner('mock', createSections({questions: createQuestions(2, {respSec: 420})}));

    expect(screen.queryByRole('button', {name: /Previous|All questions/})).toBeNull();
  });

  test('a forward-only mock asks before it skips a question', async () => {
    await renderRunner('mock', createSections({}, {allowsBackNavigation: false}));

    await pressButton('Next');

    expect(screen.getByText('Skip this question?')).toBeOnTheScreen();
  });

  test('practice can go back in a forward-only section', async () => {
    await renderRunner('practice', createSections({}, {allowsBackNavigation: false}));

    await pressButton('Next');
    await pressButton('Previous');

    expect(screen.getByText('Prompt 1')).toBeOnTheScreen();
  });

  test('"Save and exit" closes the runner', async () => {
    const {getCurrentRoute} = await renderRunner('practice', createSections());

    await pressButton('Close');
    await pressButton('Save and exit');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('"Save and exit" leaves the attempt unsubmitted', async () => {
    const {getAttempt} = await renderRunner('practice', createSections());

    await pressButton('Close');
    await pressButton('Save and exit');

    expect(getAttempt().submittedAt).toBeNull();
  });

  test('the wake lock is held until the runner closes', async () => {
    const {services, unmount} = await renderRunner('mock', createSections());
    const releaseLock = services.screenWakeLock.acquireLock.mock.results[0].value;
    expect(releaseLock).not.toHaveBeenCalled();

    unmount();

    expect(releaseLock).toHaveBeenCalled();
  });
});

describe('tools', () => {
  test.each([
    ['practice', 1],
    ['mock', 0],
  ])('a passage in %s mode has %i underlined words', async (mode, expected) => {
    await renderRunner(mode, createSections({passage: createPassage()}));

    expect(screen.queryAllByRole('link')).toHaveLength(expected);
  });

  test('the passage stays mounted behind its questions', async () => {
    await renderRunner('practice', createSections({passage: createPassage()}));
    const title = screen.getByText('The first public libraries');

    await pressButton('Answer');
    await pressButton('Next');

    expect(title).toBeOnTheScreen();
    expect(title).not.toBeVisible();
  });

  test('notes survive a restart', async () => {
    const runner = await renderRunner('mock', createSections());
    await pressButton('Notes');
    fireEvent.changeText(screen.getByLabelText('Your notes'), 'bring gloves');

    await reopenRunner(runner, 5);
    await pressButton('Notes');

    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue('bring gloves');
  });

  test('the calculator transfers its display to a numeric answer', async () => {
    await renderRunner(
      'mock',
      createSections({questions: createQuestions(1, {type: 'numeric'})}, {section: 'quant'}),
    );

    for (const name of ['Calculator', '5', 'Divide', '2', 'Equals', 'Transfer display']) {
      await pressButton(name);
    }

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('2.5');
  });
});
