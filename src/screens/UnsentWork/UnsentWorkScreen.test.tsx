import {act, fireEvent, screen} from '@testing-library/react-native';

import {recordAnswer, startTestAttempt} from '../../../test/attemptActions';
import {acceptAttemptUploads} from '../../../test/factories/attempts';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {createFakeServices} from '../../../test/fakeServices';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {UnsentWorkScreen} from './UnsentWorkScreen';

const AUDIO_ROUTE = '/responses/{response_id}/audio';
const REFUSAL = {status: 422, code: 'recording_unreadable'};

let api;
let services;

beforeEach(() => {
  api = new FakeApiClient();
  services = createFakeServices();
  acceptAttemptUploads(api);
});

function renderWithRecording() {
  const prepareStore = store => recordAnswer({store, services}, startTestAttempt(store));
  return renderScreen(UnsentWorkScreen, {api, services, prepareStore});
}

test('offline, lists what is waiting', async () => {
  services.networkMonitor.setOnline(false);

  await renderWithRecording();

  expect(screen.getByText('How bees communicate')).toBeOnTheScreen();
  expect(screen.getByText('Answers · 1 recording')).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('empties after reconnection without any action', async () => {
  services.networkMonitor.setOnline(false);
  await renderWithRecording();

  act(() => services.networkMonitor.setOnline(true));

  expect(await screen.findByText('Nothing left to send')).toBeOnTheScreen();
});

describe.each([
  [500, /We’ll keep trying/],
  [REFUSAL, /recording is damaged/],
])('the failure %j', (failure, expectedText) => {
  beforeEach(() => api.setError('post', AUDIO_ROUTE, failure));

  test('is explained', async () => {
    await renderWithRecording();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is retried on request', async () => {
    await renderWithRecording();
    await screen.findByText(expectedText);
    acceptAttemptUploads(api);

    fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

    expect(await screen.findByText('Nothing left to send')).toBeOnTheScreen();
  });
});

test('discards refused work after confirmation', async () => {
  api.setError('post', AUDIO_ROUTE, REFUSAL);
  await renderWithRecording();

  await pressButton('Discard');
  await pressButton('Discard work');

  expect(await screen.findByText('Nothing left to send')).toBeOnTheScreen();
});

test('work that was refused for lack of a plan leads to Plans', async () => {
  api.setError('post', AUDIO_ROUTE, {status: 403, code: 'plan_required'});
  const {getCurrentRoute} = await renderWithRecording();

  await pressButton('See plans');

  expect(getCurrentRoute().name).toBe('Plans');
});
