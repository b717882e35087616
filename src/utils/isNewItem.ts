import {isAfter} from 'date-fns/isAfter';
import {subHours} from 'date-fns/subHours';

import type {Schemas} from '../api/types';

const NEW_ITEM_HOURS = 24;

export function isNewItem({publishedAt}: Schemas['ItemSummary'], now: Date): boolean {
  return publishedAt !== null && isAfter(publishedAt, subHours(now, NEW_ITEM_HOURS));
}
