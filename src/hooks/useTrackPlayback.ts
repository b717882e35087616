import {findMediaLink, type MediaSource} from '../api/media';
import type {Schemas} from '../api/types';
import type {Playback} from '../audio/Playback';
import {useMediaUri} from './useMediaUri';
import {usePlayback} from './usePlayback';
import {useStoreValue} from './useStoreValue';

export interface TrackReference {
  track: Schemas['Track'] | null;
  media: readonly Schemas['MediaLink'][];
  source: MediaSource;
}

type TrackPlaybackOptions = TrackReference & {
  initialPositionMs?: number;
  autoPlay?: boolean;
  onEnd?: () => void;
};

export interface TrackPlayback {
  playback: Playback;
  /** Whether the track's URL or its file could not be loaded. */
  hasFailed: boolean;
  retry: () => void;
}

/** Resolves the file of a content track and returns its `Playback`. */
export function useTrackPlayback({
  track,
  media,
  source,
  ...options
}: TrackPlaybackOptions): TrackPlayback {
  const {uri, error, retry} = useMediaUri(findMediaLink(media, track?.mediaKey), source);
  const playback = usePlayback({uri, error, retry, durationMs: track?.durationMs, ...options});
  const hasPlaybackError = useStoreValue(playback, state => state.hasError);
  return {playback, hasFailed: error !== null || hasPlaybackError, retry};
}
