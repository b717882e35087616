import {
  type AudioRecorder,
  type Recording,
  RECORDING_PROGRESS_INTERVAL_MS,
  type RecordingProgress,
  SILENCE_LEVEL_DB,
} from '../../src/services/AudioRecorder';
import {createId} from '../../src/utils/createId';
import type {BrowserFileStore} from './BrowserFileStore';

// The phone recorder applies no voice processing, and these filters alter pronunciation scores.
const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(SILENCE_LEVEL_DB, 10 * Math.log10(meanSquare));
}

/** Records Opus in WebM, because Chromium cannot record AAC. */
export class BrowserAudioRecorder implements AudioRecorder {
  private readonly fileStore: BrowserFileStore;
  private finishRecording: (() => Promise<Recording>) | null = null;

  constructor(fileStore: BrowserFileStore) {
    this.fileStore = fileStore;
  }

  async startRecording(
    directory: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    if (this.finishRecording !== null) {
      throw new Error('startRecording was called during a recording');
    }
    const stream = await navigator.mediaDevices.getUserMedia({audio: AUDIO_CONSTRAINTS});
    const recorder = new MediaRecorder(stream, {mimeType: 'audio/webm;codecs=opus'});
    const audio = new Promise<Blob>(resolve => {
      recorder.ondataavailable = event => resolve(event.data);
    });
    recorder.start();

    const startTime = performance.now();
    const getElapsedMs = () => Math.round(performance.now() - startTime);
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const progressTimer = setInterval(
      () => onProgress({elapsedMs: getElapsedMs(), levelDb: measureLevelDb(analyser)}),
      RECORDING_PROGRESS_INTERVAL_MS,
    );

    this.finishRecording = async () => {
      const path = `${directory}/${createId()}.webm`;
      const durationMs = getElapsedMs();
      clearInterval(progressTimer);
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
      await audioContext.close();
      await this.fileStore.writeBlob(path, await audio);
      return {path, durationMs};
    };
  }

  async stopRecording(): Promise<Recording> {
    const {finishRecording} = this;
    if (finishRecording === null) {
      throw new Error('stopRecording was called without a recording');
    }
    this.finishRecording = null;
    return finishRecording();
  }
}
