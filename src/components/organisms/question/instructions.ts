import type {TFunction} from 'i18next';

import type {Question} from './questionProps';

/** Returns the sentence that says how to answer, or null if the form makes that obvious. */
export function getInstruction(question: Question, t: TFunction<'tests'>): string | null {
  const {type, taskType, selectionCount, wordLimit, allowsNumber, minWordCount} = question;
  const spellNumber = (value: number) =>
    t('instruction.numbers', {returnObjects: true})[value] ?? String(value);
  if (taskType === 'true_false_not_given' || taskType === 'yes_no_not_given') {
    return t(`instruction.${taskType}`);
  }
  switch (type) {
    case 'multi':
      return selectionCount === null
        ? t('instruction.selectAll')
        : t('instruction.selectCount', {number: spellNumber(selectionCount)});
    case 'cloze':
      if (!wordLimit) {
        return allowsNumber ? t('instruction.numberOnly') : null;
      }
      return t(allowsNumber ? 'instruction.wordsOrNumber' : 'instruction.words', {
        count: wordLimit,
        number: spellNumber(wordLimit),
      });
    case 'ordering':
      return t('instruction.ordering');
    case 'numeric':
      return t(question.isFraction ? 'instruction.fraction' : 'instruction.decimal');
    case 'essay':
      return minWordCount === null ? null : t('instruction.minWordCount', {minWordCount});
    default:
      return null;
  }
}
