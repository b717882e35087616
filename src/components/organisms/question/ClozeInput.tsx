import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {sizes} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {AnswerInput, type AnswerInputProps} from './AnswerInput';

const CHARACTER_WIDTH = 10;
const MIN_WORD_LENGTH = 8;
const WORD_FIELD_INSET = 44;
const LETTER_WIDTH = 12;
const LETTER_FIELD_INSET = 8;
const LETTER_FIELD_HEIGHT = 32;

type ClozeInputProps = AnswerInputProps & {
  questionNumber: number;
  /** The number of missing letters in Complete the Words; undefined for a blank of whole words. */
  letterCount: number | undefined;
};

/** A typed blank, sized for its missing letters or for the words typed so far. */
export function ClozeInput({
  questionNumber,
  letterCount,
  ...inputProps
}: ClozeInputProps): ReactElement {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const styles = useStyles();
  if (letterCount === undefined) {
    const characterCount = Math.max(inputProps.value.length, MIN_WORD_LENGTH);
    const width = characterCount * CHARACTER_WIDTH * fontScale + WORD_FIELD_INSET;
    return <AnswerInput {...inputProps} marker={String(questionNumber)} containerStyle={{width}} />;
  }
  const width = letterCount * LETTER_WIDTH * fontScale + LETTER_FIELD_INSET;
  return (
    <AnswerInput
      {...inputProps}
      maxLength={letterCount}
      placeholder={'_'.repeat(letterCount)}
      placeholderTextColor={colors.textSecondary}
      hitSlop={getHitSlop(width, LETTER_FIELD_HEIGHT)}
      containerStyle={[styles.letterField, {width}]}
      style={styles.letters}
    />
  );
}

/** Returns the insets that extend a `width` by `height` field to the minimum touch target. */
function getHitSlop(width: number, height: number) {
  const horizontal = Math.max(sizes.touchTarget - width, 0) / 2;
  const vertical = Math.max(sizes.touchTarget - height, 0) / 2;
  return {top: vertical, bottom: vertical, left: horizontal, right: horizontal};
}

const useStyles = createStyles(({spacing}) => ({
  // The field touches the printed letters and keeps its distance from the next word.
  letterField: {
    minWidth: 0,
    minHeight: LETTER_FIELD_HEIGHT,
    // Keeps the touch targets of adjacent lines from overlapping.
    marginVertical: spacing.xs,
    marginLeft: sizes.border,
    marginRight: spacing.xs,
    paddingHorizontal: 0,
    borderWidth: 0,
    borderBottomWidth: 2,
    borderRadius: spacing.xxs,
  },
  letters: {paddingLeft: spacing.xxs, letterSpacing: 2},
}));
