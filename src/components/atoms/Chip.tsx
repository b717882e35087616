import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {createStyles} from '../../theme/createStyles';
import {sizes} from '../../theme/metrics';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` expose `isSelected` as the checked state. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shares the width of its row in place of having fixed padding. */
  isFlexible?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  'aria-label'?: string;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  isFlexible = false,
  icon,
  trailingIcon,
  'aria-label': accessibleName,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        isFlexible && styles.flexibleTarget,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <View
        style={[
          styles.capsule,
          isFlexible && styles.flexibleCapsule,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon icon={icon} size={sizes.iconSmall} color={color} />}
        <Text variant="labelSmall" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={sizes.iconSmall} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, opacities, radii}) => ({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  flexibleTarget: {flexGrow: 1},
  flexibleCapsule: {paddingHorizontal: 2},
  selected: {borderColor: colors.inverse, backgroundColor: colors.inverse},
  label: {flexShrink: 1},
}));
