import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewStyle} from 'react-native';

import type {Schemas} from '../../../api/types';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {createStyles} from '../../../theme/createStyles';
import {formatTimer} from '../../../utils/formatDuration';
import {getSpeechRuns, type TimeRange} from '../speechRuns';

const MAX_BAR_HEIGHT = 64;
const MIN_AXIS_WORDS_PER_MINUTE = 160;
/** A narrower interval has no room for its value. */
const MIN_LABELLED_FRACTION = 0.095;

export type PaceTimelineProps = Pick<
  Schemas['SpeakingFeedback'],
  'measures' | 'durationMs' | 'words'
>;

/** Words per minute in each interval, above a track of speech and pauses on the same time axis. */
export function PaceTimeline(props: PaceTimelineProps): ReactElement {
  return (
    <Column gap="xs">
      <PaceBars {...props} />
      <SpeechTrack {...props} />
      <Row justify="space-between">
        {[0, 0.5, 1].map(fraction => (
          <Text key={fraction} variant="caption" color="textSecondary">
            {formatTimer((fraction * props.durationMs) / 1000)}
          </Text>
        ))}
      </Row>
      <Legend />
    </Column>
  );
}

function PaceBars({measures: {pace}, durationMs}: PaceTimelineProps) {
  const styles = useStyles();
  const axisMaximum = Math.max(
    MIN_AXIS_WORDS_PER_MINUTE,
    ...pace.map(interval => interval.wordsPerMinute),
  );
  return (
    <View style={styles.chart}>
      {pace.map(interval => (
        <View key={interval.startMs} style={[styles.interval, getPosition(interval, durationMs)]}>
          {(interval.endMs - interval.startMs) / durationMs >= MIN_LABELLED_FRACTION && (
            <Text variant="badge" color="textSecondary" align="center" maxFontSizeMultiplier={1}>
              {interval.wordsPerMinute}
            </Text>
          )}
          <View
            style={[
              styles.pace,
              {height: (MAX_BAR_HEIGHT * interval.wordsPerMinute) / axisMaximum},
            ]}
          />
        </View>
      ))}
    </View>
  );
}

function SpeechTrack({measures: {pauses}, durationMs, words}: PaceTimelineProps) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {getSpeechRuns(words, pauses).map(run => (
        <View key={run.startMs} style={[styles.speech, getPosition(run, durationMs)]} />
      ))}
      {pauses
        .filter(pause => pause.isLong)
        .map(pause => (
          <View key={pause.startMs} style={[styles.longPause, getPosition(pause, durationMs)]} />
        ))}
    </View>
  );
}

function Legend() {
  const {t} = useTranslation('feedback', {keyPrefix: 'pace.legend'});
  const styles = useStyles();
  return (
    <Row wrap style={styles.legend}>
      {(['pace', 'speech', 'longPause'] as const).map(series => (
        <Row key={series} gap="xs">
          <View style={[styles.swatch, styles[series]]} />
          <Text variant="caption" color="textSecondary">
            {t(series)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function getPosition({startMs, endMs}: TimeRange, durationMs: number): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * startMs) / durationMs}%`,
    width: `${(100 * (endMs - startMs)) / durationMs}%`,
  };
}

const useStyles = createStyles(({colors, spacing, tones}) => ({
  chart: {height: MAX_BAR_HEIGHT + 20},
  interval: {bottom: 0, gap: spacing.xxs, paddingHorizontal: 1},
  pace: {
    minHeight: 3,
    borderTopWidth: 3,
    borderColor: colors.accent,
    borderRadius: 3,
    backgroundColor: colors.accentBorder,
  },
  track: {justifyContent: 'center', height: 18},
  speech: {height: 6, borderRadius: 3, backgroundColor: colors.text},
  longPause: {
    height: 14,
    borderWidth: 1.5,
    borderColor: tones.warning.foreground,
    borderRadius: 4,
    backgroundColor: tones.warning.background,
  },
  legend: {columnGap: spacing.md, marginTop: spacing.xs},
  swatch: {width: 14, height: 14},
}));
