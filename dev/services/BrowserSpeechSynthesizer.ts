import type {SpeechOptions, SpeechSynthesizer} from '../../src/services/SpeechSynthesizer';

const SLOW_RATE = 0.7;

export class BrowserSpeechSynthesizer implements SpeechSynthesizer {
  speakText(text: string, {isSlow = false}: SpeechOptions = {}): Promise<void> {
    speechSynthesis.cancel();
    return new Promise(resolve => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = 'en-US';
      utterance.rate = isSlow ? SLOW_RATE : 1;
      utterance.onend = () => resolve();
      // A browser reports an error for a stopped utterance, and when it has no voice installed.
      utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    });
  }

  async stopSpeaking(): Promise<void> {
    speechSynthesis.cancel();
  }
}
