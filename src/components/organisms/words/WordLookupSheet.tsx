import BookA from 'lucide-react-native/icons/book-a';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDictionaryLookup} from '../../../api/dictionary';
import {createStyles} from '../../../theme/createStyles';
import {createEmptyEntry, type LexiconEntry} from '../../../utils/wordCards';
import {Button} from '../../atoms/Button';
import {Card} from '../../atoms/Card';
import {Skeleton} from '../../atoms/Skeleton';
import {Text} from '../../atoms/Text';
import {TextButton} from '../../atoms/TextButton';
import {BottomSheet} from '../BottomSheet';
import {findSentenceAt} from '../passage/passageText';
import {AddWordButton} from './AddWordButton';
import {CardDetails} from './CardDetails';
import {listSenses} from './senses';
import {SenseSheet} from './SenseSheet';
import {WordHeader} from './WordHeader';

/** Splitting by this pattern puts the words, without a possessive ending, at the odd indexes. */
const WORD_PATTERN = /([a-zà-öø-ÿ]+(?:['’](?!s\b)[a-z]+)?)/i;
const DEFINITION_HEIGHT = 44;

type WordLookupSheetProps = {text: string; onClose: () => void};

/** Lets the learner choose any word of `text`, read its meaning and save it. */
export function WordLookupSheet({text, onClose}: WordLookupSheetProps): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const [selection, setSelection] = useState<{index: number; sense?: LexiconEntry}>({index: -1});
  const [isChoosingSense, setIsChoosingSense] = useState(false);
  const tokens = text.split(WORD_PATTERN);
  const word = tokens[selection.index] ?? '';
  const sentence = findSentenceAt(text, tokens.slice(0, selection.index).join('').length);
  const lookup = useDictionaryLookup(word);
  const senses = lookup.data ? listSenses(lookup.data, word) : [];
  const entry = selection.sense ?? senses[0];

  if (isChoosingSense && entry) {
    return (
      <SenseSheet
        word={word}
        sentence={sentence}
        entry={entry}
        onSelect={sense => setSelection({...selection, sense})}
        onClose={() => setIsChoosingSense(false)}
      />
    );
  }
  return (
    <BottomSheet
      isVisible
      title={t('dictionary.search')}
      header={word ? <WordHeader entry={entry ?? createEmptyEntry(word)} /> : undefined}
      footer={
        word ? (
          <AddWordButton word={word} sentence={sentence} entry={entry} />
        ) : (
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
        )
      }
      onClose={onClose}
    >
      {entry ? <CardDetails entry={{...entry, examples: []}} /> : <LookupStatus word={word} />}
      {senses.length > 1 && (
        <TextButton
          icon={BookA}
          label={t('senses.choose')}
          onPress={() => setIsChoosingSense(true)}
        />
      )}
      <WordPicker
        tokens={tokens}
        selectedIndex={selection.index}
        onSelect={index => setSelection({index})}
      />
    </BottomSheet>
  );
}

/** Says why there is no definition to show. */
function LookupStatus({word}: {word: string}) {
  const {t} = useTranslation('words', {keyPrefix: 'dictionary'});
  const lookup = useDictionaryLookup(word);
  if (lookup.isLoading) {
    return <Skeleton height={DEFINITION_HEIGHT} />;
  }
  const failureMessage = lookup.data ? t('notFound', {word}) : t('unreachable');
  return <Text color="textSecondary">{word ? failureMessage : t('pickWord')}</Text>;
}

type WordPickerProps = {tokens: string[]; selectedIndex: number; onSelect: (index: number) => void};

function WordPicker({tokens, selectedIndex, onSelect}: WordPickerProps) {
  const styles = useStyles();
  return (
    <Card variant="muted" padding="md">
      <Text variant="passage">
        {tokens.map((token, index) =>
          index % 2 === 0 ? (
            token
          ) : (
            <Text
              key={index}
              role="link"
              style={index === selectedIndex && styles.selected}
              onPress={() => onSelect(index)}
            >
              {token}
            </Text>
          ),
        )}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  selected: {color: colors.onAccent, backgroundColor: colors.accentSoft},
}));
