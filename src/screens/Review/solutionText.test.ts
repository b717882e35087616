import {createQuestion} from '../../../test/factories/content';
import {createBody, createSolution} from '../../../test/factories/questions';
import {compareAnswers} from './solutionText';

function getComparisons(overrides, response, solutions) {
  return compareAnswers(createQuestion(overrides), response, {
    solutions: solutions.map(createSolution),
    marks: [],
  });
}

test('"choose two" pairs a wrong selection with the missed option', () => {
  const question = {type: 'multi', options: ['A', 'B', 'C', 'D', 'E']};

  expect(getComparisons(question, {choice: [3, 4]}, [{answerKey: [1]}, {answerKey: [3]}])).toEqual([
    {actual: 'E', expected: 'B'},
    {actual: 'D', expected: 'D'},
  ]);
});

test('a typed blank lists its alternatives', () => {
  const question = {type: 'cloze', body: createBody({lines: ['by {{1}}']})};

  expect(
    getComparisons(question, {blankTexts: [' car ']}, [{acceptedText: 'bike|bicycle'}]),
  ).toEqual([{actual: 'car', expected: 'bike / bicycle'}]);
});

test('Complete the Words shows whole words', () => {
  const question = {type: 'cloze', body: createBody({lines: ['Every ye{{1}}']})};

  expect(getComparisons(question, {blankTexts: ['er']}, [{acceptedText: 'ar'}])).toEqual([
    {actual: 'yeer', expected: 'year'},
  ]);
});

test('an ordering answer is shown in its sentence', () => {
  const question = {
    type: 'ordering',
    options: ['it', 'is'],
    body: createBody({lines: ['It moved.', 'Where {{1}} {{2}}?']}),
  };

  expect(getComparisons(question, {choice: [0, null]}, [{answerKey: [1, 0]}])).toEqual([
    {actual: 'Where it …?', expected: 'Where is it?'},
  ]);
});

test('a fraction joins its two boxes', () => {
  const question = {type: 'numeric', isFraction: true};

  expect(getComparisons(question, {blankTexts: ['2', '4']}, [{acceptedText: '1/2'}])).toEqual([
    {actual: '2/4', expected: '1/2'},
  ]);
});

test('a missing response has no text', () => {
  expect(getComparisons({options: ['True', 'False']}, undefined, [{answerKey: [1]}])).toEqual([
    {actual: '', expected: 'False'},
  ]);
});
