import {convertToPlainText, groupWords, parseRichText} from './richTokens';

test('a blank wraps together with the letters and punctuation that touch it', () => {
  expect(groupWords(parseRichText('Every ye{{1}}, it'))).toEqual([
    [{type: 'text', text: 'Every'}],
    [
      {type: 'text', text: 'ye'},
      {type: 'blank', blankIndex: 0},
      {type: 'text', text: ','},
    ],
    [{type: 'text', text: 'it'}],
  ]);
});

test('a fraction with spaces stays one token', () => {
  expect(groupWords(parseRichText('\\frac{x + 1}{2}'))).toEqual([
    [{type: 'fraction', numerator: 'x + 1', denominator: '2'}],
  ]);
});

test('plain text parenthesises a compound term of a fraction', () => {
  expect(convertToPlainText('y = \\frac{x + 1}{2}')).toBe('y = (x + 1)/2');
});

test('braces that are not markup stay text', () => {
  expect(parseRichText('S = {1, 2}')).toEqual([{type: 'text', text: 'S = {1, 2}'}]);
});
