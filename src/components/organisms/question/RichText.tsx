import {Fragment, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {Text, type TextProps} from '../../atoms/Text';
import {convertToPlainText, groupWords, parseRichText, type RichToken} from './richTokens';

/** The width of a space at the default text size. */
const WORD_GAP = 4;

export type BlankRenderer = (blankIndex: number) => ReactNode;

type RichTextProps = Pick<TextProps, 'variant' | 'weight' | 'color' | 'role'> & {
  text: string;
  isCentered?: boolean;
  renderBlank?: BlankRenderer;
};

/**
 * Text with blanks and stacked fractions. React Native cannot lay out an input inside a Text, so
 * such text becomes a wrapping row with a view for each word.
 */
export function RichText({
  text,
  isCentered = false,
  renderBlank,
  role,
  ...textProps
}: RichTextProps): ReactElement {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const tokens = parseRichText(text);
  if (tokens.every(token => token.type === 'text')) {
    return (
      <Text {...textProps} role={role} align={isCentered ? 'center' : undefined}>
        {text}
      </Text>
    );
  }

  function renderToken(token: RichToken) {
    switch (token.type) {
      case 'text':
        return (
          <Text {...textProps} aria-hidden>
            {token.text}
          </Text>
        );
      case 'blank':
        return renderBlank?.(token.blankIndex);
      case 'fraction':
        return (
          <View aria-hidden style={styles.fraction}>
            <Text {...textProps} align="center" style={styles.term}>
              {token.numerator}
            </Text>
            <View style={styles.fractionBar} />
            <Text {...textProps} align="center" style={styles.term}>
              {token.denominator}
            </Text>
          </View>
        );
    }
  }

  return (
    <View style={[styles.words, {columnGap: WORD_GAP * fontScale}, isCentered && styles.centered]}>
      {/* A screen reader gets the whole text as one element in place of one for each word. */}
      <Text role={role} style={[StyleSheet.absoluteFill, styles.screenReaderText]}>
        {convertToPlainText(text, () => ` ${t('question.blank')} `)}
      </Text>
      {groupWords(tokens).map((word, wordIndex) => (
        <View key={wordIndex} style={styles.word}>
          {word.map((token, index) => (
            <Fragment key={index}>{renderToken(token)}</Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  words: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xs},
  centered: {justifyContent: 'center'},
  word: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  screenReaderText: {color: colors.transparent, overflow: 'hidden', pointerEvents: 'none'},
  fraction: {flexShrink: 1, marginHorizontal: spacing.xxs},
  term: {paddingHorizontal: spacing.xs},
  fractionBar: {height: 1.5, backgroundColor: colors.text},
}));
