import type {Schemas} from '../../api/types';
import {isNewItem} from '../../utils/isNewItem';
import {sortItems} from '../../utils/sortItems';
import type {Goal} from '../../utils/profileOptions';

type Item = Schemas['ItemSummary'];

/** Lists the unlocked items first. An item with no goal, such as a clip, suits every goal. */
export function filterNewItems(items: Item[], goal: Goal, now: Date): Item[] {
  return sortItems(
    items.filter(item => (item.goal === goal || item.goal === null) && isNewItem(item, now)),
  );
}
