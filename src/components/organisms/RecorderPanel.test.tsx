import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/formActions';
import {emitInput, mockAppState, recordAnswer, startRecording} from '../../../test/recording';
import {renderWithProviders} from '../../../test/render';
import {PROGRESS_TIMEOUT_MS} from '../../audio/Recorder';
import {useRecording} from '../../hooks/useRecording';
import {SILENCE_LEVEL_DB} from '../../services/AudioRecorder';
import {PlayButton} from '../molecules/PlayButton';
import {RecorderButton} from '../molecules/RecorderButton';
import {RecorderPanel} from './RecorderPanel';

function SpeakingTask({onRender, ...options}) {
  const recorder = useRecording({maxSeconds: 45, ...options});
  onRender?.();
  return (
    <>
      <PlayButton uri="file:///question.m4a" label="Play question" />
      <RecorderPanel recorder={recorder} />
      <RecorderButton recorder={recorder} />
    </>
  );
}

async function renderTask(options = {}) {
  const appState = mockAppState();
  const onRecorded = jest.fn();
  const view = await renderWithProviders(<SpeakingTask onRecorded={onRecorded} {...options} />);
  return {...view, appState, onRecorded};
}

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

function expectRecording(onRecorded, durationMs, isInterrupted) {
  expect(onRecorded.mock.calls).toEqual([
    [{path: expect.any(String), durationMs}, {isInterrupted}],
  ]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a recording of exactly 3 s is delivered', async () => {
  const {services, onRecorded} = await renderTask();

  await recordAnswer(services, 3000);

  expectRecording(onRecorded, 3000, false);
});

describe('a recording under 3 s', () => {
  test('shows "Too short"', async () => {
    const {services} = await renderTask();

    await recordAnswer(services, 2999);

    expect(screen.getByText('Too short')).toBeOnTheScreen();
  });

  test('is deleted', async () => {
    const {services} = await renderTask();
    const deleteFile = jest.spyOn(services.fileStore, 'deleteFile');

    await recordAnswer(services, 2999);

    expect(deleteFile).toHaveBeenCalledTimes(1);
  });

  test('is not delivered', async () => {
    const {services, onRecorded} = await renderTask();

    await recordAnswer(services, 2999);

    expect(onRecorded).not.toHaveBeenCalled();
  });
});

test('recording stops at the maximum length', async () => {
  const {services, onRecorded} = await renderTask();
  await startRecording();

  await emitInput(services, 45_000);

  expectRecording(onRecorded, 45_000, false);
});

test('recording starts when the preparation time ends', async () => {
  const {services} = await renderTask({prepSeconds: 15});
  await pressButton('Start preparation');

  await advanceTime(14_000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:01Prepare');
  await advanceTime(1000);

  expect(services.audioRecorder.isRecording).toBe(true);
});

test('a whole-window task cannot be stopped early', async () => {
  await renderTask({isWholeWindow: true});

  await startRecording();

  expect(screen.getByRole('button', {name: 'Speak now'})).toBeDisabled();
});

test('a denied permission offers the system settings', async () => {
  const {services} = await renderTask();
  services.microphonePermission.status = 'blocked';

  await pressButton('Start recording');
  await pressButton('Open settings');

  expect(services.microphonePermission.openSettings).toHaveBeenCalled();
});

test('silent input shows a warning', async () => {
  const {services} = await renderTask();
  await startRecording();

  await emitInput(services, 3000, SILENCE_LEVEL_DB);

  expect(screen.getByText(/We can’t hear you/)).toBeOnTheScreen();
});

test('sound removes the silence warning', async () => {
  const {services} = await renderTask();
  await startRecording();
  await emitInput(services, 3000, SILENCE_LEVEL_DB);

  await emitInput(services, 3100);

  expect(screen.queryByText(/We can’t hear you/)).toBeNull();
});

test('silence after the sentence of a whole-window task shows no warning', async () => {
  const {services} = await renderTask({isWholeWindow: true});
  await startRecording();

  await emitInput(services, 2000);
  await emitInput(services, 7000, SILENCE_LEVEL_DB);

  expect(screen.queryByText(/We can’t hear you/)).toBeNull();
});

test.each([
  ['a phone call', ({appState}) => appState.setAppState('inactive')],
  ['backgrounding', ({appState}) => appState.setAppState('background')],
  ['unmounting', ({unmount}) => act(async () => unmount())],
  ['a stalled recorder', () => advanceTime(PROGRESS_TIMEOUT_MS)],
])('%s keeps what was recorded', async (_, interruptRecording) => {
  const task = await renderTask();
  await startRecording();
  await emitInput(task.services, 12_000);

  await interruptRecording(task);

  expectRecording(task.onRecorded, 12_000, true);
});

test('a recorder that failed to start can be started again', async () => {
  const {services, onRecorded} = await renderTask();
  jest.spyOn(services.audioRecorder, 'startRecording').mockRejectedValueOnce(new Error('busy'));

  await pressButton('Start recording');
  expect(screen.getByText('Couldn’t record')).toBeOnTheScreen();
  await recordAnswer(services, 5000);

  expectRecording(onRecorded, 5000, false);
});

test('unmounting during the permission prompt leaves the microphone off', async () => {
  const {services, unmount} = await renderTask();

  fireEvent.press(screen.getByRole('button', {name: 'Start recording'}));
  unmount();
  await advanceTime(0);

  expect(services.audioRecorder.isRecording).toBe(false);
});

test('every player is unmounted before the recorder starts', async () => {
  const {services} = await renderTask();
  const playerCounts = [];
  jest.spyOn(services.audioRecorder, 'startRecording').mockImplementation(async () => {
    playerCounts.push(screen.queryAllByTestId('video').length);
  });
  await pressButton('Play question');
  playerCounts.push(screen.queryAllByTestId('video').length);

  await startRecording();

  expect(playerCounts).toEqual([1, 0]);
});

describe('twenty cycles of recording and playback', () => {
  async function runCycles(services) {
    for (let cycle = 0; cycle < 20; cycle += 1) {
      await recordAnswer(services, 4000);
      await pressButton('Play question');
    }
  }

  test('deliver every recording', async () => {
    const {services, onRecorded} = await renderTask();

    await runCycles(services);

    expect(onRecorded).toHaveBeenCalledTimes(20);
  });

  test('leave playback working', async () => {
    const {services} = await renderTask();

    await runCycles(services);

    expect(screen.getByTestId('video')).toHaveProp('isPaused', false);
  });

  test('leak no listener', async () => {
    const {services, appState} = await renderTask();
    await pressButton('Play question');
    const initialListenerCount = appState.listeners.size;

    await runCycles(services);

    expect(appState.listeners.size).toBe(initialListenerCount);
  });
});

test('the screen stays awake only while recording', async () => {
  const {services} = await renderTask();
  const releaseLock = jest.fn();
  services.screenWakeLock.acquireLock.mockReturnValue(releaseLock);

  await recordAnswer(services, 4000);

  expect(releaseLock).toHaveBeenCalledTimes(1);
});

test('recording does not re-render the owner of the recorder', async () => {
  const onRender = jest.fn();
  const {services} = await renderTask({onRender});

  await recordAnswer(services, 4000);

  expect(onRender).toHaveBeenCalledTimes(1);
});
