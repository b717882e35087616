import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDictionaryLookup} from '../../../api/dictionary';
import {createStyles} from '../../../theme/createStyles';
import {createEmptyEntry} from '../../../utils/wordCards';
import {Button} from '../../atoms/Button';
import {Card} from '../../atoms/Card';
import {Skeleton} from '../../atoms/Skeleton';
import {Text} from '../../atoms/Text';
import {BottomSheet} from '../BottomSheet';
import {findSentenceAt} from '../passage/passageText';
import {AddWordButton} from './AddWordButton';
import {CardDetails} from './CardDetails';
import {WordHeader} from './WordHeader';

/** Splitting by this pattern puts the words, without a possessive ending, at the odd indexes. */
const WORD_PATTERN = /([a-zà-öø-ÿ]+(?:['’](?!s\b)[a-z]+)?)/i;
const DEFINITION_HEIGHT = 44;

/** Lets the learner choose any word of `text`, read its meaning and save it. */
export function WordLookupSheet({
  text,
  onClose,
}: {
  text: string;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const tokens = text.split(WORD_PATTERN);
  const word = tokens[selectedIndex] ?? '';
  const lookup = useDictionaryLookup(word);
  const entry = lookup.data?.mainEntry;
  const sentence = findSentenceAt(text, tokens.slice(0, selectedIndex).join('').length);
  const failureMessage = lookup.data
    ? t('dictionary.notFound', {word})
    : t('dictionary.unreachable');
  return (
    <BottomSheet
      isVisible
      title={t('dictionary.search')}
      header={word ? <WordHeader entry={entry ?? createEmptyEntry(word)} /> : undefined}
      footer={
        word ? (
          <AddWordButton word={word} sentence={sentence} />
        ) : (
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
        )
      }
      onClose={onClose}
    >
      {lookup.isLoading && <Skeleton height={DEFINITION_HEIGHT} />}
      {entry && <CardDetails entry={{...entry, examples: []}} />}
      {!entry && !lookup.isLoading && (
        <Text color="textSecondary">{word ? failureMessage : t('dictionary.pickWord')}</Text>
      )}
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
                onPress={() => setSelectedIndex(index)}
              >
                {token}
              </Text>
            ),
          )}
        </Text>
      </Card>
    </BottomSheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  selected: {color: colors.onAccent, backgroundColor: colors.accentSoft},
}));
