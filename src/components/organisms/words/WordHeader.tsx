import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useMaxTitleScale} from '../../../hooks/useMaxTitleScale';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {joinDetails} from '../../../utils/joinDetails';
import type {LexiconEntry} from '../../../utils/wordCards';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {SpeakButton} from '../../molecules/SpeakButton';

/** Words of this length overflow a line at the next larger size. */
const LONG_WORD_PATTERN = /\S{11}/;
const NARROW_LONG_WORD_PATTERN = /\S{9}/;

interface WordTitleProps {
  entry: LexiconEntry;
  isLarge?: boolean;
  align?: 'center';
}

/** A word above its pronunciation and part of speech. */
export function WordTitle({
  entry: {word, ipa, partOfSpeech},
  isLarge,
  align,
}: WordTitleProps): ReactElement {
  const {t} = useTranslation();
  const {isNarrow} = useWindowClass();
  const maxTitleScale = useMaxTitleScale();
  const isLong = (isNarrow ? NARROW_LONG_WORD_PATTERN : LONG_WORD_PATTERN).test(word);
  const largeVariant = isLong ? 'title' : 'score';
  const smallVariant = isLong && isNarrow ? 'heading' : 'title';
  return (
    <Column gap="xxs">
      <Text
        role="heading"
        variant={isLarge ? largeVariant : smallVariant}
        align={align}
        maxFontSizeMultiplier={maxTitleScale}
      >
        {word}
      </Text>
      <Text
        variant={isLarge ? 'body' : 'caption'}
        font="system"
        color="textSecondary"
        align={align}
      >
        {joinDetails(ipa && `/${ipa}/`, partOfSpeech && t(`partOfSpeech.${partOfSpeech}`))}
      </Text>
    </Column>
  );
}

export function WordHeader({entry}: {entry: LexiconEntry}): ReactElement {
  return (
    <Row gap="sm">
      <Column flex={1}>
        <WordTitle entry={entry} />
      </Column>
      <SpeakButton text={entry.word} />
    </Row>
  );
}
