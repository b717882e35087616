import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useProfile} from '../../api/profile';
import type {Schemas} from '../../api/types';
import {joinDetails} from '../../utils/joinDetails';
import {Card} from '../atoms/Card';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {SpeakButton} from '../molecules/SpeakButton';
import {BottomSheet} from './BottomSheet';

export interface WordSelection {
  entry: Schemas['LexiconEntryView'];
  /** The sentence in which the learner tapped the word. */
  sentence: string;
}

interface TranslationPanelProps {
  /** Null hides the panel. */
  selection: WordSelection | null;
  onClose: () => void;
}

export function TranslationPanel({selection, onClose}: TranslationPanelProps): ReactElement | null {
  if (selection === null) {
    return null;
  }
  const {entry} = selection;
  return (
    <BottomSheet
      isVisible
      title={entry.word}
      header={<WordHeader entry={entry} />}
      onClose={onClose}
    >
      <TranslationCard translations={entry.translations} />
      <Text>{entry.definition}</Text>
    </BottomSheet>
  );
}

function WordHeader({entry}: Pick<WordSelection, 'entry'>) {
  const {t} = useTranslation('tests');
  const {word, ipa, partOfSpeech} = entry;
  return (
    <Row gap="sm">
      <Column flex={1}>
        <Text role="heading" variant="title" numberOfLines={2} adjustsFontSizeToFit>
          {word}
        </Text>
        <Text variant="caption" font="system" color="textSecondary">
          {joinDetails(
            ipa && `/${ipa}/`,
            partOfSpeech && t(`translation.partOfSpeech.${partOfSpeech}`),
          )}
        </Text>
      </Column>
      <SpeakButton text={word} />
    </Row>
  );
}

/** The translation in the profile's language. */
export function TranslationCard({
  translations,
}: {
  translations: Schemas['Translations'];
}): ReactElement | null {
  const {t} = useTranslation();
  const language = useProfile().data?.translationLang;
  if (!language || translations[language] === '') {
    return null;
  }
  const isRightToLeft = language === 'ar';
  const textProps = {
    font: 'system',
    accessibilityLanguage: language,
    align: isRightToLeft ? 'right' : 'left',
    style: {writingDirection: isRightToLeft ? 'rtl' : 'ltr'},
  } as const;
  return (
    <Card tone="reading" padding="md" gap="xxs">
      <Text {...textProps} variant="caption" color="textSecondary">
        {t(`languageNativeName.${language}`)}
      </Text>
      <Text {...textProps} variant="heading" weight="bold">
        {translations[language]}
      </Text>
    </Card>
  );
}
