export interface Recording {
  /** Path of the audio file in the `FileStore`. */
  path: string;
  durationMs: number;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** Input level in dBFS, from -160 (silence) to 0. */
  levelDb: number;
}

export const RECORDING_PROGRESS_INTERVAL_MS = 100;
export const SILENCE_LEVEL_DB = -160;

export interface AudioRecorder {
  /**
   * Records to a new file in the `FileStore` directory `directory`. Rejects if a recording is
   * running. Unmount every `VideoView` first.
   */
  startRecording(
    directory: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  /** Rejects if no recording is running. The caller saves or deletes the file. */
  stopRecording(): Promise<Recording>;
}
