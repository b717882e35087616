import {useEffect} from 'react';

import type {Playback} from '../../../audio/Playback';
import {useSpeech} from '../../../hooks/useSpeech';
import {useTrackPlayback, type TrackReference} from '../../../hooks/useTrackPlayback';

/** Asks `text` aloud on mount: with its recording, or else with the phone's voice. */
export function useInterviewerVoice(
  text: string,
  reference: TrackReference,
): {playback: Playback; repeatQuestion: () => void} {
  const {playback, hasFailed} = useTrackPlayback({...reference, autoPlay: true});
  const {speakText} = useSpeech();
  const needsSynthesis = hasFailed || reference.track === null;

  useEffect(() => {
    if (needsSynthesis) {
      void speakText(text);
    }
  }, [needsSynthesis, speakText, text]);

  return {
    playback,
    repeatQuestion: () => (needsSynthesis ? void speakText(text) : playback.playRange(0)),
  };
}
