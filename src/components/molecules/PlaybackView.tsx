import {useEffect, type ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import type {Playback} from '../../audio/Playback';
import {useAudioDevice} from '../../hooks/useAudioDevice';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useStoreValue} from '../../hooks/useStoreValue';
import {useServices} from '../../services/ServicesContext';

type PlaybackViewProps = {
  playback: Playback;
  /** Defers loading until the first `play`, for lists of short recordings. */
  isLazy?: boolean;
  /** The size of a video. Audio needs none. */
  style?: StyleProp<ViewStyle>;
};

/** The only component that mounts a `VideoView`. It unmounts it during every recording. */
export function PlaybackView({
  playback,
  isLazy = false,
  style,
}: PlaybackViewProps): ReactElement | null {
  const isRecording = useStoreValue(useAudioDevice(), state => state.isRecording);
  const uri = useStoreValue(playback, state => state.uri);
  // A failed player is unmounted so that the next `play` loads the file again.
  const isNeeded = useStoreValue(
    playback,
    state => !state.hasError && (state.hasStarted || !isLazy),
  );
  if (uri === null || isRecording || !isNeeded) {
    return null;
  }
  return <Player playback={playback} uri={uri} style={style} />;
}

function Player({playback, uri, style}: PlaybackViewProps & {uri: string}) {
  const {VideoView, screenWakeLock} = useServices();
  const device = useAudioDevice();
  const rate = useStoreValue(playback, state => state.rate);
  // A player can seek only after loading, so one that resumes mid-track stays paused until then.
  const shouldPlay = useStoreValue(
    playback,
    state => state.isPlaying && (state.isLoaded || state.positionMs === 0),
  );
  // iOS pauses the player of an inactive app, and only a change of `isPaused` resumes it.
  const isPaused = !useIsAppActive() || !shouldPlay;

  useEffect(() => device.registerPlayer(), [device]);
  useEffect(() => playback.handleUnload, [playback]);
  // Audio alone does not prevent the automatic screen lock, which would pause it.
  useEffect(
    () => (isPaused ? undefined : screenWakeLock.acquireLock()),
    [isPaused, screenWakeLock],
  );

  return (
    <VideoView
      ref={playback.attachPlayer}
      uri={uri}
      isPaused={isPaused}
      rate={rate}
      style={style ?? styles.audio}
      onLoad={playback.handleLoad}
      onProgress={playback.handleProgress}
      onBufferingChange={playback.handleBufferingChange}
      onInterrupt={playback.pause}
      onEnd={playback.handleEnd}
      onError={playback.handleError}
    />
  );
}

const styles = StyleSheet.create({
  // Out of the layout flow, so that the parent's `gap` does not apply to it.
  audio: {position: 'absolute', width: 0, height: 0},
});
