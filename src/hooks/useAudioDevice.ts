import {AudioDevice} from '../audio/AudioDevice';
import type {AudioRecorder} from '../services/AudioRecorder';
import {useServices} from '../services/ServicesContext';

const devicesByRecorder = new WeakMap<AudioRecorder, AudioDevice>();

/** Returns the single `AudioDevice` that wraps the injected recorder. */
export function useAudioDevice(): AudioDevice {
  const {audioRecorder} = useServices();
  const device = devicesByRecorder.get(audioRecorder) ?? new AudioDevice(audioRecorder);
  devicesByRecorder.set(audioRecorder, device);
  return device;
}
