import {Fragment, memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {isWordMarked, type SpokenWord} from '../../../components/organisms/feedback/spokenWords';
import {createStyles} from '../../../theme/createStyles';

type TranscriptTextProps = {words: readonly SpokenWord[]; onSelect: (word: SpokenWord) => void};

export const TranscriptText = memo(function TranscriptText({
  words,
  onSelect,
}: TranscriptTextProps): ReactElement {
  const {t} = useTranslation('feedback', {keyPrefix: 'transcript'});
  const styles = useStyles();
  const markedStatuses = [...new Set(words.filter(isWordMarked).map(word => word.status))];
  return (
    <>
      <Text variant="transcript">
        {words.map((word, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            <Text
              role="link"
              aria-label={
                isWordMarked(word)
                  ? t('wordLabel', {word: word.word, status: t(`wordStatus.${word.status}`)})
                  : undefined
              }
              onPress={() => onSelect(word)}
              style={styles[word.status]}
            >
              {word.text}
            </Text>
          </Fragment>
        ))}
      </Text>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="caption" color="textSecondary">
          {t('hint')}
        </Text>
        {markedStatuses.length > 0 && (
          <Row wrap gap="sm">
            <Text variant="caption" color="textSecondary">
              {t('legend')}
            </Text>
            {markedStatuses.map(status => (
              <Text key={status} variant="caption" style={styles[status]}>
                {t(`wordStatus.${status}`)}
              </Text>
            ))}
          </Row>
        )}
      </Row>
    </>
  );
});

// Each status differs in weight or decoration as well as in colour.
const useStyles = createStyles(({colors, fonts, tones}) => ({
  clear: {},
  filler: {color: colors.textSecondary},
  low_confidence: {
    color: tones.warning.foreground,
    backgroundColor: tones.warning.background,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  mispronounced: {
    color: tones.error.foreground,
    backgroundColor: tones.error.background,
    fontFamily: fonts.bold,
    textDecorationLine: 'underline',
  },
  missed: {
    color: colors.textSecondary,
    backgroundColor: colors.surfaceMuted,
    textDecorationLine: 'line-through',
  },
  added: {
    color: tones.info.foreground,
    backgroundColor: tones.info.background,
    fontFamily: fonts.semibold,
  },
}));
