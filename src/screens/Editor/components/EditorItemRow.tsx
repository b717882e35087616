import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Icon} from '../../../components/atoms/Icon';
import {ItemTile} from '../../../components/atoms/ItemTile';
import {ListRow} from '../../../components/molecules/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {selectDraft} from '../../../store/editorDraftsSlice';
import {useAppSelector} from '../../../store/hooks';
import {formatRelativeDate} from '../../../utils/formatDate';
import {joinDetails} from '../../../utils/joinDetails';
import {formatItemKind} from '../model/itemTemplates';
import type {ListedItem} from '../model/listedItems';

export function EditorItemRow({
  item,
  onOpen,
}: {
  item: ListedItem;
  onOpen?: () => void;
}): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const hasDraft = useAppSelector(state => selectDraft(state, item.id) !== undefined);
  const date = item.scheduledAt ?? item.updatedAt;

  function openItem() {
    onOpen?.();
    navigation.navigate('EditorItem', {itemId: item.id});
  }

  return (
    <Card padding="none" onPress={openItem}>
      <ListRow
        title={item.title || t('untitled')}
        subtitle={joinDetails(
          item.goal && t(`common:goal.${item.goal}`),
          formatItemKind(item),
          date && formatRelativeDate(date),
        )}
        leading={<ItemTile item={item} />}
        trailing={
          hasDraft ? (
            <Badge tone="warning" label={t('list.unsaved')} />
          ) : (
            <Icon icon={ChevronRight} color="textSecondary" />
          )
        }
      />
    </Card>
  );
}
