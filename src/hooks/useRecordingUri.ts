import {skipToken, useQuery} from '@tanstack/react-query';

import type {Schemas} from '../api/types';
import {useServices} from '../services/ServicesContext';
import {selectAttempt} from '../store/attemptsSlice';
import {useAppSelector} from '../store/hooks';
import {useMediaUri, type MediaUri} from './useMediaUri';

/** Resolves a response's audio to the phone's own file, or else to the server's `link`. */
export function useRecordingUri(
  {attemptId, responseId}: {attemptId: string; responseId: string},
  link: Schemas['MediaLink'] | null | undefined,
): MediaUri {
  const {fileStore} = useServices();
  const path = useAppSelector(
    state =>
      selectAttempt(state, attemptId)?.recordings.find(({id}) => id === responseId)?.recording
        ?.path,
  );
  const remoteMedia = useMediaUri(link ?? undefined, {responseId});
  const {data: localUri} = useQuery({
    queryKey: ['recordingUri', path],
    queryFn:
      path === undefined
        ? skipToken
        : async () => ((await fileStore.hasFile(path)) ? fileStore.getUri(path) : null),
    meta: {isPersisted: false},
    staleTime: 'static',
    gcTime: 0,
  });
  return localUri ? {...remoteMedia, uri: localUri, error: null} : remoteMedia;
}
