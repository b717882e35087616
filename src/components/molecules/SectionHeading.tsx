import type {ReactElement, ReactNode} from 'react';

import {createStyles} from '../../theme/createStyles';
import type {ButtonAction} from '../atoms/Button';
import {Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {TextButton} from '../atoms/TextButton';

type SectionHeadingProps = {title: string; action?: ButtonAction; trailing?: ReactNode};

export function SectionHeading({title, action, trailing}: SectionHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton label={action.label} icon={action.icon} onPress={action.onPress} />}
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  row: {minHeight: sizes.touchTarget, marginBottom: -spacing.sm},
  title: {flex: 1},
}));
