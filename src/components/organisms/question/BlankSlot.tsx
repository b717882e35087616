import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {sizes} from '../../../theme/metrics';
import {Icon, type IconComponent} from '../../atoms/Icon';
import {Text} from '../../atoms/Text';
import {type AnswerStatus, useStatusStyles} from './answerStatus';
import {AnswerStatusIcon} from './AnswerStatusIcon';

interface BlankSlotProps {
  status: AnswerStatus;
  /** The question number or numeral at the start of the slot. */
  marker?: string;
  text?: string;
  placeholder?: string;
  /** Makes the slot a button. */
  action?: {label: string; icon?: IconComponent; onPress: () => void};
}

/** A blank that shows a chosen or reviewed answer. */
export function BlankSlot({
  status,
  marker,
  text,
  placeholder = '',
  action,
}: BlankSlotProps): ReactElement {
  const styles = useBlankStyles();
  const statusStyles = useStatusStyles();
  const slotStyle = [styles.slot, statusStyles[status], status === 'empty' && styles.empty];
  const content = (
    <>
      {marker !== undefined && (
        <Text variant="badge" color="textSecondary">
          {marker}
        </Text>
      )}
      <Text
        weight={text ? 'semibold' : 'regular'}
        color={text ? 'text' : 'textSecondary'}
        align={marker === undefined && !action?.icon ? 'center' : undefined}
        style={styles.text}
      >
        {text || placeholder}
      </Text>
      {action?.icon && <Icon icon={action.icon} size={sizes.iconSmall} color="textSecondary" />}
      <AnswerStatusIcon status={status} size={sizes.iconSmall} />
    </>
  );
  if (!action) {
    return <View style={slotStyle}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={action.onPress}
      style={({pressed}) => [slotStyle, styles.interactive, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

export const useBlankStyles = createStyles(({colors, opacities, radii, spacing}) => ({
  slot: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: 32,
    marginHorizontal: spacing.xxs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderWidth: sizes.border,
    borderRadius: radii.tile - spacing.xxs,
  },
  interactive: {minHeight: sizes.touchTarget},
  empty: {minWidth: 72, borderColor: colors.borderStrong, backgroundColor: colors.background},
  pressed: {opacity: opacities.pressed},
  text: {flexGrow: 1, flexShrink: 1},
}));
