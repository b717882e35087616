import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {clampFraction} from '../../utils/clamp';

type ProgressRingProps = {
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth?: number;
  tone?: Tone;
  children?: ReactNode;
};

export function ProgressRing({
  fraction,
  size,
  strokeWidth = Math.min(size / 11, 10),
  tone,
  children,
}: ProgressRingProps): ReactElement {
  const {colors, tones} = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = clampFraction(fraction) * circumference;
  const circle = {cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none'};
  return (
    <View style={[styles.container, {width: size, height: size}]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={tone ? tones[tone].foreground : colors.accent}
              strokeDasharray={[arcLength, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
