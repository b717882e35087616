import {useQuery} from '@tanstack/react-query';

import {selectAttempt} from '../store/attemptsSlice';
import {useAppSelector} from '../store/hooks';
import type {RootState} from '../store/rootReducer';
import {selectSyncEntry, type SyncEntry} from '../store/syncQueueSlice';
import {useApiClient} from './client';
import {getErrorCode} from './errors';
import type {Schemas} from './types';
import {useEvaluationUpdates} from './useEvaluationUpdates';

export const evaluationKeys = {
  detail: (responseId: string): string[] => ['evaluations', responseId],
};

/**
 * - `unsent`: the answer is still on the phone.
 * - `refused`: the server refused the upload.
 * - `scoring`: the server is evaluating, within the polling timeout. After it, `pending`.
 * - `finished`: the evaluation is done or has failed.
 */
export type EvaluationPhase =
  'loading' | 'unsent' | 'refused' | 'scoring' | 'pending' | 'finished' | 'error';

export interface EvaluationState {
  evaluation: Schemas['EvaluationView'] | undefined;
  phase: EvaluationPhase;
  /** Set in the phases `refused` and `error`. */
  errorCode: string | null;
  refetch: () => void;
}

interface ResponseReference {
  attemptId: string;
  responseId: string;
}

/** A recording has its own queue entry. An essay travels with its attempt. */
function selectResponseEntry(
  state: RootState,
  {attemptId, responseId}: ResponseReference,
): SyncEntry | undefined {
  const isRecording = selectAttempt(state, attemptId)?.recordings.some(({id}) => id === responseId);
  return isRecording
    ? selectSyncEntry(state, 'recording', responseId)
    : selectSyncEntry(state, 'attempt', attemptId);
}

export function useEvaluation(reference: ResponseReference): EvaluationState {
  const api = useApiClient();
  const syncEntry = useAppSelector(state => selectResponseEntry(state, reference));
  const query = useQuery({
    queryKey: evaluationKeys.detail(reference.responseId),
    queryFn: () => api.get('/evals/{response_id}', {path: {response_id: reference.responseId}}),
    enabled: syncEntry === undefined,
    staleTime: 0,
  });
  const evaluation = query.data;
  const hasTimedOut = useEvaluationUpdates(evaluation?.status === 'pending', query.refetch);

  const state = {evaluation, errorCode: null, refetch: () => void query.refetch()};
  if (evaluation?.status === 'pending') {
    return {...state, phase: hasTimedOut ? 'pending' : 'scoring'};
  }
  if (evaluation !== undefined) {
    return {...state, phase: 'finished'};
  }
  if (syncEntry !== undefined) {
    const errorCode = syncEntry.refusalCode;
    return {...state, phase: errorCode === null ? 'unsent' : 'refused', errorCode};
  }
  if (query.error !== null) {
    return {...state, phase: 'error', errorCode: getErrorCode(query.error)};
  }
  return {...state, phase: 'loading'};
}
