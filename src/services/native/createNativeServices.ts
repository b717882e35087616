// Installs `crypto.getRandomValues`, which Hermes lacks and `createId` needs.
import 'react-native-get-random-values';

import BootSplash from 'react-native-bootsplash';

import type {Services} from '../ServicesContext';
import {NativeAudioRecorder} from './NativeAudioRecorder';
import {NativeBilling} from './NativeBilling';
import {NativeCrashReporter} from './NativeCrashReporter';
import {NativeDatePickerView} from './NativeDatePickerView';
import {NativeFilePicker} from './NativeFilePicker';
import {NativeFileStore} from './NativeFileStore';
import {NativeGradientView} from './NativeGradientView';
import {NativeKeyValueStore} from './NativeKeyValueStore';
import {NativeMicrophonePermission} from './NativeMicrophonePermission';
import {NativeNetworkMonitor} from './NativeNetworkMonitor';
import {NativePagerView} from './NativePagerView';
import {NativePlatformSignIn} from './NativePlatformSignIn';
import {NativeReminderScheduler} from './NativeReminderScheduler';
import {NativeScreenWakeLock} from './NativeScreenWakeLock';
import {NativeSecureStore} from './NativeSecureStore';
import {NativeSpeechSynthesizer} from './NativeSpeechSynthesizer';
import {NativeVideoView} from './NativeVideoView';

export function createNativeServices(apiBaseUrl: string): Services {
  return {
    // First, so that it reports a failure of any other constructor.
    crashReporter: new NativeCrashReporter(),
    apiBaseUrl,
    audioRecorder: new NativeAudioRecorder(),
    billing: new NativeBilling(),
    filePicker: new NativeFilePicker(),
    fileStore: new NativeFileStore(),
    keyValueStore: new NativeKeyValueStore(),
    microphonePermission: new NativeMicrophonePermission(),
    networkMonitor: new NativeNetworkMonitor(apiBaseUrl),
    platformSignIn: new NativePlatformSignIn(),
    reminderScheduler: new NativeReminderScheduler(),
    screenWakeLock: new NativeScreenWakeLock(),
    secureStore: new NativeSecureStore(),
    speechSynthesizer: new NativeSpeechSynthesizer(),
    splashScreen: {hideSplash: () => BootSplash.hide({fade: true})},
    DatePickerView: NativeDatePickerView,
    GradientView: NativeGradientView,
    PagerView: NativePagerView,
    VideoView: NativeVideoView,
  };
}
