import type {AudioRecorder, Recording, RecordingProgress} from '../services/AudioRecorder';
import {ExternalStore} from '../utils/ExternalStore';

type StopOutput = () => void;

/** Arbitrates the speaker and the microphone: one output at a time, and none while recording. */
export class AudioDevice extends ExternalStore<{isRecording: boolean}> {
  private readonly audioRecorder: AudioRecorder;
  private stopCurrentOutput: StopOutput | null = null;
  private mountedPlayerCount = 0;
  private onPlayersUnmounted: (() => void) | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(audioRecorder: AudioRecorder) {
    super({isRecording: false});
    this.audioRecorder = audioRecorder;
  }

  /** Stops the current output and registers the caller's. Returns false while recording. */
  acquireOutput(stopOutput: StopOutput): boolean {
    if (this.getState().isRecording) {
      return false;
    }
    if (this.stopCurrentOutput !== stopOutput) {
      this.stopCurrentOutput?.();
    }
    this.stopCurrentOutput = stopOutput;
    return true;
  }

  /** Returns whether `stopOutput` was the registered output. */
  releaseOutput(stopOutput: StopOutput): boolean {
    const isCurrentOutput = this.stopCurrentOutput === stopOutput;
    if (isCurrentOutput) {
      this.stopCurrentOutput = null;
    }
    return isCurrentOutput;
  }

  /** Counts a mounted `VideoView` until the returned function is called. */
  registerPlayer(): () => void {
    this.mountedPlayerCount += 1;
    return () => {
      this.mountedPlayerCount -= 1;
      if (this.mountedPlayerCount === 0) {
        this.onPlayersUnmounted?.();
        this.onPlayersUnmounted = null;
      }
    };
  }

  startRecording(
    directory: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    return this.enqueueOperation(async () => {
      if (this.getState().isRecording) {
        throw new Error('startRecording was called during a recording');
      }
      this.stopCurrentOutput?.();
      this.setState({isRecording: true});
      try {
        await this.waitForPlayersToUnmount();
        await this.audioRecorder.startRecording(directory, onProgress);
      } catch (error) {
        this.setState({isRecording: false});
        throw error;
      }
    });
  }

  stopRecording(): Promise<Recording> {
    return this.enqueueOperation(async () => {
      try {
        return await this.audioRecorder.stopRecording();
      } finally {
        this.setState({isRecording: false});
      }
    });
  }

  /** Serialises recorder calls, because one task can start while the previous one is stopping. */
  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  // On iOS a mounted player, even a paused one, resets AVAudioSession to playback, which stops the
  // recorder.
  private async waitForPlayersToUnmount(): Promise<void> {
    if (this.mountedPlayerCount === 0) {
      return;
    }
    await new Promise<void>(resolve => {
      this.onPlayersUnmounted = resolve;
    });
    // The UI thread removes native views after React commits.
    await new Promise(resolve => requestAnimationFrame(resolve));
  }
}
