import Speech, {type EventProps} from '@mhpdev/react-native-speech';
import {Platform} from 'react-native';

import type {SpeechOptions, SpeechSynthesizer} from '../SpeechSynthesizer';

/** AVSpeechUtterance and Android's TextToSpeech use different scales. */
const NORMAL_RATE = Platform.OS === 'ios' ? 0.5 : 1;
const SLOW_RATE = NORMAL_RATE * 0.7;

/** Resolves when the utterance ends or `signal` aborts. */
async function waitForUtterance(utteranceId: string, signal: AbortSignal): Promise<void> {
  const filterEvents = (callback: () => void) => (event: EventProps) => {
    if (event.id === utteranceId) {
      callback();
    }
  };
  let subscriptions: {remove(): void}[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      // Android emits no event for an utterance that is stopped before it starts.
      signal.addEventListener('abort', () => resolve());
      subscriptions = [
        Speech.onFinish(filterEvents(resolve)),
        Speech.onStopped(filterEvents(resolve)),
        Speech.onError(filterEvents(() => reject(new Error('Speech synthesis failed')))),
      ];
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

export class NativeSpeechSynthesizer implements SpeechSynthesizer {
  private abortController = new AbortController();

  async speakText(text: string, {isSlow = false}: SpeechOptions = {}): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    const {signal} = this.abortController;

    // On Android the first call waits for the engine to start, which can take seconds.
    await Speech.stop();
    if (signal.aborted) {
      return;
    }
    const utteranceId = await Speech.speak(text, {
      language: 'en-US',
      rate: isSlow ? SLOW_RATE : NORMAL_RATE,
      silentMode: 'ignore',
    });
    if (!signal.aborted) {
      await waitForUtterance(utteranceId, signal);
    }
  }

  async stopSpeaking(): Promise<void> {
    this.abortController.abort();
    await Speech.stop();
  }
}
