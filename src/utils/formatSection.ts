import type {Schemas} from '../api/types';
import {i18n} from '../i18n';
import {countQuestionNumbers, countSectionQuestions, formatQuestionNumbers} from './testPages';

export function formatSectionTitle(section: Schemas['SectionView']): string {
  return section.title || i18n.t(`section.${section.section}`);
}

/** "40 questions", or "2 tasks" for a section of essays. */
export function formatSectionSize(section: Schemas['SectionView']): string {
  const count = countSectionQuestions(section);
  const hasOnlyEssays = section.parts.every(part =>
    part.questions.every(({type}) => type === 'essay'),
  );
  return hasOnlyEssays
    ? i18n.t('taskCount', {ns: 'tests', count})
    : i18n.t('questionCount', {count});
}

/** "Question 3 of 6" or "Questions 3–5 of 6"; for a narrow header, "3–5 of 6". */
export function formatQuestionPosition(
  question: Schemas['QuestionView'],
  section: Schemas['SectionView'],
  {isNarrow} = {isNarrow: false},
): string {
  return i18n.t(isNarrow ? 'question.shortPosition' : 'question.position', {
    ns: 'tests',
    count: countQuestionNumbers(question),
    numbers: formatQuestionNumbers(question),
    total: countSectionQuestions(section),
  });
}
