import {PLAYBACK_PROGRESS_INTERVAL_MS, type VideoHandle} from '../services/VideoView';
import {ExternalStore} from '../utils/ExternalStore';
import type {AudioDevice} from './AudioDevice';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5] as const;

/** A range starts this much early, so that its first phoneme is not clipped. */
export const RANGE_LEAD_IN_MS = 120;

const STALE_PROGRESS_WINDOW_MS = 3 * PLAYBACK_PROGRESS_INTERVAL_MS;

export type PlaybackState = {
  uri: string | null;
  positionMs: number;
  /** 0 until it is known. */
  durationMs: number;
  rate: number;
  isPlaying: boolean;
  isLoaded: boolean;
  isBuffering: boolean;
  hasStarted: boolean;
  hasEnded: boolean;
  hasError: boolean;
};

type PlaybackOptions = Pick<PlaybackState, 'uri' | 'positionMs' | 'durationMs'> & {
  onEnd: () => void;
  /** Called when `play` follows an error, so that the owner can renew the URI. */
  onRetry: () => void;
};

/** The state and controls of one track. It outlives its player, which `PlaybackView` mounts. */
export class Playback extends ExternalStore<PlaybackState> {
  private readonly device: AudioDevice;
  private readonly onEnd: () => void;
  private readonly onRetry: () => void;
  private player: VideoHandle | null = null;
  private rangeEndMs: number | null = null;
  private positionBeforeSeekMs: number | null = null;

  constructor(device: AudioDevice, {onEnd, onRetry, ...initialState}: PlaybackOptions) {
    super({
      ...initialState,
      rate: 1,
      isPlaying: false,
      isLoaded: false,
      isBuffering: false,
      hasStarted: false,
      hasEnded: false,
      hasError: false,
    });
    this.device = device;
    this.onEnd = onEnd;
    this.onRetry = onRetry;
  }

  play = (): void => {
    if (!this.device.acquireOutput(this.pause)) {
      return;
    }
    if (this.getState().hasEnded) {
      this.seekTo(0);
    }
    if (this.getState().hasError) {
      this.onRetry();
    }
    this.setState({isPlaying: true, hasStarted: true, hasError: false});
  };

  pause = (): void => {
    this.device.releaseOutput(this.pause);
    this.rangeEndMs = null;
    this.setState({isPlaying: false});
  };

  togglePlayback = (): void => (this.getState().isPlaying ? this.pause() : this.play());

  seekTo = (positionMs: number): void => {
    const state = this.getState();
    this.rangeEndMs = null;
    this.positionBeforeSeekMs = state.positionMs;
    this.setState({positionMs, hasEnded: false});
    if (state.isLoaded) {
      this.player?.seekTo(positionMs);
    }
  };

  /** Plays from just before `startMs`, and pauses at `endMs` if it is given. */
  playRange = (startMs: number, endMs: number | null = null): void => {
    this.seekTo(Math.max(startMs - RANGE_LEAD_IN_MS, 0));
    this.rangeEndMs = endMs;
    this.play();
  };

  setRate = (rate: number): void => this.setState({rate});

  /** Replaces the address of the same track, as when a signed URL is renewed. */
  setUri(uri: string | null): void {
    if (uri !== this.getState().uri) {
      this.setState({uri, isLoaded: false, hasError: false});
    }
  }

  attachPlayer = (player: VideoHandle | null): void => {
    this.player = player;
  };

  handleUnload = (): void => this.setState({isLoaded: false, isBuffering: false});

  handleLoad = (durationMs: number): void => {
    const state = this.getState();
    const isDurationKnown = Number.isFinite(durationMs) && durationMs > 0;
    if (state.positionMs > 0 && !state.hasEnded) {
      this.positionBeforeSeekMs = 0;
      this.player?.seekTo(state.positionMs);
    }
    this.setState({isLoaded: true, durationMs: isDurationKnown ? durationMs : state.durationMs});
  };

  handleProgress = (positionMs: number): void => {
    if (!this.getState().isPlaying || this.isStaleProgress(positionMs)) {
      return;
    }
    this.positionBeforeSeekMs = null;
    this.setState({positionMs});
    if (this.rangeEndMs !== null && positionMs >= this.rangeEndMs) {
      this.pause();
    }
  };

  handleBufferingChange = (isBuffering: boolean): void => this.setState({isBuffering});

  handleEnd = (): void => {
    const {durationMs, hasEnded} = this.getState();
    this.pause();
    this.setState({hasEnded: true, positionMs: durationMs});
    if (!hasEnded) {
      this.onEnd();
    }
  };

  handleError = (): void => {
    this.pause();
    this.setState({hasError: true});
  };

  /** Seeking is asynchronous, so the player can still report its previous position. */
  private isStaleProgress(positionMs: number): boolean {
    if (this.positionBeforeSeekMs === null) {
      return false;
    }
    const distanceFromTargetMs = Math.abs(positionMs - this.getState().positionMs);
    const distanceFromPreviousMs = Math.abs(positionMs - this.positionBeforeSeekMs);
    return distanceFromPreviousMs < Math.min(distanceFromTargetMs, STALE_PROGRESS_WINDOW_MS);
  }
}
