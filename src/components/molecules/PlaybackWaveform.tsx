import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';

import type {Playback} from '../../audio/Playback';
import {useStoreValue} from '../../hooks/useStoreValue';
import {sizes} from '../../theme/metrics';
import {clamp, clampFraction} from '../../utils/clamp';
import {formatTimer} from '../../utils/formatDuration';
import {Waveform} from '../atoms/Waveform';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ACCESSIBILITY_STEP_MS = 5000;
const FLAT_LEVELS = [0.3];

type PlaybackWaveformProps = {
  playback: Playback;
  /** Peak levels from 0 to 100. Without them the bars have equal heights. */
  waveform?: readonly number[];
  isSeekable?: boolean;
};

export function PlaybackWaveform({
  playback,
  waveform = [],
  isSeekable = true,
}: PlaybackWaveformProps): ReactElement {
  const {t} = useTranslation('audio');
  const positionMs = useStoreValue(playback, state => state.positionMs);
  const durationMs = useStoreValue(playback, state => state.durationMs);
  const [width, setWidth] = useState(0);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const levels = waveform.length > 0 ? waveform.map(peak => peak / 100) : FLAT_LEVELS;
  const bars = (
    <Waveform
      levels={levels}
      height={32}
      activeFraction={dragFraction ?? clampFraction(positionMs / durationMs)}
    />
  );

  function getTouchFraction(event: GestureResponderEvent) {
    return clampFraction(event.nativeEvent.locationX / width);
  }

  function seekToTouch(event: GestureResponderEvent) {
    setDragFraction(null);
    playback.seekTo(getTouchFraction(event) * durationMs);
  }

  function seekByStep({nativeEvent}: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    playback.seekTo(clamp(positionMs + direction * ACCESSIBILITY_STEP_MS, 0, durationMs));
  }

  if (!isSeekable) {
    return <View style={styles.container}>{bars}</View>;
  }
  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.round(positionMs / 1000)}
      aria-valuetext={t('player.positionValue', {
        position: formatTimer(positionMs / 1000),
        duration: formatTimer(durationMs / 1000),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={seekByStep}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      // These keep a drag from passing to an enclosing scroll view.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={event => setDragFraction(getTouchFraction(event))}
      onResponderRelease={seekToTouch}
      onResponderTerminate={() => setDragFraction(null)}
      style={styles.container}
    >
      {bars}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget},
});
