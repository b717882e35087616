import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {useOpenItem} from '../../hooks/useOpenItem';
import {formatDuration} from '../../utils/formatDuration';
import {formatItemFormat} from '../../utils/formatItemFormat';
import {joinDetails} from '../../utils/joinDetails';
import {Badge} from '../atoms/Badge';
import {Card} from '../atoms/Card';
import {Icon} from '../atoms/Icon';
import {ItemTile} from '../atoms/ItemTile';
import {Row} from '../atoms/Layout';
import {ListRow} from './ListRow';

type ItemRowProps = {
  item: Schemas['ItemSummary'];
  /** Replaces "format · duration · topic". */
  subtitle?: string;
  /** Names the exam in the subtitle, for a list that mixes exams. */
  isExamVisible?: boolean;
  /** For example "New" or a best score. */
  badge?: string;
  /** Replaces the chevron of an unlocked item. It must not be a button. */
  trailing?: ReactNode;
  /** Spans the card below the row. */
  footer?: ReactNode;
  /** The default opens the item, or Plans if it is locked. */
  onPress?: () => void;
};

export function ItemRow({
  item,
  subtitle,
  isExamVisible = false,
  badge,
  trailing,
  footer,
  onPress,
}: ItemRowProps): ReactElement {
  const {t} = useTranslation();
  const openItem = useOpenItem();
  const details = joinDetails(
    isExamVisible && item.exam && t(`exam.${item.exam}`),
    formatItemFormat(item),
    item.kind === 'deck'
      ? t('wordCount', {count: item.wordCount})
      : item.durationSeconds > 0 && formatDuration(item.durationSeconds),
    item.topic,
  );
  const chevron = badge === undefined && <Icon icon={ChevronRight} color="textSecondary" />;
  return (
    <Card padding="none" onPress={onPress ?? (() => openItem(item))}>
      <ListRow
        title={item.title}
        subtitle={subtitle ?? details}
        leading={<ItemTile item={item} />}
        trailing={
          <Row gap="sm">
            {badge !== undefined && <Badge label={badge} />}
            {item.isLocked ? (
              <Icon icon={Lock} color="textSecondary" label={t('item.locked')} />
            ) : (
              (trailing ?? chevron)
            )}
          </Row>
        }
      />
      {footer}
    </Card>
  );
}
