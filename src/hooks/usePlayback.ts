import {useEffect, useState} from 'react';

import {Playback} from '../audio/Playback';
import {useAudioDevice} from './useAudioDevice';
import {useLatestCallback} from './useLatestCallback';
import type {MediaUri} from './useMediaUri';
import {useScreenBlur} from './useScreenBlur';

export type UsePlaybackOptions = Partial<Omit<MediaUri, 'uri'>> & {
  /** Absent while the address is being resolved. */
  uri: string | null | undefined;
  /** Shown until the player reports the duration. */
  durationMs?: number | null;
  initialPositionMs?: number;
  autoPlay?: boolean;
  onEnd?: () => void;
};

/**
 * Returns the `Playback` for `uri` without subscribing to it, so progress never re-renders the
 * caller. Render a `PlaybackView` for it, and read its state with `useStoreValue`.
 */
export function usePlayback({
  uri = null,
  error,
  retry,
  durationMs,
  initialPositionMs = 0,
  autoPlay = false,
  onEnd,
}: UsePlaybackOptions): Playback {
  const device = useAudioDevice();
  const handleEnd = useLatestCallback(() => onEnd?.());
  const handleRetry = useLatestCallback(() => retry?.());
  // The query holds only the signature, which changes whenever a link is fetched again.
  const trackId = uri?.split('?')[0];

  function createTrack() {
    const options = {
      uri,
      durationMs: durationMs ?? 0,
      positionMs: initialPositionMs,
      onEnd: handleEnd,
      onRetry: handleRetry,
    };
    return {id: trackId, playback: new Playback(device, options)};
  }

  const [track, setTrack] = useState(createTrack);
  if (trackId !== undefined && trackId !== track.id) {
    setTrack(createTrack());
  }
  const {playback} = track;
  const shouldStart = autoPlay && track.id !== undefined;

  useEffect(() => playback.setUri(uri), [playback, uri]);
  useEffect(() => {
    if (shouldStart) {
      playback.play();
    }
  }, [playback, shouldStart]);
  useEffect(() => {
    if (error) {
      playback.handleError();
    }
  }, [playback, error]);
  useScreenBlur(playback.pause);

  return playback;
}
