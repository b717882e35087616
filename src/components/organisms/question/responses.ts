import {toggleValue} from '../../../utils/toggleValue';
import type {Question, QuestionResponse} from './questionProps';
import {parseRichText} from './richTokens';

export type Completion = 'unanswered' | 'partial' | 'answered';

function countBlanks({body, blanks}: Question): number {
  const texts = [...(body?.lines ?? []), ...(body?.rows.flat() ?? [])];
  return blanks.length || texts.flatMap(parseRichText).filter(({type}) => type === 'blank').length;
}

/** A hyphenated word counts once, and punctuation on its own does not count. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter(word => /[\p{L}\p{N}]/u.test(word)).length;
}

export function getSelectedIndexes(response: QuestionResponse | undefined): number[] {
  return response?.choice?.filter(index => index !== null) ?? [];
}

/** Returns the option index in each blank, or null for an empty blank. */
export function getBlankChoices(
  question: Question,
  response: QuestionResponse | undefined,
): (number | null)[] {
  return Array.from(
    {length: countBlanks(question)},
    (_, index) => response?.choice?.[index] ?? null,
  );
}

export function getBlankTexts(
  question: Question,
  response: QuestionResponse | undefined,
): string[] {
  return Array.from(
    {length: countRequiredEntries(question)},
    (_, index) => response?.blankTexts?.[index] ?? '',
  );
}

export function getBlankOptions(question: Question, blankIndex: number): string[] {
  const ownOptions = question.blanks[blankIndex]?.options ?? [];
  return ownOptions.length > 0 ? ownOptions : question.options;
}

export function replaceEntry<Entry>(entries: Entry[], index: number, entry: Entry): Entry[] {
  return entries.map((other, otherIndex) => (otherIndex === index ? entry : other));
}

/** Selecting more options than the question allows drops the earliest selection. */
export function selectOption(
  question: Question,
  selectedIndexes: number[],
  optionIndex: number,
): number[] {
  if (question.type === 'mcq') {
    return [optionIndex];
  }
  return toggleValue(selectedIndexes, optionIndex).slice(-(question.selectionCount ?? Infinity));
}

export function getCompletion(
  question: Question,
  response: QuestionResponse | undefined,
): Completion {
  const texts = [...(response?.blankTexts ?? []), response?.text ?? ''];
  const entryCount =
    getSelectedIndexes(response).length + texts.filter(text => text.trim() !== '').length;
  if (entryCount === 0) {
    return 'unanswered';
  }
  return entryCount < countRequiredEntries(question) ? 'partial' : 'answered';
}

function countRequiredEntries(question: Question): number {
  switch (question.type) {
    case 'blank_choice':
    case 'cloze':
    case 'ordering':
      return countBlanks(question);
    case 'multi':
      return question.selectionCount ?? 1;
    case 'numeric':
      return question.isFraction ? 2 : 1;
    default:
      return 1;
  }
}
