import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useServices} from '../../services/ServicesContext';
import type {Tone} from '../../theme/colors';
import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/useTheme';
import {clampFraction} from '../../utils/clamp';

const GRADIENT_START = {x: 0, y: 0};
const GRADIENT_END = {x: 1, y: 0};

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  /** Without a label the bar is decorative and hidden from screen readers. */
  label?: string;
  /** Replaces the lime gradient with a solid colour. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({fraction, label, tone, style}: ProgressBarProps): ReactElement {
  const {GradientView} = useServices();
  const {gradients, tones} = useTheme();
  const styles = useStyles();
  const percentage = Math.round(clampFraction(fraction) * 100);
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          {width: `${percentage}%`, backgroundColor: tone && tones[tone].foreground},
        ]}
      >
        {!tone && (
          <GradientView
            colors={gradients.accent}
            start={GRADIENT_START}
            end={GRADIENT_END}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  track: {height: 6, borderRadius: radii.capsule, backgroundColor: colors.track},
  fill: {height: '100%', overflow: 'hidden', borderRadius: radii.capsule},
}));
