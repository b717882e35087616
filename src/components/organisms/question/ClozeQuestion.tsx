import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type TextInput, useWindowDimensions} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {sizes} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {AnswerInput} from './AnswerInput';
import {getBlankStatus} from './answerStatus';
import {BlankSlot} from './BlankSlot';
import {QuestionBodyView} from './QuestionBodyView';
import type {QuestionProps} from './questionProps';
import {getBlankTexts, replaceEntry} from './responses';

const CHARACTER_WIDTH = 10;
const MIN_WORD_LENGTH = 8;
const WORD_FIELD_INSET = 44;
const LETTER_WIDTH = 12;
const LETTER_FIELD_INSET = 8;
const LETTER_FIELD_HEIGHT = 32;

/** Typed blanks: whole words, or the missing letters of Complete the Words. */
export function ClozeQuestion({question, response, onChange, review}: QuestionProps): ReactElement {
  const {t} = useTranslation('tests');
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const styles = useStyles();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const texts = getBlankTexts(question, response);

  function renderBlank(blankIndex: number) {
    const text = texts[blankIndex] ?? '';
    const number = question.firstNumber + blankIndex;
    const letterCount = question.blankLengths[blankIndex];
    if (review) {
      const marker = letterCount === undefined ? String(number) : undefined;
      return (
        <BlankSlot
          status={getBlankStatus(text !== '', review.marks[blankIndex])}
          marker={marker}
          text={text}
        />
      );
    }

    const isLast = blankIndex === texts.length - 1;
    const focusNextInput = () => inputsRef.current[blankIndex + 1]?.focus();
    return (
      <AnswerInput
        ref={input => {
          inputsRef.current[blankIndex] = input;
        }}
        aria-label={t('question.number', {number})}
        value={text}
        enterKeyHint={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onContainerPress={() => inputsRef.current[blankIndex]?.focus()}
        onSubmitEditing={focusNextInput}
        onChangeText={nextText => {
          onChange?.({blankTexts: replaceEntry(texts, blankIndex, nextText)});
          if (nextText.length === letterCount) {
            focusNextInput();
          }
        }}
        {...(letterCount === undefined
          ? getWordFieldProps(number, text)
          : getLetterFieldProps(letterCount))}
      />
    );
  }

  function getWordFieldProps(number: number, text: string) {
    const textWidth = Math.max(text.length, MIN_WORD_LENGTH) * CHARACTER_WIDTH * fontScale;
    return {marker: String(number), containerStyle: {width: textWidth + WORD_FIELD_INSET}};
  }

  function getLetterFieldProps(letterCount: number) {
    const width = letterCount * LETTER_WIDTH * fontScale + LETTER_FIELD_INSET;
    return {
      maxLength: letterCount,
      placeholder: '_'.repeat(letterCount),
      placeholderTextColor: colors.textSecondary,
      hitSlop: getHitSlop(width, LETTER_FIELD_HEIGHT),
      containerStyle: [styles.letterField, {width}],
      style: styles.letters,
    };
  }

  return <QuestionBodyView body={question.body} renderBlank={renderBlank} />;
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
