import {getAxisTicks} from './chartGeometry';

test.each([
  [
    [18, 42],
    [0, 10, 20, 30, 40, 50],
  ],
  [[0.3], [0, 0.1, 0.2, 0.3]],
  [
    [-3, 6],
    [-4, -2, 0, 2, 4, 6],
  ],
  [
    [0, 0],
    [0, 1],
  ],
])('the axis for %j has the ticks %j', (values, expected) => {
  expect(getAxisTicks(values)).toEqual(expected);
});
