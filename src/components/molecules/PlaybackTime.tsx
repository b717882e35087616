import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Playback, PlaybackState} from '../../audio/Playback';
import {useStoreValue} from '../../hooks/useStoreValue';
import {formatTimer} from '../../utils/formatDuration';
import {Spinner} from '../atoms/Spinner';
import {Text} from '../atoms/Text';

function selectRemainingSeconds({durationMs, positionMs}: PlaybackState): number {
  return Math.round((durationMs - positionMs) / 1000);
}

/** The remaining time, or a spinner while playback waits for data. */
export function PlaybackTime({playback}: {playback: Playback}): ReactElement {
  const remainingSeconds = useStoreValue(playback, selectRemainingSeconds);
  const isWaiting = useStoreValue(playback, state => state.isPlaying && state.isBuffering);
  return (
    <View style={styles.container}>
      {isWaiting ? (
        <Spinner />
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatTimer(remainingSeconds)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {minWidth: 32, alignItems: 'flex-end'},
  time: {fontVariant: ['tabular-nums']},
});
