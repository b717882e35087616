import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDictionaryLookup} from '../../../api/dictionary';
import {joinDetails} from '../../../utils/joinDetails';
import {createEmptyEntry, type LexiconEntry} from '../../../utils/wordCards';
import {Card} from '../../atoms/Card';
import {Column, Row} from '../../atoms/Layout';
import {SelectionMark} from '../../atoms/SelectionMark';
import {Text} from '../../atoms/Text';
import {BottomSheet} from '../BottomSheet';
import {QueryView} from '../QueryView';
import {ExampleText} from './ExampleText';
import {findExampleSentence, isSameSense, listSenses} from './senses';
import type {WordSource} from './useSavedWord';

interface SenseSheetProps extends WordSource {
  onSelect: (entry: LexiconEntry) => void;
  onClose: () => void;
}

/** Lists the dictionary's senses of `word` under its sentence, with `entry` selected. */
export function SenseSheet({
  word,
  sentence,
  entry,
  onSelect,
  onClose,
}: SenseSheetProps): ReactElement {
  const {t} = useTranslation('words');
  const query = useDictionaryLookup(word);
  const title = t('senses.title');

  function renderSense(sense: LexiconEntry, index: number) {
    return (
      <SenseOption
        key={index}
        sense={sense}
        isSelected={entry !== null && isSameSense(sense, entry)}
        onPress={() => {
          onClose();
          onSelect(sense);
        }}
      />
    );
  }

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      {sentence !== '' && (
        <Card variant="muted" padding="md">
          <ExampleText text={sentence} entries={[entry ?? createEmptyEntry(word)]} />
        </Card>
      )}
      <QueryView
        query={query}
        isEmpty={lookup => lookup.mainEntry === null}
        empty={<Text color="textSecondary">{t('dictionary.notFound', {word})}</Text>}
      >
        {lookup => (
          <Column role="radiogroup" aria-label={title} gap="sm">
            {listSenses(lookup, word).map(renderSense)}
          </Column>
        )}
      </QueryView>
    </BottomSheet>
  );
}

type SenseOptionProps = {sense: LexiconEntry; isSelected: boolean; onPress: () => void};

function SenseOption({sense, isSelected, onPress}: SenseOptionProps) {
  const {t} = useTranslation();
  const {word, partOfSpeech, definition, examples} = sense;
  const example = findExampleSentence(examples);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'default'}
      padding="md"
      onPress={onPress}
    >
      <Row gap="md">
        <Column flex={1} gap="xxs">
          <Text variant="badge" tone="vocabulary">
            {joinDetails(word, partOfSpeech && t(`partOfSpeech.${partOfSpeech}`))}
          </Text>
          <Text>{definition}</Text>
          {example !== '' && <Text variant="caption" color="textSecondary">{`“${example}”`}</Text>}
        </Column>
        <SelectionMark isSelected={isSelected} />
      </Row>
    </Card>
  );
}
