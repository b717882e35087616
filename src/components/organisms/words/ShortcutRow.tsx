import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useWindowClass} from '../../../hooks/useWindowClass';
import {sizes} from '../../../theme/metrics';
import {Card} from '../../atoms/Card';
import {IconTile, type IconTileProps} from '../../atoms/IconTile';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';

type Shortcut = IconTileProps & {title: string; subtitle: string; onPress: () => void};

export function ShortcutRow({shortcuts}: {shortcuts: Shortcut[]}): ReactElement {
  const {isNarrow} = useWindowClass();
  return (
    <Row gap="sm" align="stretch">
      {shortcuts.map(({title, subtitle, onPress, ...tile}) => (
        <Card
          key={title}
          padding="md"
          gap="sm"
          style={[styles.card, !isNarrow && styles.wideCard]}
          onPress={onPress}
        >
          <IconTile {...tile} size={sizes.chip} />
          <Column style={styles.labels}>
            <Text variant="labelSmall">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  wideCard: {flexDirection: 'row', alignItems: 'center'},
  labels: {flexShrink: 1},
});
