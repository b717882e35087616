import type {Schemas} from '../api/types';
import {sumValues} from './sumValues';

type Question = Schemas['QuestionView'];

/** One question with the material that it shares with the rest of its part. */
export interface TestPage {
  sectionIndex: number;
  /** Index within the section. */
  pageIndex: number;
  /** Unique within the test. */
  partId: string;
  part: Schemas['PartView'];
  question: Question;
}

export function getSectionPages(section: Schemas['SectionView'], sectionIndex: number): TestPage[] {
  return section.parts
    .flatMap((part, partIndex) =>
      part.questions.map(question => ({partId: `${sectionIndex}.${partIndex}`, part, question})),
    )
    .map((page, pageIndex) => ({...page, sectionIndex, pageIndex}));
}

export function getTestPages(sections: Schemas['SectionView'][]): TestPage[] {
  return sections.flatMap(getSectionPages);
}

/** A page takes one question number for each mark, and one if it is a speaking or writing task. */
export function countQuestionNumbers(question: Question): number {
  return Math.max(question.markCount, 1);
}

export function countSectionQuestions(section: Schemas['SectionView']): number {
  return sumValues(section.parts.flatMap(part => part.questions.map(countQuestionNumbers)));
}

/** "3" or "3–6". */
export function formatQuestionNumbers(question: Question): string {
  const {firstNumber} = question;
  const lastNumber = firstNumber + countQuestionNumbers(question) - 1;
  return lastNumber === firstNumber ? String(firstNumber) : `${firstNumber}–${lastNumber}`;
}
