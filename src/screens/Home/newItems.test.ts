import {createItemSummary} from '../../../test/factories/content';
import {filterNewItems} from './newItems';

const PUBLISHED_AT = '2027-03-10T09:00:00+09:00';

test.each([
  ['2027-03-10T23:59:59Z', 1],
  ['2027-03-10T15:59:59-08:00', 1],
  ['2027-03-11T00:00:00Z', 0],
])('an item is new for 24 hours: at %s the count is %d', (now, expectedCount) => {
  const items = [createItemSummary({goal: 'ielts', publishedAt: PUBLISHED_AT})];

  expect(filterNewItems(items, 'ielts', new Date(now))).toHaveLength(expectedCount);
});

test('keeps the items of the goal and those for every goal', () => {
  const items = ['visa', 'toefl', null].map(goal =>
    createItemSummary({goal, publishedAt: PUBLISHED_AT}),
  );

  const newItems = filterNewItems(items, 'visa', new Date(PUBLISHED_AT));

  expect(newItems.map(item => item.goal)).toEqual(['visa', null]);
});

test('lists unlocked items first', () => {
  const items = [true, false].map(isLocked =>
    createItemSummary({goal: 'visa', isLocked, publishedAt: PUBLISHED_AT}),
  );

  const newItems = filterNewItems(items, 'visa', new Date(PUBLISHED_AT));

  expect(newItems.map(item => item.isLocked)).toEqual([false, true]);
});
