import type {Schemas} from '../api/types';

type Item = Schemas['ItemSummary'];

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

const titleCollator = new Intl.Collator('en', {numeric: true});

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
