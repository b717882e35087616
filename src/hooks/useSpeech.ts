import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../services/ServicesContext';
import type {SpeechOptions} from '../services/SpeechSynthesizer';
import {useAudioDevice} from './useAudioDevice';
import {useLatestCallback} from './useLatestCallback';
import {useScreenBlur} from './useScreenBlur';
import {useToast} from './useToast';

type Speech = {
  isSpeaking: boolean;
  /** Resolves when the utterance ends, is stopped or fails. A failure shows a toast. */
  speakText: (text: string, options?: SpeechOptions) => Promise<void>;
  stopSpeaking: () => void;
};

/** Speaks with the phone's voice, as the only audio output. */
export function useSpeech(): Speech {
  const {t} = useTranslation('audio');
  const {crashReporter, speechSynthesizer} = useServices();
  const device = useAudioDevice();
  const showToast = useToast();
  const utteranceCount = useRef(0);
  const [isSpeaking, setIsSpeaking] = useState(false);

  const stopSpeaking = useCallback(
    function stopOutput() {
      if (device.releaseOutput(stopOutput)) {
        speechSynthesizer.stopSpeaking().catch(crashReporter.recordError);
      }
    },
    [crashReporter, device, speechSynthesizer],
  );

  const speakText = useLatestCallback(async (text: string, options?: SpeechOptions) => {
    if (!device.acquireOutput(stopSpeaking)) {
      return;
    }
    utteranceCount.current += 1;
    const utteranceNumber = utteranceCount.current;
    setIsSpeaking(true);
    try {
      await speechSynthesizer.speakText(text, options);
    } catch (error) {
      crashReporter.recordError(error);
      showToast(t('speech.unavailable'), 'error');
    }
    if (utteranceNumber === utteranceCount.current) {
      device.releaseOutput(stopSpeaking);
      setIsSpeaking(false);
    }
  });

  useScreenBlur(stopSpeaking);
  return {isSpeaking, speakText, stopSpeaking};
}
