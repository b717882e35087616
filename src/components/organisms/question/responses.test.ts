import {createQuestion} from '../../../../test/factories/content';
import {createBody} from '../../../../test/factories/questions';
import {countWords, getCompletion} from './responses';

const CLOZE = {
  type: 'cloze',
  body: createBody({
    style: 'form',
    rows: [
      ['Name', '{{1}}'],
      ['Fee', '£{{2}}'],
    ],
  }),
};

test.each([
  ['no response', {}, undefined, 'unanswered'],
  ['the first option', {}, {choice: [0]}, 'answered'],
  ['one of two selections', {type: 'multi', selectionCount: 2}, {choice: [1]}, 'partial'],
  ['one selection of any number', {type: 'multi'}, {choice: [1]}, 'answered'],
  ['blanks that hold only spaces', CLOZE, {blankTexts: [' ', '']}, 'unanswered'],
  ['one of two typed blanks', CLOZE, {blankTexts: ['', '15']}, 'partial'],
  ['a numerator alone', {type: 'numeric', isFraction: true}, {blankTexts: ['1', '']}, 'partial'],
  ['an essay', {type: 'essay'}, {text: 'Cars declined.'}, 'answered'],
])('the completion of %s', (_, overrides, response, expected) => {
  expect(getCompletion(createQuestion(overrides), response)).toBe(expected);
});

test.each([
  ['', 0],
  ['A part-time job', 3],
  ['  One.\n\nTwo  ', 2],
  ['Cars – 42% – fell', 3],
])('%j has %i words', (text, expected) => {
  expect(countWords(text)).toBe(expected);
});
