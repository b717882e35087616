import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Recorder} from '../../audio/Recorder';
import {useCountdown} from '../../hooks/useCountdown';
import {useStoreValue} from '../../hooks/useStoreValue';
import {createStyles} from '../../theme/createStyles';
import {formatTimer} from '../../utils/formatDuration';
import {Column, Row} from '../atoms/Layout';
import {ProgressRing} from '../atoms/ProgressRing';
import {Pulse} from '../atoms/Pulse';
import {Text} from '../atoms/Text';

const DIAMETER = 196;
const COMPACT_DIAMETER = 128;

type RecorderRingProps = {recorder: Recorder; isCompact?: boolean};

/** Counts down the preparation time and then the response time. */
export function RecorderRing({recorder, isCompact = false}: RecorderRingProps): ReactElement {
  const {t} = useTranslation('audio');
  const styles = useStyles();
  const {status, meter, maxSeconds, prepSeconds, preparationDeadline} = useStoreValue(
    recorder,
    state => state,
  );
  const preparationSecondsLeft = useCountdown(preparationDeadline);
  const isPreparing = status === 'preparing';
  const remainingSeconds = isPreparing
    ? preparationSecondsLeft
    : maxSeconds - meter.elapsedMs / 1000;
  const fraction = remainingSeconds / (isPreparing ? prepSeconds : maxSeconds);
  return (
    <ProgressRing
      fraction={status === 'idle' ? 0 : fraction}
      size={isCompact ? COMPACT_DIAMETER : DIAMETER}
      strokeWidth={isCompact ? 7 : 10}
      tone={isPreparing ? 'info' : undefined}
    >
      <Column accessible role="timer" align="center">
        <Text variant={isCompact ? 'title' : 'score'} style={styles.time}>
          {formatTimer(Math.ceil(remainingSeconds))}
        </Text>
        <Row gap="xs">
          {status === 'recording' && <Pulse style={styles.recordingDot} />}
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t(`recorder.status.${status}`)}
          </Text>
        </Row>
      </Column>
    </ProgressRing>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  time: {fontVariant: ['tabular-nums']},
  recordingDot: {
    width: 10,
    height: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.recording,
  },
}));
