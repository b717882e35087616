import {invalidateAttempts} from '../api/attempts';
import {DeviceError} from '../api/errors';
import {mergeAttempt, selectAttempt} from '../store/attemptsSlice';
import {flushState} from '../store/createStore';
import {createAttemptUpload, isSubmissionUnsent} from '../store/localAttempt';
import {enqueueEntry} from '../store/syncQueueSlice';
import type {Sender} from './SyncContext';

export const sendAttempt: Sender = async (entry, {api, queryClient, store}, signal) => {
  const attempt = selectAttempt(store.getState(), entry.resourceId);
  if (attempt === undefined) {
    return;
  }
  // If the server had a version that the disk lacks, a restart would reuse that version number.
  await store.dispatch(flushState());
  const body = createAttemptUpload(attempt, new Date());
  const path = {attempt_id: attempt.id};
  const summary = await api.put('/attempts/{attempt_id}', {path, body, signal});
  if (signal.aborted) {
    return;
  }
  store.dispatch(mergeAttempt({...summary, responses: body.responses}));
  if (
    isSubmissionUnsent(attempt) &&
    attempt.recordings.some(response => response.isAfterSubmission)
  ) {
    store.dispatch(enqueueEntry(entry));
  }
  if (summary.submittedAt !== null) {
    void invalidateAttempts(queryClient);
  }
};

export const sendRecording: Sender = async (entry, {api, services, store}, signal) => {
  const {fileStore} = services;
  const responseId = entry.resourceId;
  const attempt = selectAttempt(store.getState(), entry.groupId);
  const path = attempt?.recordings.find(({id}) => id === responseId)?.recording?.path;
  // React Native reports a missing file as a network error, which would be retried for ever.
  if (path === undefined || !(await fileStore.hasFile(path))) {
    throw new DeviceError('recording_missing', `No audio file for responseId=${responseId}`);
  }
  await api.upload('/responses/{response_id}/audio', {
    path: {response_id: responseId},
    parts: {audio: await fileStore.createUploadPart(path)},
    signal,
  });
};
