import Puzzle from 'lucide-react-native/icons/puzzle';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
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

/** Opens the activities on one deck or, without `itemId`, on the weakest cards of all. */
export function ActivityShortcuts({itemId}: {itemId?: string}): ReactElement {
  const {t} = useTranslation('words');
  const navigation = useAppNavigation();
  return (
    <ShortcutRow
      shortcuts={[
        {
          title: t('match.title'),
          subtitle: t('match.description'),
          icon: Puzzle,
          tone: 'reading',
          onPress: () => navigation.navigate('MatchActivity', {itemId}),
        },
        {
          title: t('cloze.title'),
          subtitle: t('cloze.description'),
          icon: TextCursorInput,
          tone: 'writing',
          onPress: () => navigation.navigate('ClozeActivity', {itemId}),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  wideCard: {flexDirection: 'row', alignItems: 'center'},
  labels: {flexShrink: 1},
});
