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

export class NativeAudioRecorder implements AudioRecorder {
  private activeRecording: Recording | null = null;

  async startRecording(
    directory: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    if (this.activeRecording !== null) {
      throw new Error('startRecording was called during a recording');
    }
    const recording = {path: `${directory}/${createId()}.m4a`, durationMs: 0};
    this.activeRecording = recording;

    Sound.setSubscriptionDuration(RECORDING_PROGRESS_INTERVAL_MS / 1000);
    Sound.addRecordBackListener(({currentPosition, currentMetering = SILENCE_LEVEL_DB}) => {
      recording.durationMs = Math.round(currentPosition);
      onProgress({elapsedMs: recording.durationMs, levelDb: currentMetering});
    });
    try {
      const absolutePath = await prepareFilePath(recording.path);
      await Sound.startRecorder(absolutePath, AUDIO_SETTINGS, IS_METERING_ENABLED);
    } catch (error) {
      this.releaseRecorder();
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
      await Sound.stopRecorder();
      return {...recording};
    } finally {
      this.releaseRecorder();
    }
  }

  private releaseRecorder(): void {
    Sound.removeRecordBackListener();
    this.activeRecording = null;
  }
}
