import type {Schemas} from '../api/types';
import type {Exam} from './exams';
import type {Section} from './sections';

type Item = Schemas['ItemSummary'];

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

const SECTION_ORDER: Section[] = ['listening', 'reading', 'speaking', 'writing', 'verbal', 'quant'];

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

export function listSections(items: Item[]): Section[] {
  return SECTION_ORDER.filter(section => items.some(item => item.section === section));
}

export function listTopics(items: Item[]): string[] {
  return [...new Set(items.map(item => item.topic))].filter(Boolean).sort();
}
