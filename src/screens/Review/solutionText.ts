import type {Schemas} from '../../api/types';
import type {
  Question,
  QuestionResponse,
  QuestionReview,
} from '../../components/organisms/question/questionProps';
import {
  getBlankChoices,
  getBlankOptions,
  getBlankTexts,
  getSelectedIndexes,
} from '../../components/organisms/question/responses';
import {convertToPlainText} from '../../components/organisms/question/richTokens';

const EMPTY_BLANK = '…';

export interface AnswerComparison {
  /** Empty if the learner gave no answer. */
  actual: string;
  expected: string;
}

/** Words the learner's answer and the correct one for each mark of a question. */
export function compareAnswers(
  question: Question,
  response: QuestionResponse | undefined,
  {solutions}: QuestionReview,
): AnswerComparison[] {
  if (question.type === 'cloze' || question.type === 'numeric') {
    const texts = getBlankTexts(question, response).map(text => text.trim());
    const actualTexts = question.isFraction && texts.some(Boolean) ? [texts.join('/')] : texts;
    return solutions.map(({acceptedText}, index) => {
      const prefix = getWordPrefix(question, index);
      return {
        actual: actualTexts[index] ? prefix + actualTexts[index] : '',
        expected: (acceptedText ?? '')
          .split('|')
          .map(text => prefix + text)
          .join(' / '),
      };
    });
  }
  if (solutions.length === 1) {
    return solutions.map(({answerKey}) => ({
      actual: formatChoice(question, response?.choice ?? []),
      expected: formatChoice(question, answerKey),
    }));
  }
  const choices =
    question.type === 'multi'
      ? pairSelections(getSelectedIndexes(response), solutions)
      : getBlankChoices(question, response);
  return solutions.map(({answerKey}, index) => ({
    actual: getOptionText(question, index, choices[index]) ?? '',
    expected: getOptionText(question, index, answerKey[0]) ?? '',
  }));
}

/** Returns the printed letters that a Complete the Words blank continues, or an empty string. */
function getWordPrefix({body}: Question, blankIndex: number): string {
  const pattern = new RegExp(`[a-z]+(?=\\{\\{${blankIndex + 1}\\}\\})`, 'i');
  return pattern.exec(body?.lines.join(' ') ?? '')?.[0] ?? '';
}

function getOptionText(
  question: Question,
  blankIndex: number,
  optionIndex: number | null | undefined,
): string | undefined {
  return optionIndex == null ? undefined : getBlankOptions(question, blankIndex)[optionIndex];
}

function formatChoice(question: Question, choice: (number | null)[]): string {
  if (choice.every(optionIndex => optionIndex === null)) {
    return '';
  }
  const texts = choice.map(
    (optionIndex, blankIndex) => getOptionText(question, blankIndex, optionIndex) ?? EMPTY_BLANK,
  );
  if (question.type !== 'ordering') {
    return texts.join(' · ');
  }
  return convertToPlainText(
    question.body?.lines.at(-1) ?? '',
    blankIndex => texts[blankIndex] ?? EMPTY_BLANK,
  );
}

/** "Choose two" has no order, so each solution takes its own option, or else a wrong selection. */
function pairSelections(
  selectedIndexes: number[],
  solutions: Schemas['Solution'][],
): (number | undefined)[] {
  const correctIndexes = solutions.flatMap(solution => solution.answerKey);
  const wrongIndexes = selectedIndexes.filter(index => !correctIndexes.includes(index));
  return correctIndexes.map(index =>
    selectedIndexes.includes(index) ? index : wrongIndexes.shift(),
  );
}
