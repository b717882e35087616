import type {ReactElement} from 'react';

import type {Tone} from '../../theme/colors';
import {createStyles} from '../../theme/createStyles';
import {sizes} from '../../theme/metrics';
import {Card, type CardProps} from '../atoms/Card';
import {Icon, type IconComponent} from '../atoms/Icon';
import {Text} from '../atoms/Text';

type StatusPillProps = Pick<CardProps, 'role' | 'aria-label'> & {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
};

/** A read-only capsule for a header, such as a timer or "3 / 8". */
export function StatusPill({label, icon, tone, ...props}: StatusPillProps): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible {...props} tone={tone} padding="none" style={styles.pill}>
      {icon && <Icon icon={icon} size={sizes.iconSmall} tone={tone} />}
      <Text variant="labelSmall" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
  },
  label: {fontVariant: ['tabular-nums']},
}));
