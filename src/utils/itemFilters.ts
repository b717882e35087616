import {isAfter} from 'date-fns/isAfter';
import {subHours} from 'date-fns/subHours';

import type {Schemas} from '../api/types';
import type {Section} from './sections';

type Item = Schemas['ItemSummary'];

export type Exam = NonNullable<Item['exam']>;

/** An absent field matches every item. */
export interface ItemFilters {
  kinds?: Item['kind'][];
  exam?: Exam;
  section?: Section;
  format?: Item['format'];
  taskType?: Schemas['QuestionView']['taskType'];
  topic?: string;
  query?: string;
}

export const EXAMS: Exam[] = ['ielts', 'toefl', 'gre'];

const SECTION_ORDER: Section[] = ['listening', 'reading', 'speaking', 'writing', 'verbal', 'quant'];
const FORMAT_ORDER: Item['format'][] = [
  'level_check',
  'short_mock',
  'mock',
  'sectional',
  'topical',
  'lecture',
  'conversation',
  null,
];

const NEW_ITEM_HOURS = 24;

const titleCollator = new Intl.Collator('en', {numeric: true});

export function filterItems(
  items: Item[],
  {kinds, exam, section, format, taskType, topic, query = ''}: ItemFilters,
): Item[] {
  const terms = normalizeText(query).split(/\s+/);
  return items.filter(item => {
    const searchableText = normalizeText(`${item.title} ${item.topic} ${item.description}`);
    return (
      (!kinds || kinds.includes(item.kind)) &&
      (!exam || item.exam === exam) &&
      (!section || item.section === section) &&
      (!format || item.format === format) &&
      (!taskType || item.taskTypes.includes(taskType)) &&
      (!topic || item.topic === topic) &&
      terms.every(term => searchableText.includes(term))
    );
  });
}

/** The iOS keyboard types a curly apostrophe. */
function normalizeText(text: string): string {
  return text.toLowerCase().replace(/’/g, "'");
}

/** Orders the items that the learner can open first, then by format, recency and title. */
export function sortItems(items: Item[]): Item[] {
  return [...items].sort(
    (first, second) =>
      Number(first.isLocked) - Number(second.isLocked) ||
      FORMAT_ORDER.indexOf(first.format) - FORMAT_ORDER.indexOf(second.format) ||
      getRecency(second) - getRecency(first) ||
      titleCollator.compare(first.title, second.title),
  );
}

/** Topical tests arrive daily. The other formats are series, which keep the order of their titles. */
function getRecency({format, publishedAt}: Item): number {
  return format === 'topical' && publishedAt !== null ? Date.parse(publishedAt) : 0;
}

export function isNewItem({publishedAt}: Item, now: Date): boolean {
  return publishedAt !== null && isAfter(publishedAt, subHours(now, NEW_ITEM_HOURS));
}

export function isMockExam({format}: Pick<Item, 'format'>): boolean {
  return format === 'mock' || format === 'short_mock';
}

export function listSections(items: Item[]): Section[] {
  return SECTION_ORDER.filter(section => items.some(item => item.section === section));
}

export function listTopics(items: Item[]): string[] {
  return [...new Set(items.map(item => item.topic))].filter(Boolean).sort();
}
