import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, type StyleProp, View, type ViewStyle} from 'react-native';

import {useWindowClass} from '../../hooks/useWindowClass';
import type {ColorName} from '../../theme/colors';
import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

type ButtonColors = {background: ColorName; border: ColorName; content: ColorName};

export const BUTTON_COLORS = {
  primary: {background: 'accent', border: 'transparent', content: 'onAccent'},
  secondary: {background: 'surface', border: 'borderStrong', content: 'text'},
  soft: {background: 'accentSoft', border: 'transparent', content: 'onAccent'},
  inverse: {background: 'inverse', border: 'transparent', content: 'onInverse'},
  destructive: {background: 'error', border: 'transparent', content: 'onError'},
  ghost: {background: 'transparent', border: 'transparent', content: 'text'},
} as const satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium' | 'small';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** A second, smaller line under the label. */
  caption?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  'aria-expanded'?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The action that an empty state, notice or heading shows as a button. */
export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  caption,
  isLoading = false,
  isDisabled = false,
  style,
  ...accessibilityProps
}: ButtonProps): ReactElement {
  const {colors, sizes} = useTheme();
  const styles = useStyles();
  const {background, border, content} = BUTTON_COLORS[variant];
  const fill = {backgroundColor: colors[background], borderColor: colors[border]};
  const iconSize = size === 'large' ? sizes.icon : sizes.iconSmall;
  const {isVeryNarrow} = useWindowClass();
  // With large text on a small phone, a large button's label needs the icon's width.
  const isIconVisible = !isLoading && !(isVeryNarrow && size === 'large');
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.capsule, styles[size], fill]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && isIconVisible && <Icon icon={icon} size={iconSize} color={content} />}
        <View style={styles.labels}>
          <Text variant={size === 'large' ? 'label' : 'labelSmall'} color={content} align="center">
            {label}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" color={content} align="center">
              {caption}
            </Text>
          )}
        </View>
        {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={content} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({opacities, radii, sizes, spacing}) => ({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  pressed: {opacity: opacities.pressed, transform: [{scale: 0.98}]},
  disabled: {opacity: opacities.disabled},
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderRadius: radii.capsule,
  },
  large: {minWidth: 88, minHeight: sizes.button, gap: spacing.sm, paddingHorizontal: spacing.md},
  medium: {minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.lg},
  small: {minHeight: sizes.chip, gap: 6, paddingHorizontal: spacing.md},
  labels: {flexShrink: 1},
}));
