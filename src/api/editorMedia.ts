import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useApiClient} from './client';
import type {Schemas} from './types';

type AlignmentRequest = Schemas['AlignmentRequest'];
type Alignment = Schemas['AlignmentView'];

export const DRAFT_MEDIA_SOURCE = {isDraft: true} as const;

const POLL_INTERVAL_MS = 1000;

export function useDraftMediaLink(key: string | null): UseQueryResult<Schemas['MediaLink']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['editor', 'mediaLink', key],
    queryFn: key === null ? skipToken : () => api.get('/editor/media-link', {query: {key}}),
    meta: {isPersisted: false},
  });
}

/** Polls until the server ends the job. `onDone` runs even after the screen has closed. */
export function useAlignment(
  onDone: (request: AlignmentRequest, timedLines: Schemas['TrackLine'][]) => void,
): UseMutationResult<Alignment, Error, AlignmentRequest> {
  const api = useApiClient();
  return useMutation({
    mutationFn: async request => {
      let job = await api.post('/editor/alignments', {body: request});
      while (job.status === 'pending') {
        await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
        job = await api.get('/editor/alignments/{job_id}', {path: {job_id: job.id}});
      }
      if (job.status === 'done') {
        onDone(request, job.lines);
      }
      return job;
    },
  });
}
