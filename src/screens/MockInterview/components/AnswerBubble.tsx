import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../../api/types';
import {HeroBackground} from '../../../components/atoms/HeroBackground';
import {Row} from '../../../components/atoms/Layout';
import {Pulse} from '../../../components/atoms/Pulse';
import {Text} from '../../../components/atoms/Text';
import {PlaybackTime} from '../../../components/molecules/PlaybackTime';
import {PlaybackToggle} from '../../../components/molecules/PlaybackToggle';
import {PlaybackView} from '../../../components/molecules/PlaybackView';
import {PlaybackWaveform} from '../../../components/molecules/PlaybackWaveform';
import {usePlayback} from '../../../hooks/usePlayback';
import {useRecordingUri} from '../../../hooks/useRecordingUri';
import {radii, spacing} from '../../../theme/metrics';
import {clampFraction} from '../../../utils/clamp';
import type {InterviewAnswer} from '../../../utils/interviews';

const BAR_COUNT = 32;
const FULL_BAR_WORD_MS = 700;

type AnswerBubbleProps = {attemptId: string; answer: InterviewAnswer};

export function AnswerBubble({attemptId, answer}: AnswerBubbleProps): ReactElement {
  const {t} = useTranslation('interviews');
  const {response, evaluation, status} = answer;
  const feedback = evaluation?.speaking;
  const media = useRecordingUri({attemptId, responseId: response.id}, evaluation?.recording);
  const durationMs = response.recording?.durationMs ?? feedback?.durationMs;
  const playback = usePlayback({...media, durationMs});
  const Caption = status === 'scoring' ? Pulse : View;
  return (
    <HeroBackground style={styles.bubble}>
      <Row gap="xs" style={styles.player}>
        <PlaybackToggle playback={playback} variant="ghost" />
        <PlaybackWaveform playback={playback} waveform={feedback ? listWordLevels(feedback) : []} />
        <PlaybackTime playback={playback} />
        <PlaybackView playback={playback} isLazy />
      </Row>
      <Caption>
        <Text aria-live="polite">
          {status === 'scored' ? feedback?.transcript : t(`answerStatus.${status}`)}
        </Text>
      </Caption>
    </HeroBackground>
  );
}

/** A recording has no stored waveform, so each bar shows the duration of the word spoken then. */
function listWordLevels({words, durationMs}: Schemas['SpeakingFeedback']): number[] {
  return Array.from({length: BAR_COUNT}, (_, index) => {
    const timeMs = (index * durationMs) / BAR_COUNT;
    const word = words.find(
      ({startMs, endMs}) => (startMs ?? 0) <= timeMs && timeMs < (endMs ?? 0),
    );
    return 100 * clampFraction(((word?.endMs ?? 0) - (word?.startMs ?? 0)) / FULL_BAR_WORD_MS);
  });
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: 14,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
  },
  player: {marginLeft: -spacing.md, marginTop: spacing.xxs},
});
