import {isAfter} from 'date-fns/isAfter';
import {subHours} from 'date-fns/subHours';

import type {Schemas} from '../../api/types';
import type {Goal} from '../../utils/profileOptions';

type Item = Schemas['ItemSummary'];

const NEW_ITEM_HOURS = 24;

/** An item with no goal, such as a clip, suits every goal. */
export function filterNewItems(items: Item[], goal: Goal, now: Date): Item[] {
  const earliest = subHours(now, NEW_ITEM_HOURS);
  return items.filter(
    item =>
      (item.goal === goal || item.goal === null) &&
      item.publishedAt !== null &&
      isAfter(item.publishedAt, earliest),
  );
}
