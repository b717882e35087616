import {queryOptions, useQueries, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {selectAttempt} from '../store/attemptsSlice';
import {useAppSelector} from '../store/hooks';
import type {LocalResponse} from '../store/localAttempt';
import type {RootState} from '../store/rootReducer';
import {selectGroupEntries, selectSyncEntry, type SyncEntry} from '../store/syncQueueSlice';
import {useApiClient, type ApiClient} from './client';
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

function createQueryOptions(api: ApiClient, responseId: string, syncEntry: SyncEntry | undefined) {
  return queryOptions({
    queryKey: evaluationKeys.detail(responseId),
    queryFn: () => api.get('/evals/{response_id}', {path: {response_id: responseId}}),
    enabled: syncEntry === undefined,
    staleTime: 0,
  });
}

export function useEvaluation(reference: ResponseReference): EvaluationState {
  const api = useApiClient();
  const syncEntry = useAppSelector(state => selectResponseEntry(state, reference));
  const query = useQuery(createQueryOptions(api, reference.responseId, syncEntry));
  const hasTimedOut = useEvaluationUpdates(query.data?.status === 'pending', query.refetch);
  return describeEvaluation(query, syncEntry, hasTimedOut);
}

/** Like `useEvaluation` for several recordings of one attempt, which share one polling timer. */
export function useEvaluations(
  attemptId: string,
  responses: LocalResponse[],
): (EvaluationState & {response: LocalResponse})[] {
  const api = useApiClient();
  const syncEntries = useAppSelector(state => selectGroupEntries(state, attemptId));
  const findEntry = (responseId: string) =>
    syncEntries.find(entry => entry.resourceId === responseId);
  const queries = useQueries({
    queries: responses.map(({id}) => createQueryOptions(api, id, findEntry(id))),
  });
  const pendingQueries = queries.filter(query => query.data?.status === 'pending');
  const hasTimedOut = useEvaluationUpdates(pendingQueries.length > 0, options =>
    Promise.all(pendingQueries.map(query => query.refetch(options))),
  );
  return queries.flatMap((query, index) => {
    const response = responses[index];
    return response
      ? {response, ...describeEvaluation(query, findEntry(response.id), hasTimedOut)}
      : [];
  });
}

function describeEvaluation(
  query: UseQueryResult<Schemas['EvaluationView']>,
  syncEntry: SyncEntry | undefined,
  hasTimedOut: boolean,
): EvaluationState {
  const evaluation = query.data;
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
