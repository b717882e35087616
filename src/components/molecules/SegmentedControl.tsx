import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {createStyles} from '../../theme/createStyles';
import {Text} from '../atoms/Text';
import type {SelectProps} from './selectOption';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({pressed}) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="labelSmall"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, opacities, radii, scheme, shadows, sizes, spacing}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.capsule,
    backgroundColor: scheme === 'dark' ? colors.surfaceMuted : colors.track,
  },
  target: {flex: 1, padding: spacing.xs},
  pressed: {opacity: opacities.pressed},
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
  },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.borderStrong : colors.surface,
    boxShadow: shadows.raised,
  },
}));
