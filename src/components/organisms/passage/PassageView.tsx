import {memo, type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {createStyles} from '../../../theme/createStyles';
import {formatLetter} from '../../../utils/formatLetter';
import {Card} from '../../atoms/Card';
import {Text} from '../../atoms/Text';
import {TranslationPanel, type WordSelection} from '../TranslationPanel';
import {createGlossSplitter, getSentenceId, splitSentences, type TextRun} from './passageText';

interface PassageViewProps {
  passage: Schemas['Passage'];
  /** The item's lexicon. Without it no word is underlined, as in a mock. */
  lexicon?: Schemas['LexiconEntryView'][];
  highlightedSentenceIds?: readonly string[];
  onSentencePress?: (sentenceId: string) => void;
  /** Reports the vertical offset of each paragraph within the card. */
  onParagraphLayout?: (paragraphIndex: number, offset: number) => void;
}

/** A reading passage whose glossed words open the translation panel. */
export const PassageView = memo(function PassageView({
  passage,
  lexicon,
  highlightedSentenceIds,
  onSentencePress,
  onParagraphLayout,
}: PassageViewProps): ReactElement {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  const [selection, setSelection] = useState<WordSelection | null>(null);
  const glosses = useMemo(
    () => lexicon?.filter(({key}) => passage.glosses.includes(key)) ?? [],
    [lexicon, passage],
  );
  const splitGlosses = useMemo(() => createGlossSplitter(glosses), [glosses]);
  const hints = [
    onSentencePress && t('passage.highlightHint'),
    glosses.length > 0 && t('passage.translateHint'),
  ].filter(Boolean);

  return (
    <Card gap="md" style={styles.card}>
      {passage.title !== '' && (
        <Text role="heading" variant="heading">
          {passage.title}
        </Text>
      )}
      {passage.paragraphs.map((paragraph, paragraphIndex) => (
        <Text
          key={paragraphIndex}
          variant="passage"
          onLayout={({nativeEvent}) => onParagraphLayout?.(paragraphIndex, nativeEvent.layout.y)}
        >
          {passage.isLettered && <Text weight="bold">{`${formatLetter(paragraphIndex)}  `}</Text>}
          {splitSentences(paragraph).map((sentence, index) => {
            const id = getSentenceId(paragraphIndex, index);
            return (
              <Sentence
                key={id}
                runs={splitGlosses(sentence)}
                isHighlighted={highlightedSentenceIds?.includes(id)}
                onPress={onSentencePress && (() => onSentencePress(id))}
                onWordPress={entry => setSelection({entry, sentence: sentence.trim()})}
              />
            );
          })}
        </Text>
      ))}
      {hints.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {hints.join(' ')}
        </Text>
      )}
      <TranslationPanel selection={selection} onClose={() => setSelection(null)} />
    </Card>
  );
});

interface SentenceProps {
  runs: TextRun[];
  isHighlighted?: boolean;
  onPress?: () => void;
  onWordPress: (entry: Schemas['LexiconEntryView']) => void;
}

function Sentence({runs, isHighlighted, onPress, onWordPress}: SentenceProps) {
  const styles = useStyles();
  return (
    // Without `role`, a pressable Text is announced as a link.
    <Text
      role="none"
      suppressHighlighting
      onPress={onPress}
      style={isHighlighted && styles.highlighted}
    >
      {runs.map(({text, entry}, index) =>
        entry ? (
          <Text
            key={index}
            role="link"
            weight="semibold"
            onPress={() => onWordPress(entry)}
            style={styles.gloss}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  card: {padding: spacing.lg + spacing.xs},
  highlighted: {color: colors.onAccent, backgroundColor: colors.accentSoft},
  gloss: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.warning,
  },
}));
