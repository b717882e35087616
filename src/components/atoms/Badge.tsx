import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

type BadgeProps = {label: string; tone?: Tone; icon?: IconComponent};

export function Badge({label, tone = 'accent', icon}: BadgeProps): ReactElement {
  const {tones} = useTheme();
  const styles = useStyles();
  return (
    // The row wrapper keeps the capsule at its content width inside a stretching column.
    <View style={styles.wrapper}>
      <View style={[styles.capsule, {backgroundColor: tones[tone].background}]}>
        {icon && <Icon icon={icon} size={14} tone={tone} />}
        <Text variant="badge" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  wrapper: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  capsule: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  label: {flexShrink: 1},
}));
