import {AppState, type NativeEventSubscription} from 'react-native';

import type {Recording, RecordingProgress} from '../services/AudioRecorder';
import type {Services} from '../services/ServicesContext';
import {ExternalStore} from '../utils/ExternalStore';
import type {AudioDevice} from './AudioDevice';
import {INITIAL_METER, updateMeter, type InputMeter} from './inputMeter';

export const MIN_RECORDING_SECONDS = 3;

/** The native recorder has no interruption event: when iOS stops it, progress events just end. */
export const PROGRESS_TIMEOUT_MS = 4000;

export type RecorderLimits = {
  prepSeconds: number;
  minSeconds: number;
  maxSeconds: number;
  /** The learner cannot stop early, so a short correct answer is never rejected as too short. */
  isWholeWindow: boolean;
};

export type RecorderStatus = 'idle' | 'preparing' | 'starting' | 'recording' | 'stopping';
export type RecorderIssue = 'permissionDenied' | 'tooShort' | 'interrupted' | 'failed';

export type RecorderState = RecorderLimits & {
  status: RecorderStatus;
  issue: RecorderIssue | null;
  /** Epoch milliseconds; set while `status` is `preparing`. */
  preparationDeadline: number | null;
  meter: InputMeter;
};

export type RecordingHandler = (recording: Recording, details: {isInterrupted: boolean}) => void;

type RecorderDependencies = {
  device: AudioDevice;
  /** The `FileStore` directory of the new files. */
  directory: string;
  services: Pick<
    Services,
    'crashReporter' | 'fileStore' | 'microphonePermission' | 'screenWakeLock'
  >;
  onRecorded: RecordingHandler;
};

type StopReason = 'finished' | 'interrupted' | 'cancelled';

/** The state machine of a spoken answer: permission, preparation, recording and length limits. */
export class Recorder extends ExternalStore<RecorderState> {
  private readonly device: AudioDevice;
  private readonly directory: string;
  private readonly services: RecorderDependencies['services'];
  private readonly onRecorded: RecordingHandler;
  private isStartAborted = false;
  private phaseTimeout: ReturnType<typeof setTimeout> | undefined;
  private progressTimeout: ReturnType<typeof setTimeout> | undefined;
  private appStateSubscription: NativeEventSubscription | null = null;
  private releaseWakeLock: (() => void) | null = null;

  constructor(
    {device, directory, services, onRecorded}: RecorderDependencies,
    limits: RecorderLimits,
  ) {
    super({
      ...limits,
      status: 'idle',
      issue: null,
      preparationDeadline: null,
      meter: INITIAL_METER,
    });
    this.device = device;
    this.directory = directory;
    this.services = services;
    this.onRecorded = onRecorded;
  }

  setLimits(limits: RecorderLimits): void {
    this.setState(limits);
  }

  /** Counts down the preparation time, if there is any, and then records. */
  startTask = (): void =>
    void this.startPhase(this.getState().prepSeconds > 0 ? 'preparing' : 'recording');

  /** Records now, skipping any remaining preparation time. */
  startRecording = (): void => void this.startPhase('recording');

  stopRecording = (): void => void this.stopPhase('finished');

  /** Stops and keeps what was recorded, reporting it as interrupted. */
  interruptRecording = (): void => void this.stopPhase('interrupted');

  /** Stops and deletes what was recorded. */
  cancelRecording = (): void => void this.stopPhase('cancelled');

  private async startPhase(phase: 'preparing' | 'recording'): Promise<void> {
    const {status} = this.getState();
    if (status !== 'idle' && status !== 'preparing') {
      return;
    }
    this.stopMonitoring();
    this.isStartAborted = false;
    this.setState({
      status: 'starting',
      issue: null,
      preparationDeadline: null,
      meter: INITIAL_METER,
    });
    try {
      const permission = await this.services.microphonePermission.requestPermission();
      if (permission !== 'granted') {
        this.setState({status: 'idle', issue: 'permissionDenied'});
      } else if (this.isStartAborted) {
        this.setState({status: 'idle'});
      } else if (phase === 'preparing') {
        this.beginPreparation();
      } else {
        await this.beginRecording();
      }
    } catch (error) {
      this.handleFailure(error);
    }
  }

  private beginPreparation(): void {
    const durationMs = this.getState().prepSeconds * 1000;
    this.startMonitoring(this.startRecording, durationMs);
    this.setState({status: 'preparing', preparationDeadline: Date.now() + durationMs});
  }

  private async beginRecording(): Promise<void> {
    await this.device.startRecording(this.directory, this.handleProgress);
    this.startMonitoring(this.stopRecording, this.getState().maxSeconds * 1000);
    this.setState({status: 'recording'});
    if (this.isStartAborted) {
      await this.stopPhase('cancelled');
    }
  }

  private handleProgress = (progress: RecordingProgress): void => {
    const {status, meter, maxSeconds} = this.getState();
    if (status !== 'recording') {
      return;
    }
    clearTimeout(this.progressTimeout);
    this.progressTimeout = setTimeout(this.interruptRecording, PROGRESS_TIMEOUT_MS);
    this.setState({meter: updateMeter(meter, progress)});
    if (progress.elapsedMs >= maxSeconds * 1000) {
      this.stopRecording();
    }
  };

  private async stopPhase(reason: StopReason): Promise<void> {
    const {status} = this.getState();
    this.stopMonitoring();
    this.isStartAborted = true;
    if (status === 'preparing') {
      this.setState({status: 'idle', preparationDeadline: null});
    }
    if (status !== 'recording') {
      return;
    }
    // The limits can change while the file is being closed.
    const {minSeconds} = this.getState();
    this.setState({status: 'stopping'});
    try {
      const recording = await this.device.stopRecording();
      if (reason === 'cancelled' || recording.durationMs < minSeconds * 1000) {
        await this.services.fileStore.deleteFile(recording.path);
        this.resetState(reason === 'cancelled' ? null : 'tooShort');
      } else {
        const isInterrupted = reason === 'interrupted';
        this.resetState(isInterrupted ? 'interrupted' : null);
        this.onRecorded(recording, {isInterrupted});
      }
    } catch (error) {
      this.handleFailure(error);
    }
  }

  private startMonitoring(onTimeout: () => void, timeoutMs: number): void {
    this.phaseTimeout = setTimeout(onTimeout, timeoutMs);
    this.releaseWakeLock = this.services.screenWakeLock.acquireLock();
    this.appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        this.interruptRecording();
      }
    });
  }

  private stopMonitoring(): void {
    clearTimeout(this.phaseTimeout);
    clearTimeout(this.progressTimeout);
    this.releaseWakeLock?.();
    this.releaseWakeLock = null;
    this.appStateSubscription?.remove();
    this.appStateSubscription = null;
  }

  private handleFailure(error: unknown): void {
    this.services.crashReporter.recordError(error);
    this.resetState('failed');
  }

  private resetState(issue: RecorderIssue | null): void {
    this.setState({status: 'idle', issue, meter: INITIAL_METER});
  }
}
