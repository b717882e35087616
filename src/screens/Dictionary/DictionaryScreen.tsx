import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useDictionaryLookup} from '../../api/dictionary';
import type {Schemas} from '../../api/types';
import {SearchField} from '../../components/molecules/SearchField';
import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {QueryView} from '../../components/organisms/QueryView';
import {AddWordButton} from '../../components/organisms/words/AddWordButton';
import {findExampleSentence} from '../../components/organisms/words/senses';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAppDispatch} from '../../store/hooks';
import {addRecentLookup} from '../../store/vocabularySlice';
import {LookupResult} from './components/LookupResult';
import {RecentLookups} from './components/RecentLookups';
import {Suggestions} from './components/Suggestions';

/** A lexicon entry that is only a gloss has no example, but the dictionary may have one. */
function findExample({mainEntry, entries}: Schemas['DictionaryLookup']): string {
  const sense = entries.find(entry => entry.partOfSpeech === mainEntry?.partOfSpeech)?.senses[0];
  return findExampleSentence([mainEntry, sense].flatMap(source => source?.examples ?? []));
}

export function DictionaryScreen(): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'dictionary'});
  const dispatch = useAppDispatch();
  const [search, setSearch] = useState({text: '', isSubmitted: false});
  const word = search.text.trim().toLowerCase();
  const lookup = useDictionaryLookup(search.isSubmitted ? word : '');
  const entry = lookup.data?.mainEntry;
  const sentence = lookup.data ? findExample(lookup.data) : '';

  useEffect(() => {
    if (entry) {
      dispatch(addRecentLookup(word));
    }
  }, [dispatch, entry, word]);

  function submitSearch(text: string) {
    Keyboard.dismiss();
    setSearch({text, isSubmitted: true});
  }

  return (
    <StackScreen
      title={t('title')}
      footer={entry && <AddWordButton word={word} sentence={sentence} />}
    >
      <SearchField
        label={t('search')}
        value={search.text}
        autoFocus
        onChangeText={text => setSearch({text, isSubmitted: false})}
        onSubmitEditing={() => submitSearch(search.text)}
      />
      {word === '' && <RecentLookups onSelect={submitSearch} />}
      {word !== '' && !search.isSubmitted && <Suggestions prefix={word} onSelect={submitSearch} />}
      {word !== '' && search.isSubmitted && (
        <QueryView query={lookup} skeleton={<SkeletonCard lineCount={8} />}>
          {result => (
            <LookupResult key={word} word={word} result={result} onSelect={submitSearch} />
          )}
        </QueryView>
      )}
    </StackScreen>
  );
}
