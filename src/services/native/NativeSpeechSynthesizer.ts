import Speech, {type EventProps} from '@mhpdev/react-native-speech';
import {Platform} from 'react-native';

import type {SpeechOptions, SpeechSynthesizer} from '../SpeechSynthesizer';

/** AVSpeechUtterance and Android's TextToSpeech use different scales. */
const NORMAL_RATE = Platform.OS === 'ios' ? 0.5 : 1;
const SLOW_RATE = NORMAL_RATE * 0.7;

export class NativeSpeechSynthesizer implements SpeechSynthesizer {
  private finishUtterance: (() => void) | null = null;

  async speakText(text: string, {isSlow = false}: SpeechOptions = {}): Promise<void> {
    await this.stopSpeaking();
    const utteranceId = await Speech.speak(text, {
      language: 'en-US',
      rate: isSlow ? SLOW_RATE : NORMAL_RATE,
      silentMode: 'ignore',
    });
    await this.waitForUtterance(utteranceId);
  }

  async stopSpeaking(): Promise<void> {
    // Android emits no event for an utterance that is stopped before it starts.
    this.finishUtterance?.();
    await Speech.stop();
  }

  private async waitForUtterance(utteranceId: string): Promise<void> {
    const filterEvents = (callback: () => void) => (event: EventProps) => {
      if (event.id === utteranceId) {
        callback();
      }
    };
    let subscriptions: {remove(): void}[] = [];
    try {
      await new Promise<void>((resolve, reject) => {
        this.finishUtterance = resolve;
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
}
