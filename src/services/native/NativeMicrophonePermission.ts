import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  request,
} from 'react-native-permissions';

import type {MicrophonePermission, PermissionStatus} from '../MicrophonePermission';

const PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

const STATUS_BY_LIBRARY_STATUS: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export class NativeMicrophonePermission implements MicrophonePermission {
  async getStatus(): Promise<PermissionStatus> {
    return STATUS_BY_LIBRARY_STATUS[await check(PERMISSION)];
  }

  async requestPermission(): Promise<PermissionStatus> {
    return STATUS_BY_LIBRARY_STATUS[await request(PERMISSION)];
  }

  openSettings(): Promise<void> {
    return openSettings('application');
  }
}
