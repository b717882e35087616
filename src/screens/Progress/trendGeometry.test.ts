import {getScoreTicks, plotPoints} from './trendGeometry';

const AREA = {left: 0, right: 100, top: 0, bottom: 100, minimum: 5, maximum: 9};

test.each([
  {values: [5.5, 7.5], minimum: 0, maximum: 9, expected: [5, 6, 7, 8]},
  {values: [9], minimum: 0, maximum: 9, expected: [6, 7, 8, 9]},
  {values: [1, 9], minimum: 0, maximum: 9, expected: [0, 3, 6, 9]},
  {values: [130], minimum: 130, maximum: 170, expected: [130, 132, 134, 136]},
  {values: [72, 100], minimum: 0, maximum: 120, expected: [70, 80, 90, 100]},
  {values: [4, 120], minimum: 0, maximum: 120, expected: [0, 30, 60, 90, 120]},
])('the ticks for $values are $expected', ({values, expected, ...scale}) => {
  expect(getScoreTicks(values, scale)).toEqual(expected);
});

test('points are spaced by date', () => {
  const points = ['2027-01-01', '2027-01-02', '2027-01-05'].map(localDate => ({
    localDate,
    value: 6,
  }));

  expect(plotPoints(points, AREA).map(({x}) => x)).toEqual([0, 25, 100]);
});

test('a single point is centred', () => {
  expect(plotPoints([{localDate: '2027-01-01', value: 6}], AREA)).toEqual([{x: 50, y: 75}]);
});
