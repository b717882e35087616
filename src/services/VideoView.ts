import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export const PLAYBACK_PROGRESS_INTERVAL_MS = 100;

export interface VideoHandle {
  seekTo(positionMs: number): void;
}

/** Plays video or audio. Without a `style` it has no size, which suits audio. */
export interface VideoViewProps {
  ref?: Ref<VideoHandle>;
  uri: string;
  isPaused: boolean;
  /** Playback speed above 0. The default is 1. */
  rate?: number;
  style?: StyleProp<ViewStyle>;
  onLoad?: (durationMs: number) => void;
  onProgress?: (positionMs: number) => void;
  onBufferingChange?: (isBuffering: boolean) => void;
  /** Called when headphones disconnect, or a call or another app takes the audio output. */
  onInterrupt?: () => void;
  onEnd?: () => void;
  onError?: () => void;
}
