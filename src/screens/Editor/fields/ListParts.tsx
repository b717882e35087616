import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import {Children, type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, type ButtonAction} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {spacing} from '../../../theme/metrics';

const ROW_PAGE_SIZE = 50;

export function AddButton(action: ButtonAction): ReactElement {
  return <Button variant="secondary" size="medium" icon={Plus} {...action} />;
}

export function RemoveButton({name, onPress}: {name: string; onPress: () => void}): ReactElement {
  const {t} = useTranslation('editor');
  return (
    <IconButton
      variant="ghost"
      icon={CircleMinus}
      label={t('actions.remove', {name})}
      onPress={onPress}
    />
  );
}

/** Lays inputs side by side at equal widths. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, child => child && <Column flex={1}>{child}</Column>)}
    </Row>
  );
}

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

/** Mounts rows a page at a time, because a virtualised list cannot be inside a scrolling form. */
export function PagedGroup({children}: {children: ReactNode[]}): ReactElement | null {
  const {t} = useTranslation('editor');
  const [visibleCount, setVisibleCount] = useState(ROW_PAGE_SIZE);
  const hiddenCount = children.length - visibleCount;
  return children.length === 0 ? null : (
    <ListGroup>
      {children.slice(0, visibleCount)}
      {hiddenCount > 0 && (
        <Button
          variant="ghost"
          label={t('actions.showMore', {count: Math.min(hiddenCount, ROW_PAGE_SIZE)})}
          onPress={() => setVisibleCount(visibleCount + ROW_PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  removableHeader: {marginVertical: -spacing.sm, marginRight: -spacing.sm},
});
