import Speech from '@mhpdev/react-native-speech';
import {waitFor} from '@testing-library/react-native';

import {NativeSpeechSynthesizer} from './NativeSpeechSynthesizer';

jest.mock('@mhpdev/react-native-speech', () => {
  const createEmitter = () => jest.fn(() => ({remove: jest.fn()}));
  return {
    speak: jest.fn(async () => 'utterance-1'),
    stop: jest.fn(),
    onFinish: createEmitter(),
    onStopped: createEmitter(),
    onError: createEmitter(),
  };
});

let synthesizer;
let utterance;

beforeEach(async () => {
  jest.clearAllMocks();
  synthesizer = new NativeSpeechSynthesizer();
  utterance = synthesizer.speakText('resilient');
  await waitFor(() => expect(Speech.onFinish).toHaveBeenCalled());
});

const emitEvent = (emitter, id = 'utterance-1') => emitter.mock.lastCall[0]({id});

test('removes its listeners when the utterance finishes', async () => {
  emitEvent(Speech.onFinish);
  await utterance;

  expect(Speech.onError.mock.results[0].value.remove).toHaveBeenCalled();
});

test('ignores the events of an earlier utterance', async () => {
  emitEvent(Speech.onStopped, 'utterance-0');
  emitEvent(Speech.onError);

  await expect(utterance).rejects.toThrow('Speech synthesis failed');
});

test('resolves when stopped, even without a native event', async () => {
  await synthesizer.stopSpeaking();

  await expect(utterance).resolves.toBeUndefined();
});

test('does not speak a text that is stopped while the engine starts', async () => {
  const stoppedUtterance = synthesizer.speakText('candid');

  await synthesizer.stopSpeaking();
  await stoppedUtterance;

  expect(Speech.speak).not.toHaveBeenCalledWith('candid', expect.anything());
});
