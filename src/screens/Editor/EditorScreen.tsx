import {useQueryClient} from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {editorKeys, type ListStatus, useEditorItems} from '../../api/editorItems';
import {getErrorCode} from '../../api/errors';
import {Button} from '../../components/atoms/Button';
import {IconButton} from '../../components/atoms/IconButton';
import {EmptyState} from '../../components/molecules/EmptyState';
import {SearchField} from '../../components/molecules/SearchField';
import {QueryFallback} from '../../components/organisms/QueryView';
import {ScreenList} from '../../components/templates/ScreenList';
import {StackScreen} from '../../components/templates/StackScreen';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {selectDrafts} from '../../store/editorDraftsSlice';
import {useAppSelector} from '../../store/hooks';
import {EditorItemRow} from './components/EditorItemRow';
import {type NewItemRequest, NewItemSheet} from './components/NewItemSheet';
import {ReleaseCalendar} from './components/ReleaseCalendar';
import {StatusFilter} from './components/StatusFilter';
import {type ListedItem, listUnsavedItems} from './model/listedItems';

/** Among the drafts, the phone's unsaved version of an item comes first and replaces the saved one. */
function useListedItems(
  savedItems: ListedItem[],
  status: ListStatus,
  search: string,
): ListedItem[] {
  const drafts = useAppSelector(selectDrafts);
  const unsavedItems = status === 'draft' ? listUnsavedItems(drafts, search) : [];
  return [
    ...unsavedItems,
    ...savedItems.filter(item => !unsavedItems.some(({id}) => id === item.id)),
  ];
}

export function EditorScreen(): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const [status, setStatus] = useState<ListStatus>('draft');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [newItemRequest, setNewItemRequest] = useState<NewItemRequest | null>(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const query = useEditorItems(status, search);
  const queryClient = useQueryClient();
  const items = useListedItems(query.data ?? [], status, search);
  const isSearching = searchText !== null;
  const canCreate = !isSearching && getErrorCode(query.error) !== 'editor_required';

  return (
    <StackScreen
      title={t('title')}
      body="fixed"
      actions={
        <IconButton
          icon={isSearching ? X : Search}
          label={t(`common:actions.${isSearching ? 'close' : 'search'}`)}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
      footer={
        canCreate && (
          <Button icon={Plus} label={t('actions.newItem')} onPress={() => setNewItemRequest({})} />
        )
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          label={t('list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ScreenList
        data={items}
        renderItem={({item}) => <EditorItemRow item={item} />}
        pagination={query}
        onRefresh={() => queryClient.invalidateQueries({queryKey: editorKeys.lists})}
        ListHeaderComponent={
          <>
            {!isSearching && <ReleaseCalendar onAddItem={setNewItemRequest} />}
            <StatusFilter value={status} onChange={setStatus} />
          </>
        }
        ListEmptyComponent={query.data && <EmptyList status={status} hasSearch={search !== ''} />}
        {...(!query.data && {
          ListFooterComponent: <QueryFallback query={query} />,
          ListFooterComponentStyle: styles.fallback,
        })}
      />
      {newItemRequest && (
        <NewItemSheet {...newItemRequest} onClose={() => setNewItemRequest(null)} />
      )}
    </StackScreen>
  );
}

function EmptyList({status, hasSearch}: {status: ListStatus; hasSearch: boolean}) {
  const {t} = useTranslation('editor', {keyPrefix: 'list'});
  return hasSearch ? (
    <EmptyState illustration="search" title={t('noMatchTitle')} message={t('noMatchMessage')} />
  ) : (
    <EmptyState
      illustration="test"
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
    />
  );
}

const styles = StyleSheet.create({fallback: {flexGrow: 1}});
