import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/atoms/Card';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {spacing} from '../../../theme/metrics';
import {RemoveButton} from './FormButtons';

/** The inputs of one list entry that is edited in place. */
export function EntryCard({
  title,
  onRemove,
  children,
}: {
  title: string;
  onRemove?: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <Card role="group" aria-label={title} padding="md" gap="md">
      <Row justify="space-between" style={onRemove && styles.removableHeader}>
        <Text variant="label" weight="bold">
          {title}
        </Text>
        {onRemove && <RemoveButton name={title} onPress={onRemove} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  removableHeader: {marginVertical: -spacing.sm, marginRight: -spacing.sm},
});
