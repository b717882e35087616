import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Tone} from '../../../theme/colors';
import type {LexiconEntry} from '../../../utils/wordCards';
import {Column} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {ExampleText} from './ExampleText';
import {SpeechBubble} from './SpeechBubble';
import {TranslationCard} from './TranslationCard';

interface CardDetailsProps {
  entry: LexiconEntry;
  /** The sentence that a saved word came from. */
  sentence?: string;
  translationTone?: Tone;
}

/** The back of a card: definition, translation and examples. */
export function CardDetails({entry, sentence, translationTone}: CardDetailsProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'card'});
  return (
    <Column gap="md">
      {entry.definition === '' ? (
        <Text color="textSecondary">{t('noDefinition')}</Text>
      ) : (
        <Text variant="label" weight="regular">
          {entry.definition}
        </Text>
      )}
      <TranslationCard translations={entry.translations} tone={translationTone} />
      {sentence ? <Example label={t('source')} text={sentence} entry={entry} /> : null}
      {entry.examples
        .filter(text => text !== sentence)
        .map(text => (
          <Example
            key={text}
            label={t(text.includes('\n') ? 'conversation' : 'example')}
            text={text}
            entry={entry}
          />
        ))}
    </Column>
  );
}

function Example({label, text, entry}: {label: string; text: string; entry: LexiconEntry}) {
  const turns = text.split('\n');
  return (
    <Column gap={turns.length > 1 ? 'sm' : 'xxs'}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {turns.length > 1 ? (
        turns.map((turn, index) => (
          <SpeechBubble key={index} isReply={index % 2 === 1}>
            <ExampleText text={turn} entries={[entry]} />
          </SpeechBubble>
        ))
      ) : (
        <ExampleText text={text} entries={[entry]} />
      )}
    </Column>
  );
}
