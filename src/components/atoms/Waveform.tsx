import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {resampleLevels} from '../../audio/waveform';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';

const BAR_WIDTH = 3;
const BAR_PITCH = 6.5;

type WaveformProps = {
  /** From 0 to 1; resampled to the available width. */
  levels: readonly number[];
  height: number;
  /** The leading fraction of the bars that is drawn in `color`. */
  activeFraction?: number;
  color?: ColorName;
};

export function Waveform({
  levels,
  height,
  activeFraction = 1,
  color = 'accent',
}: WaveformProps): ReactElement {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const barPaths = resampleLevels(levels, Math.floor(width / BAR_PITCH)).map((level, index) => {
    const length = Math.max(level * (height - BAR_WIDTH), 1);
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });
  const activeCount = Math.round(activeFraction * barPaths.length);
  const stroke = {strokeWidth: BAR_WIDTH, strokeLinecap: 'round'} as const;
  return (
    <View
      aria-hidden
      style={[styles.container, {height}]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        <Path {...stroke} d={barPaths.slice(0, activeCount).join('')} stroke={colors[color]} />
        <Path {...stroke} d={barPaths.slice(activeCount).join('')} stroke={colors.borderStrong} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', pointerEvents: 'none'},
});
