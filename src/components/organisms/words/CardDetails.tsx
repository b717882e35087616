import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Tone} from '../../../theme/colors';
import {isDialogue, type LexiconEntry} from '../../../utils/wordCards';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {ExampleText} from './ExampleText';
import {SpeechBubble} from './SpeechBubble';
import {TranslationCard} from './TranslationCard';

interface CardDetailsProps {
  entry: LexiconEntry;
  /** The sentence that a saved word came from. */
  sentence?: string;
  translationTone?: Tone;
  /** A button beside the definition. */
  action?: ReactNode;
}

/** The back of a card: definition, translation and examples. */
export function CardDetails({
  entry,
  sentence,
  translationTone,
  action,
}: CardDetailsProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'card'});
  const turns = entry.examples.filter(isDialogue).flatMap(text => text.split('\n'));
  const sentences = entry.examples.filter(text => !isDialogue(text));
  // A word saved from the dictionary has one of its own examples as its sentence.
  const sources = sentence && !sentences.includes(sentence) ? [sentence] : [];
  return (
    <Column gap="md">
      {entry.definition === '' ? (
        <Text color="textSecondary">{t('noDefinition')}</Text>
      ) : (
        <Row gap="sm">
          <Column flex={1}>
            <Text variant="label" weight="regular">
              {entry.definition}
            </Text>
          </Column>
          {action}
        </Row>
      )}
      <TranslationCard translations={entry.translations} tone={translationTone} />
      <Examples label={t('source')} texts={sources} entry={entry} />
      <Examples label={t('conversation')} texts={turns} entry={entry} isConversation />
      <Examples label={t('example', {count: sentences.length})} texts={sentences} entry={entry} />
    </Column>
  );
}

type ExamplesProps = {
  label: string;
  texts: string[];
  entry: LexiconEntry;
  isConversation?: boolean;
};

function Examples({label, texts, entry, isConversation}: ExamplesProps) {
  if (texts.length === 0) {
    return null;
  }
  return (
    <Column gap={isConversation ? 'sm' : 'xs'}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {texts.map((text, index) =>
        isConversation ? (
          <SpeechBubble key={index} isReply={index % 2 === 1}>
            <ExampleText text={text} entries={[entry]} />
          </SpeechBubble>
        ) : (
          <ExampleText key={index} text={text} entries={[entry]} />
        ),
      )}
    </Column>
  );
}
