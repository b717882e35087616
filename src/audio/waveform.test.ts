import {resampleLevels} from './waveform';

test('fewer bars than levels averages neighbours', () => {
  expect(resampleLevels([0, 1, 0.25, 0.25], 2)).toEqual([0.5, 0.25]);
});

test('more bars than levels repeats each level', () => {
  expect(resampleLevels([0, 1], 4)).toEqual([0, 0, 1, 1]);
});

test('no levels gives zeros', () => {
  expect(resampleLevels([], 2)).toEqual([0, 0]);
});
