import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';

import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/useTheme';
import {BUTTON_COLORS, type ButtonVariant} from './Button';
import {Icon, type IconComponent} from './Icon';

export type IconButtonProps = {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'medium' | 'large';
  isFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-expanded'?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = 'medium',
  isFilled,
  isLoading = false,
  isDisabled = false,
  'aria-expanded': isExpanded,
}: IconButtonProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const {background, border, content} = BUTTON_COLORS[variant];
  const hasSubtleBorder = variant === 'secondary' && size === 'medium';
  const fill = {
    backgroundColor: colors[background],
    borderColor: hasSubtleBorder ? colors.border : colors[border],
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        styles[size],
        fill,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        <Icon icon={icon} color={content} isFilled={isFilled} />
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({opacities, radii, sizes}) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderRadius: radii.capsule,
  },
  medium: {width: sizes.touchTarget, height: sizes.touchTarget},
  large: {width: sizes.button, height: sizes.button},
  pressed: {opacity: opacities.pressed, transform: [{scale: 0.94}]},
  disabled: {opacity: opacities.disabled},
}));
