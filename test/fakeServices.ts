import {FakeBilling} from '../dev/services/FakeBilling';
import {FakePlatformSignIn} from '../dev/services/FakePlatformSignIn';
import type {AudioRecorder, RecordingProgress} from '../src/services/AudioRecorder';
import type {MicrophonePermission, PermissionStatus} from '../src/services/MicrophonePermission';
import type {NetworkMonitor} from '../src/services/NetworkMonitor';
import {createId} from '../src/utils/createId';
import {FakeFileStore, FakeKeyValueStore} from './fakeStorage';
import {FakeDatePickerView, FakeGradientView, FakePagerView, FakeVideoView} from './fakeViews';

export {BILLING_SCENARIO_KEY} from '../dev/services/FakeBilling';

/** A recording lasts as long as the last `elapsedMs` passed to `emitProgress`. */
class FakeAudioRecorder implements AudioRecorder {
  private readonly fileStore: FakeFileStore;
  private onProgress: ((progress: RecordingProgress) => void) | null = null;
  private directory = '';
  private durationMs = 0;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  get isRecording() {
    return this.onProgress !== null;
  }

  async startRecording(directory: string, onProgress: (progress: RecordingProgress) => void) {
    if (this.isRecording) {
      throw new Error('startRecording was called during a recording');
    }
    this.directory = directory;
    this.onProgress = onProgress;
    this.durationMs = 0;
  }

  emitProgress(progress: RecordingProgress) {
    this.durationMs = progress.elapsedMs;
    this.onProgress?.(progress);
  }

  async stopRecording() {
    if (!this.isRecording) {
      throw new Error('stopRecording was called without a recording');
    }
    this.onProgress = null;
    const path = `${this.directory}/${createId()}.m4a`;
    await this.fileStore.writeText(path, 'audio');
    return {path, durationMs: this.durationMs};
  }
}

class FakeMicrophonePermission implements MicrophonePermission {
  status: PermissionStatus = 'granted';
  getStatus = jest.fn(async () => this.status);
  requestPermission = jest.fn(async () => this.status);
  openSettings = jest.fn(async () => undefined);
}

class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  checkConnection = jest.fn();

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

export function createFakeServices() {
  const fileStore = new FakeFileStore();
  const keyValueStore = new FakeKeyValueStore();
  return {
    apiBaseUrl: 'https://api.test',
    audioRecorder: new FakeAudioRecorder(fileStore),
    billing: new FakeBilling(keyValueStore),
    crashReporter: {recordError: jest.fn()},
    filePicker: {pickFile: jest.fn(async () => null)},
    fileStore,
    keyValueStore,
    microphonePermission: new FakeMicrophonePermission(),
    networkMonitor: new FakeNetworkMonitor(),
    platformSignIn: new FakePlatformSignIn(),
    reminderScheduler: {
      requestPermission: jest.fn(async () => true),
      scheduleDailyReminder: jest.fn(async () => undefined),
      cancelDailyReminder: jest.fn(async () => undefined),
    },
    screenWakeLock: {acquireLock: jest.fn(() => jest.fn())},
    secureStore: new FakeKeyValueStore(),
    speechSynthesizer: {
      speakText: jest.fn(async () => undefined),
      stopSpeaking: jest.fn(async () => undefined),
    },
    splashScreen: {hideSplash: jest.fn(async () => undefined)},
    DatePickerView: FakeDatePickerView,
    GradientView: FakeGradientView,
    PagerView: FakePagerView,
    VideoView: FakeVideoView,
  };
}
