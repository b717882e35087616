import type {ViewStyle} from 'react-native';

import {createStyles} from '../../../theme/createStyles';

/** `missed` is a correct option that the learner did not select. */
export type AnswerStatus = 'empty' | 'selected' | 'correct' | 'wrong' | 'missed';

/** `isCorrect` is undefined outside a review. */
export function getOptionStatus(isSelected: boolean, isCorrect: boolean | undefined): AnswerStatus {
  if (!isSelected) {
    return isCorrect ? 'missed' : 'empty';
  }
  return getBlankStatus(true, isCorrect);
}

/** `isCorrect` is undefined outside a review. */
export function getBlankStatus(isFilled: boolean, isCorrect: boolean | undefined): AnswerStatus {
  if (isCorrect === undefined) {
    return isFilled ? 'selected' : 'empty';
  }
  return isCorrect ? 'correct' : 'wrong';
}

export const useStatusStyles = createStyles(
  ({colors, tones}) =>
    ({
      empty: {borderColor: colors.border, backgroundColor: colors.surface},
      selected: {borderColor: colors.text, backgroundColor: colors.selected},
      correct: {borderColor: colors.success, backgroundColor: tones.success.background},
      wrong: {borderColor: colors.error, backgroundColor: tones.error.background},
      missed: {borderColor: colors.success, borderStyle: 'dashed', backgroundColor: colors.surface},
    }) satisfies Record<AnswerStatus, ViewStyle>,
);
