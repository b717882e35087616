import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {TextButton} from '../../../components/atoms/TextButton';
import {createSenseEntry} from '../../../components/organisms/words/senses';
import {sizes} from '../../../theme/metrics';
import {SaveSenseButton} from './SaveSenseButton';

const COLLAPSED_SENSE_COUNT = 3;

interface EntryCardProps {
  entry: Schemas['DictionaryEntryView'];
  /** The word as it was looked up. */
  form: string;
}

/** The numbered senses of one part of speech. */
export function EntryCard({entry, form}: EntryCardProps): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_SENSE_COUNT);
  const {word, ipa, partOfSpeech, senses} = entry;
  return (
    <Card gap="md">
      <Row gap="sm" wrap>
        <Text variant="label">{word}</Text>
        <Badge
          tone="vocabulary"
          label={
            partOfSpeech ? t(`common:partOfSpeech.${partOfSpeech}`) : t('dictionary.grammarWord')
          }
        />
        {ipa !== null && (
          <Text variant="caption" font="system" color="textSecondary">{`/${ipa}/`}</Text>
        )}
      </Row>
      {senses.slice(0, visibleCount).map((sense, index) => (
        <Row key={index} gap="xs" align="flex-start">
          <Text weight="bold" tone="vocabulary" style={{minWidth: sizes.icon}}>
            {String(index + 1)}
          </Text>
          <SenseDetails sense={sense} />
          <SaveSenseButton word={form} entry={createSenseEntry(entry, sense, form)} />
        </Row>
      ))}
      {senses.length > visibleCount && (
        <TextButton
          icon={ChevronDown}
          label={t('dictionary.moreSenses', {count: senses.length - visibleCount})}
          onPress={() => setVisibleCount(senses.length)}
        />
      )}
    </Card>
  );
}

function SenseDetails({
  sense: {definition, examples, synonyms},
}: {
  sense: Schemas['DictionarySense'];
}) {
  const {t} = useTranslation('words');
  return (
    <Column flex={1} gap="xxs">
      <Text>{definition}</Text>
      {examples.map(example => (
        <Text key={example} variant="caption" color="textSecondary">{`“${example}”`}</Text>
      ))}
      {synonyms.length > 0 && (
        <Text variant="caption" tone="vocabulary">
          {t('dictionary.similar', {words: synonyms.join(', ')})}
        </Text>
      )}
    </Column>
  );
}
