import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLexiconSearch} from '../../api/editorLexicon';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {SelectionMark} from '../../components/atoms/SelectionMark';
import {ButtonRow} from '../../components/molecules/ButtonRow';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListRow} from '../../components/molecules/ListRow';
import {SearchField} from '../../components/molecules/SearchField';
import {QueryView} from '../../components/organisms/QueryView';
import {ScreenList} from '../../components/templates/ScreenList';
import {StackScreen} from '../../components/templates/StackScreen';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {RootScreenProps} from '../../navigation/types';
import {toggleValue} from '../../utils/toggleValue';
import {useDraft} from './hooks/useDraft';
import {describeEntry} from './model/entries';
import {type Field, findField} from './model/field';

/** Chooses the lexicon entries of the word list at `path`. */
export function EditorLexiconScreen({
  route,
  navigation,
}: RootScreenProps<'EditorLexicon'>): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const {root} = useDraft(route.params.itemId);
  const keys = root && findField<string[]>(root, route.params.path);
  const [searchText, setSearchText] = useState('');
  const query = useLexiconSearch(useDebouncedValue(searchText));
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('entry.new')}
        onPress={() =>
          navigation.navigate('EditorEntry', {...route.params, word: searchText.trim()})
        }
      />
      <Button label={t('common:actions.done')} onPress={navigation.goBack} />
    </ButtonRow>
  );
  return (
    <StackScreen title={t('words.add')} body="fixed" footer={footer}>
      <SearchField label={t('words.search')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={query}>
        {entries => (
          <ScreenList
            data={entries}
            pagination={query}
            renderItem={({item}) => keys && <EntryOption entry={item} keys={keys} />}
            ListEmptyComponent={
              <EmptyState
                illustration="search"
                title={t('words.noMatchTitle')}
                message={t('words.noMatchMessage')}
              />
            }
          />
        )}
      </QueryView>
    </StackScreen>
  );
}

function EntryOption({entry, keys}: {entry: Schemas['LexiconEntryView']; keys: Field<string[]>}) {
  const isSelected = keys.value.includes(entry.key);
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'default'}
      padding="none"
      onPress={() => keys.setValue(toggleValue(keys.value, entry.key))}
    >
      <ListRow
        title={entry.word}
        subtitle={describeEntry(entry)}
        trailing={<SelectionMark isSelected={isSelected} />}
      />
    </Card>
  );
}
