import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View, type AccessibilityProps} from 'react-native';

import type {Tone} from '../../theme/colors';
import {createStyles} from '../../theme/createStyles';
import {Icon, type IconComponent} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Column} from '../atoms/Layout';
import {Text} from '../atoms/Text';

export type ListRowProps = Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> & {
  title: string;
  subtitle?: string;
  /** Truncates a longer subtitle. */
  subtitleLineCount?: number;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron that a pressable row shows; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
};

/** A row without a background. `ListGroup` supplies the card. */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  value,
  isDestructive = false,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />)}
      <Column flex={1} gap="xxs">
        <Text variant="label" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({colors, sizes, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  pressed: {backgroundColor: colors.surfacePressed},
  value: {maxWidth: '40%'},
}));
