import {type ComponentType, createContext, useContext} from 'react';

import type {AudioRecorder} from './AudioRecorder';
import type {Billing} from './Billing';
import type {CrashReporter} from './CrashReporter';
import type {DatePickerViewProps} from './DatePickerView';
import type {FilePicker} from './FilePicker';
import type {FileStore} from './FileStore';
import type {GradientViewProps} from './GradientView';
import type {KeyValueStore} from './KeyValueStore';
import type {MicrophonePermission} from './MicrophonePermission';
import type {NetworkMonitor} from './NetworkMonitor';
import type {PagerViewProps} from './PagerView';
import type {PlatformSignIn} from './PlatformSignIn';
import type {ReminderScheduler} from './ReminderScheduler';
import type {ScreenWakeLock} from './ScreenWakeLock';
import type {SecureStore} from './SecureStore';
import type {SpeechSynthesizer} from './SpeechSynthesizer';
import type {SplashScreen} from './SplashScreen';
import type {VideoViewProps} from './VideoView';

/** The device capabilities that an entry file passes to `App`. */
export interface Services {
  apiBaseUrl: string;
  audioRecorder: AudioRecorder;
  billing: Billing;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  microphonePermission: MicrophonePermission;
  networkMonitor: NetworkMonitor;
  platformSignIn: PlatformSignIn;
  reminderScheduler: ReminderScheduler;
  screenWakeLock: ScreenWakeLock;
  secureStore: SecureStore;
  speechSynthesizer: SpeechSynthesizer;
  splashScreen: SplashScreen;
  DatePickerView: ComponentType<DatePickerViewProps>;
  GradientView: ComponentType<GradientViewProps>;
  PagerView: ComponentType<PagerViewProps>;
  VideoView: ComponentType<VideoViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
