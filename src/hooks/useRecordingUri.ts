import type {Schemas} from '../api/types';
import {selectAttempt} from '../store/attemptsSlice';
import {useAppSelector} from '../store/hooks';
import {useFileUri} from './useFileUri';
import {useMediaUri, type MediaUri} from './useMediaUri';

/** Resolves a response's audio to the phone's own file, or else to the server's `link`. */
export function useRecordingUri(
  {attemptId, responseId}: {attemptId: string; responseId: string},
  link: Schemas['MediaLink'] | null | undefined,
): MediaUri {
  const path = useAppSelector(
    state =>
      selectAttempt(state, attemptId)?.recordings.find(({id}) => id === responseId)?.recording
        ?.path,
  );
  const localUri = useFileUri(path);
  const remoteMedia = useMediaUri(link ?? undefined, {responseId});
  return localUri ? {...remoteMedia, uri: localUri, error: null} : remoteMedia;
}
