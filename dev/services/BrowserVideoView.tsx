import {type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

import {PLAYBACK_PROGRESS_INTERVAL_MS, type VideoViewProps} from '../../src/services/VideoView';

const VIDEO_STYLE = {position: 'absolute', width: '100%', height: '100%'} as const;

export function BrowserVideoView({
  ref,
  uri,
  isPaused,
  rate = 1,
  style,
  ...callbacks
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportProgress = useEffectEvent((positionMs: number) => callbacks.onProgress?.(positionMs));

  useImperativeHandle(
    ref,
    () => ({seekTo: positionMs => seekVideo(videoRef.current, positionMs)}),
    [],
  );

  useEffect(() => {
    const video = videoRef.current;
    if (video !== null) {
      video.defaultPlaybackRate = rate;
      video.playbackRate = rate;
    }
  }, [rate]);

  useEffect(() => {
    const video = videoRef.current;
    if (video === null || isPaused) {
      return;
    }
    // `play` rejects when a pause interrupts it. A load failure also fires the `error` event.
    video.play().catch(console.debug);
    const progressTimer = setInterval(() => {
      if (!video.paused) {
        reportProgress(video.currentTime * 1000);
      }
    }, PLAYBACK_PROGRESS_INTERVAL_MS);
    return () => {
      clearInterval(progressTimer);
      video.pause();
    };
  }, [uri, isPaused]);

  return (
    <View style={style} aria-hidden>
      <video
        ref={videoRef}
        src={uri}
        preload="auto"
        style={VIDEO_STYLE}
        onLoadedMetadata={event => callbacks.onLoad?.(event.currentTarget.duration * 1000)}
        onWaiting={() => callbacks.onBufferingChange?.(true)}
        onCanPlay={() => callbacks.onBufferingChange?.(false)}
        onEnded={() => callbacks.onEnd?.()}
        onError={() => callbacks.onError?.()}
      />
    </View>
  );
}

function seekVideo(video: HTMLVideoElement | null, positionMs: number): void {
  if (video !== null) {
    video.currentTime = positionMs / 1000;
  }
}
