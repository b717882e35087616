import {type ReactElement, useImperativeHandle, useMemo, useRef} from 'react';
import Video, {type VideoRef} from 'react-native-video';

import {PLAYBACK_PROGRESS_INTERVAL_MS, type VideoViewProps} from '../VideoView';

/** iOS defaults to 100 ms, which can start a script line inside its first word. */
const SEEK_TOLERANCE_MS = 0;

export function NativeVideoView({
  ref,
  uri,
  isPaused,
  rate = 1,
  style,
  onLoad,
  onProgress,
  onBufferingChange,
  onEnd,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);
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
      onEnd={() => onEnd?.()}
      onError={() => onError?.()}
    />
  );
}
