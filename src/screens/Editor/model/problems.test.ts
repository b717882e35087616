import {listProblems} from './problems';

const message = 'Give the line a start and an end time.';

function listProblemsAt(...paths: string[]) {
  return listProblems(paths.map(path => ({path, message})));
}

test('the same error in several lines of a script is one problem', () => {
  expect(listProblemsAt('audio.lines.0.startMs', 'audio.lines.7.startMs')).toEqual([
    {path: 'audio.lines.0.startMs', message, repeatCount: 1},
  ]);
});

test('the same error in two scripts is two problems', () => {
  const problems = listProblemsAt(
    'sections.0.parts.0.audio.lines.0.startMs',
    'sections.0.parts.1.audio.lines.0.startMs',
  );

  expect(problems).toHaveLength(2);
});
