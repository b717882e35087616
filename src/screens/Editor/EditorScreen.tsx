import {useQueryClient} from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {editorKeys, type ListStatus, useEditorItems} from '../../api/editorItems';
import {Button} from '../../components/atoms/Button';
import {IconButton} from '../../components/atoms/IconButton';
import {ChipRow} from '../../components/molecules/ChipRow';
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
import {listUnsavedItems} from './model/listedItems';

const STATUSES = ['draft', 'scheduled', 'published', 'retired'] as const;

export function EditorScreen(): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const [status, setStatus] = useState<ListStatus>('draft');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [newItemRequest, setNewItemRequest] = useState<NewItemRequest | null>(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const query = useEditorItems(status, search);
  const queryClient = useQueryClient();
  const drafts = useAppSelector(selectDrafts);
  const unsavedItems = status === 'draft' ? listUnsavedItems(drafts, search) : [];
  const savedItems = query.data?.filter(item => !unsavedItems.some(({id}) => id === item.id)) ?? [];
  const isSearching = searchText !== null;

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
        !isSearching && (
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
        data={[...unsavedItems, ...savedItems]}
        renderItem={({item}) => <EditorItemRow item={item} />}
        pagination={query}
        onRefresh={() => queryClient.invalidateQueries({queryKey: editorKeys.lists})}
        ListHeaderComponent={
          <>
            {!isSearching && <ReleaseCalendar onAddItem={setNewItemRequest} />}
            <ChipRow
              label={t('list.status')}
              options={STATUSES.map(value => ({
                value,
                label: t(value === 'draft' ? 'list.drafts' : `status.${value}`),
              }))}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        ListEmptyComponent={query.data && <EmptyList status={status} hasSearch={search !== ''} />}
        {...(!query.data && {ListFooterComponent: <QueryFallback query={query} />})}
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
