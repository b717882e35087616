import {
  type MutationState,
  skipToken,
  useIsMutating,
  useMutation,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {type ApiClient, useApiClient} from './client';
import {isNetworkError} from './errors';
import type {Schemas} from './types';

type AlignmentRequest = Schemas['AlignmentRequest'];
type Alignment = Schemas['AlignmentView'];
type AlignmentState = MutationState<Alignment, Error, AlignmentRequest>;

export const DRAFT_MEDIA_SOURCE = {isDraft: true} as const;

const ALIGNMENT_KEY = ['editor', 'alignment'];
const POLL_INTERVAL_MS = 1000;
/** A long recording takes minutes, so a short loss of connection must not discard its job. */
const MAX_POLL_FAILURE_COUNT = 60;

export function useDraftMediaLink(key: string | null): UseQueryResult<Schemas['MediaLink']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['editor', 'mediaLink', key],
    queryFn: key === null ? skipToken : () => api.get('/editor/media-link', {query: {key}}),
    meta: {isPersisted: false},
  });
}

async function runAlignment(api: ApiClient, request: AlignmentRequest): Promise<Alignment> {
  let job = await api.post('/editor/alignments', {body: request});
  let failureCount = 0;
  while (job.status === 'pending') {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    try {
      job = await api.get('/editor/alignments/{job_id}', {path: {job_id: job.id}});
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (!isNetworkError(error) || failureCount > MAX_POLL_FAILURE_COUNT) {
        throw error;
      }
    }
  }
  return job;
}

/** Returns a function that starts a job. `onDone` runs even after the screen has closed. */
export function useStartAlignment(
  onDone: (request: AlignmentRequest, timedLines: Schemas['TrackLine'][]) => void,
): (request: AlignmentRequest) => void {
  const api = useApiClient();
  return useMutation({
    mutationKey: ALIGNMENT_KEY,
    mutationFn: (request: AlignmentRequest) => runAlignment(api, request),
    onSuccess: (job, request) => job.status === 'done' && onDone(request, job.lines),
  }).mutate;
}

/** The state of the newest job for `mediaKey`, whichever screen started it. */
export function useLatestAlignment(mediaKey: string | null): AlignmentState | undefined {
  return useMutationState<AlignmentState>({filters: {mutationKey: ALIGNMENT_KEY}})
    .filter(state => state.variables?.mediaKey === mediaKey)
    .at(-1);
}

export function useIsAligning(): boolean {
  return useIsMutating({mutationKey: ALIGNMENT_KEY}) > 0;
}
