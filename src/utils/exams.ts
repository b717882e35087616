import type {Schemas} from '../api/types';

type Item = Schemas['ItemSummary'];

export type Exam = NonNullable<Item['exam']>;

export const EXAMS: Exam[] = ['ielts', 'toefl', 'gre'];

export function isMockExam({format}: Pick<Item, 'format'>): boolean {
  return format === 'mock' || format === 'short_mock';
}
