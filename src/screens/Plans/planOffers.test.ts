import {findBestValuePlan} from './planOffers';

const createOffers = pricesByPlan =>
  Object.entries(pricesByPlan).map(([plan, price]) => ({plan, price}));

test.each([
  [{FULL_1Y: 60, FULL_6M: 40, BASIC_1Y: 10}, 'FULL_1Y'],
  [{FULL_1Y: 60, FULL_6M: 20, BASIC_1Y: 10}, 'FULL_6M'],
  [{FULL_1Y: 60, BASIC_1Y: 10}, null],
])('the best value among %j is %s', (pricesByPlan, expectedPlan) => {
  expect(findBestValuePlan(createOffers(pricesByPlan))).toBe(expectedPlan);
});
