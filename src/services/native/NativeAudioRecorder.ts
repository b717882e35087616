import Sound, {type AudioSet} from 'react-native-nitro-sound';

import {createId} from '../../utils/createId';
import {
  type AudioRecorder,
  type Recording,
  RECORDING_PROGRESS_INTERVAL_MS,
  type RecordingProgress,
  SILENCE_LEVEL_DB,
} from '../AudioRecorder';
import {prepareFilePath} from './NativeFileStore';

/** Mono AAC at 22.05 kHz and 64 kb/s. The scorer resamples to 16 kHz, so more adds only bytes. */
const AUDIO_SETTINGS: AudioSet = {AudioQuality: 'low'};
const IS_METERING_ENABLED = true;

/** Shorter than `PROGRESS_TIMEOUT_MS`, after which `Recorder` reports an interruption. */
export const STALL_TIMEOUT_MS = 3000;

/** The library has no status query, but `pauseRecorder` rejects unless it is recording. */
async function probeRecorder(): Promise<boolean> {
  try {
    await Sound.pauseRecorder();
    await Sound.resumeRecorder();
    return true;
  } catch {
    return false;
  }
}

export class NativeAudioRecorder implements AudioRecorder {
  private activeRecording: Recording | null = null;
  private stallTimeout: ReturnType<typeof setTimeout> | undefined;
  private lastProbe = Promise.resolve();

  async startRecording(
    directory: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    if (this.activeRecording !== null) {
      throw new Error('startRecording was called during a recording');
    }
    const recording = {path: `${directory}/${createId()}.m4a`, durationMs: 0};
    this.activeRecording = recording;
    this.subscribeToProgress(progress => {
      recording.durationMs = progress.elapsedMs;
      onProgress(progress);
    });
    try {
      const absolutePath = await prepareFilePath(recording.path);
      await Sound.startRecorder(absolutePath, AUDIO_SETTINGS, IS_METERING_ENABLED);
    } catch (error) {
      this.unsubscribeFromProgress();
      this.activeRecording = null;
      throw error;
    }
  }

  async stopRecording(): Promise<Recording> {
    const recording = this.activeRecording;
    // With nothing recording, the library would resolve to the previous file.
    if (recording === null) {
      throw new Error('stopRecording was called without a recording');
    }
    try {
      // A probe that resumed a stopped recorder would overwrite its file.
      await this.lastProbe;
      this.unsubscribeFromProgress();
      await Sound.stopRecorder();
      return {...recording};
    } finally {
      this.activeRecording = null;
    }
  }

  /**
   * On iOS the library's progress events end after an interruption, but also pause for as long as
   * the user drags a scroll view. In that case this method supplies them.
   */
  private subscribeToProgress(onProgress: (progress: RecordingProgress) => void): void {
    let peakLevelDb = SILENCE_LEVEL_DB;

    const reportProgress = (progress: RecordingProgress) => {
      peakLevelDb = Math.max(peakLevelDb, progress.levelDb);
      clearTimeout(this.stallTimeout);
      this.stallTimeout = setTimeout(() => {
        this.lastProbe = reportStall(progress.elapsedMs + STALL_TIMEOUT_MS);
      }, STALL_TIMEOUT_MS);
      onProgress(progress);
    };

    const reportStall = async (elapsedMs: number) => {
      if (await probeRecorder()) {
        // The last level could be a pause between words, which would show the silence warning.
        reportProgress({elapsedMs, levelDb: peakLevelDb});
      }
    };

    Sound.setSubscriptionDuration(RECORDING_PROGRESS_INTERVAL_MS / 1000);
    Sound.addRecordBackListener(({currentPosition, currentMetering = SILENCE_LEVEL_DB}) =>
      reportProgress({elapsedMs: Math.round(currentPosition), levelDb: currentMetering}),
    );
  }

  private unsubscribeFromProgress(): void {
    Sound.removeRecordBackListener();
    clearTimeout(this.stallTimeout);
  }
}
