import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

const SPEECH_LEVEL_DB = -20;

export async function startRecording(buttonName = 'Start recording') {
  fireEvent.press(await screen.findByRole('button', {name: buttonName}));
  await screen.findByText('Recording');
}

/** Advances the running recording to `elapsedMs`. */
export async function emitInput({audioRecorder}, elapsedMs: number, levelDb = SPEECH_LEVEL_DB) {
  await act(async () => audioRecorder.emitProgress({elapsedMs, levelDb}));
}

export async function recordAnswer(services, durationMs: number) {
  await startRecording();
  await emitInput(services, durationMs);
  await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Finish answer'})));
}

/** Tracks AppState subscriptions. Call it before rendering. */
export function mockAppState() {
  const listeners = new Set<(state: string) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  const setAppState = state => act(async () => [...listeners].forEach(listener => listener(state)));
  return {listeners, setAppState};
}
