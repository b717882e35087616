import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme/metrics';
import {Card} from '../../atoms/Card';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';

type FeedbackCardProps = {title: string; actions?: ReactNode; children: ReactNode};

export function FeedbackCard({title, actions, children}: FeedbackCardProps): ReactElement {
  return (
    <Card gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="label" weight="bold" style={styles.title}>
          {title}
        </Text>
        {Boolean(actions) && (
          <Row gap="sm" style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flexShrink: 1},
  // Offsets the touch area around small buttons.
  actions: {marginVertical: -spacing.xs},
});
