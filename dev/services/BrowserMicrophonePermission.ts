import type {MicrophonePermission, PermissionStatus} from '../../src/services/MicrophonePermission';

const STATUS_BY_BROWSER_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

export class BrowserMicrophonePermission implements MicrophonePermission {
  async getStatus(): Promise<PermissionStatus> {
    const {state} = await navigator.permissions.query({name: 'microphone'});
    return STATUS_BY_BROWSER_STATE[state];
  }

  async requestPermission(): Promise<PermissionStatus> {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({audio: true});
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch {
      return 'blocked';
    }
  }

  async openSettings(): Promise<void> {
    alert("On a phone this opens the system settings. Here, use the browser's site settings.");
  }
}
