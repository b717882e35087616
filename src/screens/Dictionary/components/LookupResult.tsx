import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {Notice} from '../../../components/molecules/Notice';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {CardDetails} from '../../../components/organisms/words/CardDetails';
import {WordHeader} from '../../../components/organisms/words/WordHeader';
import {EntryCard} from './EntryCard';
import {SaveSenseButton} from './SaveSenseButton';

interface LookupResultProps {
  /** In lower case. */
  word: string;
  result: Schemas['DictionaryLookup'];
  onSelect: (word: string) => void;
}

export function LookupResult(props: LookupResultProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'dictionary'});
  const {
    word,
    result: {mainEntry, entries},
  } = props;
  if (mainEntry === null) {
    return <UnknownWord {...props} />;
  }
  const otherEntries = entries
    .map(entry => ({
      ...entry,
      senses: entry.senses.filter(sense => sense.definition !== mainEntry.definition),
    }))
    .filter(entry => entry.senses.length > 0);
  return (
    <>
      {mainEntry.word.toLowerCase() !== word && (
        <Notice message={t('baseForm', {form: word, word: mainEntry.word})} />
      )}
      <Card gap="md">
        <WordHeader entry={mainEntry} />
        <CardDetails
          entry={mainEntry}
          action={otherEntries.length > 0 && <SaveSenseButton word={word} entry={mainEntry} />}
        />
      </Card>
      {otherEntries.length > 0 && (
        <>
          <SectionHeading title={t('meanings')} />
          {otherEntries.map((entry, index) => (
            <EntryCard key={index} entry={entry} form={word} />
          ))}
        </>
      )}
    </>
  );
}

function UnknownWord({word, result: {spellingSuggestions}, onSelect}: LookupResultProps) {
  const {t} = useTranslation('words', {keyPrefix: 'dictionary'});
  const texts = {title: t('notFound', {word}), message: t('notFoundMessage')};
  if (spellingSuggestions.length === 0) {
    return <EmptyState illustration="search" {...texts} />;
  }
  return (
    <>
      <Notice tone="neutral" {...texts} />
      <SectionHeading title={t('didYouMean')} />
      <ListGroup>
        {spellingSuggestions.map(suggestion => (
          <ListRow
            key={suggestion.word}
            title={suggestion.word}
            subtitle={suggestion.definition}
            subtitleLineCount={1}
            onPress={() => onSelect(suggestion.word)}
          />
        ))}
      </ListGroup>
    </>
  );
}
