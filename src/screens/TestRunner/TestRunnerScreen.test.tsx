import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  createPart,
  createQuestion,
  createSection,
  createTrack,
} from '../../../test/factories/content';
import {createPassage} from '../../../test/factories/questions';
import {mockAppState} from '../../../test/recording';
import {
  advanceSeconds,
  finishPlayback,
  pressButton,
  renderRunner,
  reopenRunner,
} from '../../../test/runner';
import * as questionPromptModule from '../../components/organisms/question/QuestionPrompt';

const TRACK = createTrack({
  lines: [
    {speaker: '', text: 'Good morning.', startMs: 0},
    {speaker: '', text: 'How can I help?', startMs: 2000},
  ],
});

function createQuestions(count: number, overrides = {}) {
  return Array.from({length: count}, (_, index) =>
    createQuestion({prompt: `Prompt ${index + 1}`, firstNumber: index + 1, ...overrides}),
  );
}

/** Returns a test of one ten-minute section with one part of two questions. */
function createSections(partOverrides = {}, sectionOverrides = {}) {
  return [
    createSection({
      parts: [createPart({questions: createQuestions(2), ...partOverrides})],
      ...sectionOverrides,
    }),
  ];
}

function createTwoPartSections(partOverrides) {
  return [
    createSection({
      parts: createQuestions(2).map(question =>
        createPart({questions: [question], ...partOverrides}),
      ),
    }),
  ];
}

function selectOption() {
  fireEvent.press(screen.getByRole('radio', {name: 'To keep warm'}));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('timers', () => {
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

  test('a section ends at its deadline', async () => {
    await renderRunner('mock', [createSection({durationSeconds: 3}), createSection()]);

    await advanceSeconds(3);

    expect(screen.getByText(/Time is up for Reading/)).toBeOnTheScreen();
  });

  test('the last deadline submits the attempt and opens Results', async () => {
    const {getAttempt, getCurrentRoute} = await renderRunner('mock', [
      createSection({durationSeconds: 3}),
    ]);

    await advanceSeconds(4);

    expect(getAttempt().submittedAt).not.toBeNull();
    expect(getCurrentRoute()).toEqual({name: 'Results', params: {attemptId: getAttempt().id}});
  });
});

describe('navigation', () => {
  test('a reopened attempt keeps its page and answer', async () => {
    const runner = await renderRunner('practice', createSections());
    await pressButton('Next');
    selectOption();

    await reopenRunner(runner, 60);

    expect(screen.getByText('Question 2 of 2')).toBeOnTheScreen();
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

  test('save and exit leaves the attempt unsubmitted', async () => {
    const {getAttempt, getCurrentRoute} = await renderRunner('practice', createSections());

    await pressButton('Close');
    await pressButton('Save and exit');

    expect(getCurrentRoute().name).toBe('Previous');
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

describe('listening', () => {
  test('one player continues across the pages of a part', async () => {
    await renderRunner('practice', createSections({audio: TRACK}));
    const video = await screen.findByTestId('video');
    await pressButton('Play');

    await pressButton('Next');

    expect(video).toBeOnTheScreen();
    expect(video).toHaveProp('isPaused', false);
  });

  test('a mock offers no script or speed', async () => {
    await renderRunner('mock', createSections({audio: TRACK}));
    await screen.findByTestId('video');

    expect(screen.queryByText(/Script|1\.5×|Good morning/)).toBeNull();
  });

  test('a mock plays after the time to read the questions', async () => {
    await renderRunner('mock', createSections({audio: TRACK, previewSeconds: 3}));
    await advanceSeconds(2);
    expect(screen.getByTestId('video')).toHaveProp('isPaused', true);

    await advanceSeconds(1);

    expect(screen.getByTestId('video')).toHaveProp('isPaused', false);
  });

  test('a reopened mock does not replay a finished recording', async () => {
    const runner = await renderRunner('mock', createSections({audio: TRACK}));
    await finishPlayback();

    await reopenRunner(runner, 5);

    expect(screen.getByText('The recording has ended.')).toBeOnTheScreen();
  });

  test('a mock with free navigation plays the next part without a change of page', async () => {
    await renderRunner('mock', createTwoPartSections({audio: TRACK}));

    await finishPlayback();

    await waitFor(() => expect(screen.getByTestId('video')).toHaveProp('isPaused', false));
    expect(screen.getByText('Prompt 1')).toBeOnTheScreen();
  });

  describe('in a forward-only mock', () => {
    const sections = createSections(
      {audio: TRACK, questions: createQuestions(2, {respSec: 3})},
      {allowsBackNavigation: false},
    );

    test('the question appears when the recording ends', async () => {
      await renderRunner('mock', sections);
      await advanceSeconds(5);
      expect(screen.queryByText('Prompt 1')).toBeNull();

      await finishPlayback();

      expect(screen.getByText('Prompt 1')).toBeOnTheScreen();
    });

    test("the question's own timer opens the next page", async () => {
      await renderRunner('mock', sections);
      await finishPlayback();

      await advanceSeconds(3);

      expect(screen.getByText('Prompt 2')).toBeOnTheScreen();
    });

    test('a recording that fails to load can be skipped', async () => {
      await renderRunner('mock', sections);
      fireEvent(await screen.findByTestId('video'), 'error');

      await pressButton('Continue without it');

      expect(screen.getByText('Prompt 1')).toBeOnTheScreen();
    });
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

describe('a mock of 120 questions', () => {
  const sections = createSections({audio: TRACK, questions: createQuestions(120)});

  test('mounts only the current page and its neighbours', async () => {
    await renderRunner('mock', sections);

    fireEvent(screen.getByTestId('pager'), 'pageChange', 59);

    const prompts = screen.getAllByText(/^Prompt/, {includeHiddenElements: true});
    expect(prompts.map(prompt => prompt.props.children)).toEqual([
      'Prompt 59',
      'Prompt 60',
      'Prompt 61',
    ]);
  });

  describe('renders', () => {
    let renderPrompt;

    beforeEach(async () => {
      renderPrompt = jest.spyOn(questionPromptModule, 'QuestionPrompt');
      await renderRunner('mock', sections);
      await advanceSeconds(1);
      renderPrompt.mockClear();
    });
    afterEach(() => renderPrompt.mockRestore());

    test('no question on a timer tick', async () => {
      await advanceSeconds(11);

      expect(screen.getByRole('timer')).toHaveTextContent('9:48');
      expect(renderPrompt).not.toHaveBeenCalled();
    });

    test('no question on a playback update', async () => {
      await act(async () => fireEvent(screen.getByTestId('video'), 'progress', 30_000));

      expect(screen.getByText('0:30', {includeHiddenElements: true})).toBeOnTheScreen();
      expect(renderPrompt).not.toHaveBeenCalled();
    });

    test('only the answered question on an answer', () => {
      selectOption();

      expect(renderPrompt).toHaveBeenCalledTimes(1);
    });
  });
});
