import {act, fireEvent, screen} from '@testing-library/react-native';

import {TestRunnerScreen} from '../src/screens/TestRunner/TestRunnerScreen';
import {startAttempt} from '../src/store/attemptsSlice';
import {flushState} from '../src/store/createStore';
import {createItem, createMediaLink} from './factories/content';
import {createGloss} from './factories/questions';
import {FakeApiClient} from './FakeApiClient';
import {pressButton} from './formActions';
import {renderScreen} from './render';

/** Renders the runner without a reachable server, which it must not need. */
async function renderStoredAttempt(options) {
  const api = new FakeApiClient();
  api.setError('put', '/attempts/{attempt_id}', 'network_error');
  const getStoredAttempt = store => Object.values(store.getState().attempts)[0];
  const params = store => ({attemptId: getStoredAttempt(store).id});
  const view = await renderScreen(TestRunnerScreen, {api, params, ...options});
  return {...view, getAttempt: () => getStoredAttempt(view.store)};
}

/** Starts an attempt on a test of `sections` and opens its first question. */
export async function renderRunner(mode, sections, options = {}) {
  const item = createItem({sections, media: [createMediaLink()], lexicon: [createGloss()]});
  const prepareStore = store => store.dispatch(startAttempt({item, mode}));
  const view = await renderStoredAttempt({prepareStore, ...options});
  await pressButton('Start section');
  return view;
}

/** Closes the app for `durationSeconds`, then opens the attempt again from storage. */
export async function reopenRunner({unmount, store, services}, durationSeconds: number) {
  unmount();
  await store.dispatch(flushState());
  jest.setSystemTime(Date.now() + durationSeconds * 1000);
  return renderStoredAttempt({services});
}

export async function advanceSeconds(durationSeconds: number) {
  for (let second = 0; second < durationSeconds; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

export async function finishPlayback() {
  const video = await screen.findByTestId('video');
  await act(async () => fireEvent(video, 'end'));
}
