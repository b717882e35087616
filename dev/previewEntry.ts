// Entry of the browser preview: the same app, with a stand-in for each native service.
import {AppRegistry} from 'react-native';

import {name} from '../app.json';
import {registerApp} from '../src/root/registerApp';
import {BrowserAudioRecorder} from './services/BrowserAudioRecorder';
import {BrowserDatePickerView} from './services/BrowserDatePickerView';
import {BrowserFilePicker} from './services/BrowserFilePicker';
import {BrowserFileStore} from './services/BrowserFileStore';
import {BrowserGradientView} from './services/BrowserGradientView';
import {BrowserKeyValueStore} from './services/BrowserKeyValueStore';
import {BrowserMicrophonePermission} from './services/BrowserMicrophonePermission';
import {BrowserNetworkMonitor} from './services/BrowserNetworkMonitor';
import {BrowserPagerView} from './services/BrowserPagerView';
import {BrowserSecureStore} from './services/BrowserSecureStore';
import {BrowserSpeechSynthesizer} from './services/BrowserSpeechSynthesizer';
import {BrowserVideoView} from './services/BrowserVideoView';
import {ConsoleReminderScheduler} from './services/ConsoleReminderScheduler';
import {FakeBilling} from './services/FakeBilling';
import {FakePlatformSignIn} from './services/FakePlatformSignIn';

declare const __API_BASE_URL__: string;

const fileStore = new BrowserFileStore();
const keyValueStore = new BrowserKeyValueStore();

registerApp({
  apiBaseUrl: __API_BASE_URL__,
  audioRecorder: new BrowserAudioRecorder(fileStore),
  billing: new FakeBilling(keyValueStore),
  crashReporter: {recordError: error => console.error(error)},
  filePicker: new BrowserFilePicker(),
  fileStore,
  keyValueStore,
  microphonePermission: new BrowserMicrophonePermission(),
  networkMonitor: new BrowserNetworkMonitor(__API_BASE_URL__),
  platformSignIn: new FakePlatformSignIn(),
  reminderScheduler: new ConsoleReminderScheduler(keyValueStore),
  screenWakeLock: {acquireLock: () => () => undefined},
  secureStore: new BrowserSecureStore(),
  speechSynthesizer: new BrowserSpeechSynthesizer(),
  splashScreen: {hideSplash: () => Promise.resolve()},
  DatePickerView: BrowserDatePickerView,
  GradientView: BrowserGradientView,
  PagerView: BrowserPagerView,
  VideoView: BrowserVideoView,
});
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
