import {createCataloguePage, createItemSummary} from '../../test/factories/content';
import {FakeApiClient} from '../../test/FakeApiClient';
import {fetchCatalogue} from './catalogue';

const olderItem = createItemSummary({publishedAt: '2026-01-01T00:00:00Z', isLocked: true});
const newerItem = createItemSummary({publishedAt: '2026-01-02T00:00:00Z'});
const cachedCatalogue = {items: [olderItem], nextSince: 'cursor-1', accessLevel: 'free'};

function createApi(pagesByCursor) {
  const api = new FakeApiClient();
  api.setResponse('get', '/content', ({query}) =>
    createCataloguePage(pagesByCursor[query.since ?? 'start']),
  );
  return api;
}

const TWO_PAGES = {
  start: {items: [olderItem], nextSince: 'cursor-1', hasMore: true},
  'cursor-1': {items: [newerItem], nextSince: 'cursor-2'},
};

test('lists the items of every page, newest first', async () => {
  expect((await fetchCatalogue(createApi(TWO_PAGES))).items).toEqual([newerItem, olderItem]);
});

test('keeps the cursor of the last page', async () => {
  expect((await fetchCatalogue(createApi(TWO_PAGES))).nextSince).toBe('cursor-2');
});

test('adds the changes since the cached cursor', async () => {
  const api = createApi({'cursor-1': {items: [newerItem]}});

  expect((await fetchCatalogue(api, cachedCatalogue)).items).toEqual([newerItem, olderItem]);
});

test('removes a retired item', async () => {
  const api = createApi({'cursor-1': {removedItemIds: [olderItem.id]}});

  expect((await fetchCatalogue(api, cachedCatalogue)).items).toEqual([]);
});

test('reads the lock flags again after a plan change', async () => {
  const unlockedItem = {...olderItem, isLocked: false};
  const api = createApi({
    start: {items: [unlockedItem], accessLevel: 'full'},
    'cursor-1': {accessLevel: 'full'},
  });

  expect((await fetchCatalogue(api, cachedCatalogue)).items).toEqual([unlockedItem]);
});

test('renews thumbnail URLs before their signatures expire', async () => {
  const renewedItem = {...olderItem, thumbnailUrl: '/media/clip.jpg?token=second'};
  const api = createApi({start: {items: [renewedItem]}});
  const fullReadTime = Date.now() - 7 * 60 * 60 * 1000;

  const catalogue = await fetchCatalogue(api, {...cachedCatalogue, fullReadTime});

  expect(catalogue.items).toEqual([renewedItem]);
});
