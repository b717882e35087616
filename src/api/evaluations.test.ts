import {act} from '@testing-library/react-native';

import {recordAnswer, startTestAttempt} from '../../test/attemptActions';
import {acceptAttemptUploads} from '../../test/factories/attempts';
import {FakeApiClient} from '../../test/FakeApiClient';
import {createFakeServices} from '../../test/fakeServices';
import {renderHookWithProviders} from '../../test/render';
import {useEvaluation} from './evaluations';

const ROUTE = '/evals/{response_id}';

let api;
let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  api = new FakeApiClient();
  acceptAttemptUploads(api);
  api.setResponse('get', ROUTE, {status: 'pending'});
});

async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // The render that ends the first `act` can start a request.
  await act(() => jest.advanceTimersByTimeAsync(10));
}

async function renderEvaluation() {
  let reference;
  const prepareStore = store => {
    const attemptId = startTestAttempt(store);
    reference = {attemptId, responseId: recordAnswer({store, services}, attemptId).responseId};
  };
  const {result} = await renderHookWithProviders(() => useEvaluation(reference), {
    api,
    services,
    prepareStore,
  });
  await advanceTime();
  return result;
}

test('a socket event finishes the wait before the first poll', async () => {
  const result = await renderEvaluation();
  expect(result.current.phase).toBe('scoring');

  api.setResponse('get', ROUTE, {status: 'done'});
  api.emitEvaluation('response-1');
  await advanceTime();

  expect(result.current.phase).toBe('finished');
});

test('polling finishes the wait without a socket event', async () => {
  const result = await renderEvaluation();

  api.setResponse('get', ROUTE, {status: 'failed'});
  await advanceTime(2000);

  expect(result.current.phase).toBe('finished');
});

test('shows pending after 30 seconds', async () => {
  const result = await renderEvaluation();

  await advanceTime(30_000);

  expect(result.current.phase).toBe('pending');
});

test('a finished evaluation is not polled', async () => {
  api.setResponse('get', ROUTE, {status: 'done'});
  await renderEvaluation();

  await advanceTime(60_000);

  expect(api.getRequests('get', ROUTE)).toHaveLength(1);
});

test('an answer recorded offline gets its feedback after reconnection', async () => {
  services.networkMonitor.setOnline(false);
  api.setResponse('get', ROUTE, {status: 'done'});
  const result = await renderEvaluation();
  expect(result.current.phase).toBe('unsent');

  services.networkMonitor.setOnline(true);
  await advanceTime();

  expect(result.current.phase).toBe('finished');
});

test('reports why the server refused the recording', async () => {
  api.setError('post', '/responses/{response_id}/audio', {
    status: 422,
    code: 'recording_unreadable',
  });

  const result = await renderEvaluation();

  expect(result.current).toMatchObject({phase: 'refused', errorCode: 'recording_unreadable'});
});
