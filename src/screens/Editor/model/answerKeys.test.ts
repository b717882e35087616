import {
  addBlankRow,
  listBlankChoices,
  listCorrectIndexes,
  removeBlankOption,
  removeBlankRow,
  removeOption,
  setBlankChoice,
  synchronizeBlanks,
  toggleCorrectOption,
} from './answerKeys';
import {EMPTY_BODY} from './emptyValues';
import {changeBodyLayout, convertSymbolsToMarkers} from './questionBody';
import {convertQuestion, createQuestion} from './questionTemplates';

function typeLine(question, text) {
  return synchronizeBlanks(
    {...question, body: {...EMPTY_BODY, lines: [convertSymbolsToMarkers(text)]}},
    question,
  );
}

function toggleOptions(question, ...indexes) {
  return indexes.reduce((result, index) => toggleCorrectOption(result, index), question);
}

function setChoices(question, ...choices) {
  return choices.reduce((result, choice, index) => setBlankChoice(result, index, choice), question);
}

test('a single choice replaces the previous one', () => {
  expect(listCorrectIndexes(toggleOptions(createQuestion('multiple_choice'), 0, 2))).toEqual([2]);
});

test('"choose two" has a mark for each correct option', () => {
  expect(toggleOptions(createQuestion('multiple_answers'), 2, 0)).toMatchObject({
    selectionCount: 2,
    solutions: [{answerKey: [0]}, {answerKey: [2]}],
  });
});

describe('"select all"', () => {
  const question = toggleOptions(createQuestion('problem_solving', 'multi'), 2, 0);

  test('has one mark', () => {
    expect(question.solutions).toMatchObject([{answerKey: [0, 2]}]);
  });

  test('does not reveal how many options are correct', () => {
    expect(question.selectionCount).toBeNull();
  });
});

test.each([
  [0, [0]],
  [1, []],
  [2, [1]],
])('removing option %i leaves the key on the same text', (index, expected) => {
  const question = toggleOptions(createQuestion('multiple_choice'), 1);

  expect(listCorrectIndexes(removeOption(question, index))).toEqual(expected);
});

test('removing an option leaves each explanation with its correct option', () => {
  const solutions = [
    {answerKey: [1], explanation: 'About B'},
    {answerKey: [2], explanation: 'About C'},
  ];

  const question = removeOption({...createQuestion('multiple_answers'), solutions}, 0);

  expect(question.solutions).toMatchObject([
    {answerKey: [0], explanation: 'About B'},
    {answerKey: [1], explanation: 'About C'},
  ]);
});

test('removing a shared option clears only the rows that chose it', () => {
  const question = setChoices(addBlankRow(addBlankRow(createQuestion('matching_headings'))), 1, 2);

  expect(listBlankChoices(removeOption(question, 1))).toEqual([-1, 1]);
});

test('removing a row removes its answer', () => {
  const question = setChoices(addBlankRow(addBlankRow(createQuestion('matching_headings'))), 1, 2);

  expect(listBlankChoices(removeBlankRow(question, 0))).toEqual([2]);
});

test('removing one blank’s option leaves the other blanks alone', () => {
  const question = setChoices(
    typeLine(createQuestion('text_completion', 'blank_choice'), '⓪ ⓪'),
    2,
    2,
  );

  expect(listBlankChoices(removeBlankOption(question, 0, 0))).toEqual([1, 2]);
});

describe.each([
  ['summary_completion', 'blank_choice'],
  ['text_completion', 'blank_choice'],
  ['build_a_sentence', 'ordering'],
])('in %s', (taskType, type) => {
  test.each([
    ['inserted', '⓪ ① ②', [-1, 2, 1]],
    ['deleted', '②', [1]],
    ['swapped', '② ①', [1, 2]],
  ])('answers follow their blanks when one is %s', (_change, text, expected) => {
    const question = setChoices(typeLine(createQuestion(taskType, type), '⓪ ⓪'), 2, 1);

    expect(listBlankChoices(typeLine(question, text))).toEqual(expected);
  });
});

test('blanks are numbered in reading order', () => {
  expect(typeLine(createQuestion('short_answer'), '② and ⓪').body.lines).toEqual([
    '{{1}} and {{2}}',
  ]);
});

test('a narrower layout keeps all the text', () => {
  const table = {...EMPTY_BODY, style: 'table', lines: [], rows: [['Day', 'Time', 'Room']]};

  expect(changeBodyLayout(table, 'form').rows).toEqual([['Day', 'Time Room']]);
});

describe('another answer type', () => {
  const original = typeLine({...createQuestion('summary_completion'), prompt: 'Complete.'}, '⓪ ⓪');
  const question = convertQuestion(original, 'summary_completion', 'blank_choice');

  test('keeps the text', () => {
    expect(question.prompt).toBe('Complete.');
  });

  test('has an answer for each blank', () => {
    expect(question).toMatchObject({blanks: [{}, {}], solutions: [{}, {}]});
  });
});
