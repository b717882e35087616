// For a longer run: SCHEDULE_COUNT=1000 npx jest SyncProcessor.property
import fc from 'fast-check';

import {recordAnswer, startTestAttempt, typeAnswer} from '../../test/attemptActions';
import {FakeAttemptServer} from '../../test/FakeAttemptServer';
import {FaultyNetwork, REQUEST_OUTCOMES} from '../../test/FaultyNetwork';
import {createSessionTokens, createTestRuntime, restartRuntime, USER_ID} from '../../test/runtime';
import {selectAttempt, submitAttempt} from '../store/attemptsSlice';
import {endSession, startSession} from '../store/sessionThunks';
import {selectSyncEntries} from '../store/syncQueueSlice';
import {SyncProcessor} from './SyncProcessor';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 50);
const SEED = 1;
const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Each method is one step of a schedule. `expectedAttempts` records what the learner entered. */
class Simulation {
  server = new FakeAttemptServer();
  network = new FaultyNetwork(request => this.server.handleRequest(request));
  expectedAttempts = new Map();
  attemptIds = [];

  startApp(runtime) {
    const sendRequest = request => this.network.sendRequest(request);
    runtime.api.setResponse('put', '/attempts/{attempt_id}', sendRequest);
    runtime.api.setResponse('post', '/responses/{response_id}/audio', sendRequest);
    this.runtime = runtime;
    this.processor = new SyncProcessor(runtime, USER_ID);
    this.processor.startProcessing();
  }

  /** Starts a new attempt if the app has none at `attemptIndex` or has deleted it. */
  openAttempt(attemptIndex) {
    const {store} = this.runtime;
    if (selectAttempt(store.getState(), this.attemptIds[attemptIndex]) === undefined) {
      const id = startTestAttempt(store);
      this.attemptIds[attemptIndex] = id;
      this.expectedAttempts.set(id, {id, isSubmitted: false, values: new Map()});
    }
    return this.expectedAttempts.get(this.attemptIds[attemptIndex]);
  }

  typeAnswer(attemptIndex, questionId, text) {
    const attempt = this.openAttempt(attemptIndex);
    typeAnswer(this.runtime.store, attempt.id, text, questionId);
    if (!attempt.isSubmitted) {
      attempt.values.set(questionId, `${questionId}=${text}`);
    }
  }

  recordAnswer(attemptIndex, questionId) {
    const attempt = this.openAttempt(attemptIndex);
    const {path} = recordAnswer(this.runtime, attempt.id, {questionId});
    attempt.values.set(path, `${questionId}=file:///${path}`);
  }

  submitAttempt(attemptIndex) {
    const attempt = this.openAttempt(attemptIndex);
    this.runtime.store.dispatch(submitAttempt({attemptId: attempt.id}));
    attempt.isSubmitted = true;
  }

  settleRequest(index, outcome) {
    const requestCount = this.network.pendingRequests.length;
    if (requestCount > 0) {
      this.network.settleRequest(index % requestCount, outcome);
    }
  }

  setOnline(isOnline) {
    this.runtime.services.networkMonitor.setOnline(isOnline);
  }

  advanceTime(durationMs) {
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  shiftDeviceClock(dayCount) {
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  }

  async restartApp() {
    this.processor.stopProcessing();
    this.network.disconnectClient();
    this.startApp(await restartRuntime(this.runtime));
  }

  async restartSession() {
    await this.runtime.store.dispatch(endSession());
    await this.runtime.store.dispatch(startSession(createSessionTokens()));
    this.startApp(this.runtime);
  }

  getQueue() {
    return selectSyncEntries(this.runtime.store.getState());
  }

  /** Delivers the newest request first, so that delayed and duplicated ones arrive last. */
  async drainQueue() {
    const maxRequestCount = 500;
    this.setOnline(true);
    for (let count = 0; count < maxRequestCount; count += 1) {
      await this.advanceTime(10 * MINUTE_MS);
      if (this.network.pendingRequests.length === 0) {
        return;
      }
      this.network.settleRequest(-1, 'delivered');
    }
  }
}

const attemptIndex = fc.nat(1);
const questionId = fc.constantFrom('q1', 'q2', 'q3');

function defineStep(weight, method, ...parameters) {
  return {weight, arbitrary: fc.tuple(fc.constant(method), ...parameters)};
}

const step = fc.oneof(
  defineStep(6, 'typeAnswer', attemptIndex, questionId, fc.string()),
  defineStep(3, 'recordAnswer', attemptIndex, questionId),
  defineStep(1, 'submitAttempt', attemptIndex),
  defineStep(10, 'settleRequest', fc.nat(), fc.constantFrom(...REQUEST_OUTCOMES)),
  defineStep(6, 'advanceTime', fc.nat(MINUTE_MS)),
  defineStep(2, 'setOnline', fc.boolean()),
  defineStep(2, 'restartApp'),
  defineStep(1, 'restartSession'),
  defineStep(1, 'shiftDeviceClock', fc.integer({min: -400, max: 400})),
);

async function checkSchedule(schedule) {
  const simulation = new Simulation();
  simulation.startApp(await createTestRuntime());
  for (const [method, ...parameters] of schedule) {
    await simulation[method](...parameters);
    await simulation.advanceTime(0);
  }
  await simulation.drainQueue();
  simulation.processor.stopProcessing();

  expect(simulation.getQueue()).toEqual([]);
  for (const {id, isSubmitted, values} of simulation.expectedAttempts.values()) {
    expect(simulation.server.describeAttempt(id)).toEqual({
      isSubmitted,
      values: [...values.values()].sort(),
    });
  }
}

test(
  'every answer is stored exactly once, whatever the faults',
  async () => {
    jest.useFakeTimers();
    const schedules = fc.array(step, {maxLength: 80, size: 'max'});

    await fc.assert(fc.asyncProperty(schedules, checkSchedule), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
    });
  },
  10 * MINUTE_MS,
);
