import {saveAnswer, saveRecording, startAttempt} from '../src/store/attemptsSlice';
import {createSession} from '../src/store/runnerSession';
import {addRunnerSession} from '../src/store/runnerSlice';
import {selectUserId} from '../src/store/sessionSlice';
import {getRecordingsDirectory} from '../src/store/storageRows';
import {createId} from '../src/utils/createId';
import {createItem} from './factories/content';

export const QUESTION_ID = 'question-1';

/** Returns the id of a new practice attempt. */
export function startTestAttempt(store, item = createItem()): string {
  return store.dispatch(startAttempt({item, mode: 'practice'})).payload.attemptId;
}

/** Returns the id of a new attempt that the runner has opened. */
export function startTimedAttempt(store, mode, item = createItem()): string {
  const {attemptId} = store.dispatch(startAttempt({item, mode})).payload;
  const session = createSession(mode, item.sections, Date.now());
  store.dispatch(addRunnerSession({attemptId, session}));
  return attemptId;
}

export function typeAnswer(store, attemptId: string, text: string, questionId = QUESTION_ID) {
  store.dispatch(saveAnswer({attemptId, questionId, answer: {text}}));
}

/** Creates an audio file and saves it as a response. */
export function recordAnswer({store, services}, attemptId: string, overrides = {}) {
  const path = `${getRecordingsDirectory(selectUserId(store.getState()))}/${createId()}.m4a`;
  services.fileStore.files.set(path, 'audio');
  const recording = {path, durationMs: 20_000};
  const action = saveRecording({attemptId, questionId: QUESTION_ID, recording, ...overrides});
  return {path, responseId: store.dispatch(action).payload.responseId};
}
