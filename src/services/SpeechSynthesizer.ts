export interface SpeechOptions {
  isSlow?: boolean;
}

export interface SpeechSynthesizer {
  /** Speaks English `text`, replacing any current utterance. Resolves when it ends or is stopped. */
  speakText(text: string, options?: SpeechOptions): Promise<void>;
  stopSpeaking(): Promise<void>;
}
