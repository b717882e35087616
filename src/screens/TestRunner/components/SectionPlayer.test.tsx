import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  createQuestions,
  createSections,
  createTwoPartSections,
  TRACK,
} from '../../../../test/factories/sections';
import {pressButton} from '../../../../test/formActions';
import {advanceSeconds, finishPlayback, renderRunner, reopenRunner} from '../../../../test/runner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
