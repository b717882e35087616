import {type ReactElement, useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {Platform} from 'react-native';
import Video, {type VideoRef} from 'react-native-video';

import {PLAYBACK_PROGRESS_INTERVAL_MS, type VideoViewProps} from '../VideoView';

/** iOS defaults to 100 ms, which can start a script line inside its first word. */
const SEEK_TOLERANCE_MS = 0;

/** iOS reports an interruption only as a stop, which a seek also causes for a moment. */
export const STOP_TIMEOUT_MS = 3000;

export function NativeVideoView({
  ref,
  uri,
  isPaused,
  rate = 1,
  style,
  onLoad,
  onProgress,
  onBufferingChange,
  onInterrupt,
  onEnd,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);
  const handlePlayingChange = useStopTimeout(isPaused, onInterrupt);

  useImperativeHandle(
    ref,
    () => ({seekTo: positionMs => videoRef.current?.seek(positionMs / 1000, SEEK_TOLERANCE_MS)}),
    [],
  );

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      rate={rate}
      style={style}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PLAYBACK_PROGRESS_INTERVAL_MS}
      onLoad={({duration}) => onLoad?.(duration * 1000)}
      onProgress={({currentTime}) => onProgress?.(currentTime * 1000)}
      onBuffer={({isBuffering}) => onBufferingChange?.(isBuffering)}
      onPlaybackStateChanged={({isPlaying}) => handlePlayingChange(isPlaying)}
      onAudioBecomingNoisy={() => onInterrupt?.()}
      onAudioFocusChanged={({hasAudioFocus}) => !hasAudioFocus && onInterrupt?.()}
      onEnd={() => onEnd?.()}
      onError={() => onError?.()}
    />
  );
}

/** Calls `onTimeout` if the iOS player stays stopped although `isPaused` is false. */
function useStopTimeout(isPaused: boolean, onTimeout?: () => void): (isPlaying: boolean) => void {
  const [isStopped, setIsStopped] = useState(false);

  useEffect(() => {
    if (!isStopped || isPaused) {
      return undefined;
    }
    const timeout = setTimeout(() => onTimeout?.(), STOP_TIMEOUT_MS);
    return () => {
      clearTimeout(timeout);
      setIsStopped(false);
    };
  }, [isPaused, isStopped, onTimeout]);

  // Android also reports a stop while it buffers.
  return isPlaying => setIsStopped(Platform.OS === 'ios' && !isPlaying && !isPaused);
}
