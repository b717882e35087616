import type {ApiClient} from './client';
import type {Schemas} from './types';

/** A signed thumbnail URL lasts 12 hours, and only reading its item again renews it. */
const FULL_READ_INTERVAL_MS = 6 * 60 * 60 * 1000;

export interface Catalogue extends Pick<Schemas['CataloguePage'], 'nextSince' | 'accessLevel'> {
  /** Newest first. */
  items: Schemas['ItemSummary'][];
  /** When every item was last read, in epoch milliseconds. */
  fullReadTime: number;
}

function compareItems(first: Schemas['ItemSummary'], second: Schemas['ItemSummary']): number {
  const timeDifference = Date.parse(second.publishedAt ?? '') - Date.parse(first.publishedAt ?? '');
  return timeDifference || (first.title < second.title ? -1 : 1);
}

/** Applies the changes published since `cachedCatalogue`, or reads everything without it. */
export async function fetchCatalogue(
  api: ApiClient,
  cachedCatalogue?: Catalogue,
): Promise<Catalogue> {
  const fullReadTime = cachedCatalogue?.fullReadTime ?? Date.now();
  if (Date.now() - fullReadTime > FULL_READ_INTERVAL_MS) {
    return fetchCatalogue(api);
  }
  const itemsById = new Map(cachedCatalogue?.items.map(item => [item.id, item]));
  let nextSince = cachedCatalogue?.nextSince ?? null;
  let accessLevel = cachedCatalogue?.accessLevel;
  let page: Schemas['CataloguePage'];
  do {
    page = await api.get('/content', {query: {since: nextSince}});
    accessLevel ??= page.accessLevel;
    // The lock flags read so far belong to another plan.
    if (page.accessLevel !== accessLevel) {
      return fetchCatalogue(api);
    }
    page.items.forEach(item => itemsById.set(item.id, item));
    page.removedItemIds.forEach(itemId => itemsById.delete(itemId));
    nextSince = page.nextSince ?? nextSince;
  } while (page.hasMore);

  return {items: [...itemsById.values()].sort(compareItems), nextSince, accessLevel, fullReadTime};
}
