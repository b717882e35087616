import {getSpeechRuns} from './speechRuns';

test('a pause splits the speech into two runs', () => {
  const words = [
    {startMs: 300, endMs: 900},
    {startMs: 2000, endMs: 2600},
  ];

  expect(getSpeechRuns(words, [{startMs: 900, endMs: 2000}])).toEqual(words);
});

test('words without times give no run', () => {
  expect(getSpeechRuns([{startMs: null, endMs: null}], [])).toEqual([]);
});
