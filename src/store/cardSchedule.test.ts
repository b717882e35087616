import {differenceInDays} from 'date-fns/differenceInDays';

import {scheduleCard} from './cardSchedule';

const REVIEWED_AT = '2027-01-10T09:00:00.000Z';

test.each([
  [1, 'known', 2, 2],
  [2, 'known', 3, 4],
  [3, 'known', 4, 8],
  [4, 'known', 5, 16],
  [5, 'known', 5, 16],
  [4, 'again', 1, 1],
])('box %i rated %s moves to box %i, due in %i days', (box, rating, expectedBox, expectedDays) => {
  const schedule = scheduleCard(box, rating, REVIEWED_AT);

  expect(schedule.box).toBe(expectedBox);
  expect(differenceInDays(schedule.dueAt, REVIEWED_AT)).toBe(expectedDays);
});
