import type {ReactElement} from 'react';
import {Pressable, type StyleProp, type ViewStyle} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {createStyles} from '../../theme/createStyles';
import {sizes} from '../../theme/metrics';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** A button without padding or background, so its label aligns with the text around it. */
export function TextButton({label, onPress, icon, color, style}: TextButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [styles.button, pressed && styles.pressed, style]}
    >
      {icon && <Icon icon={icon} size={sizes.iconSmall} color={color} />}
      <Text variant="labelSmall" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({opacities, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  pressed: {opacity: opacities.disabled},
  label: {flexShrink: 1},
}));
