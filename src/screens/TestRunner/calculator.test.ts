import {formatDisplay, INITIAL_CALCULATOR_STATE, pressKey} from './calculator';

const KEYS_BY_SYMBOL = {
  '+': 'add',
  '-': 'subtract',
  '×': 'multiply',
  '÷': 'divide',
  '.': 'decimalPoint',
  '±': 'negate',
  '√': 'squareRoot',
  '(': 'openParenthesis',
  ')': 'closeParenthesis',
  '=': 'equals',
  C: 'clear',
  CE: 'clearEntry',
  'M+': 'memoryAdd',
  MR: 'memoryRecall',
  MC: 'memoryClear',
};

function getDisplayAfter(symbols: string) {
  const keys = symbols
    .match(/CE|M[+RC]|\S/g)
    .map(symbol => KEYS_BY_SYMBOL[symbol] ?? Number(symbol));
  return formatDisplay(keys.reduce(pressKey, INITIAL_CALCULATOR_STATE));
}

test.each([
  ['multiplies before it adds', '1 + 2 × 4 =', '9'],
  ['evaluates equal precedence from the left', '8 - 3 - 2 =', '3'],
  ['evaluates parentheses first', '2 × (3 + 4) =', '14'],
  ['closes an open parenthesis on equals', '2 × (3 + 4 =', '14'],
  ['ignores an unmatched closing parenthesis', '2 + 3 ) × 2 =', '8'],
  ['takes the root of the displayed operand only', '7 + 9 √ =', '10'],
  ['replaces an operator that has no operand', '6 + × 2 =', '12'],
  ['continues from a result', '2 + 3 = × 2 =', '10'],
  ['starts a new number after a result', '2 + 3 = 7', '7'],
  ['hides binary rounding error', '.1 + .2 =', '0.3'],
  ['rounds a result to eight digits', '200 ÷ 3 =', '66.666667'],
  ['keeps the zeros of a whole number', '25 × 4 =', '100'],
  ['keeps full precision between operations', '1 ÷ 3 × 3 =', '1'],
  ['shows a tiny result without an exponent', '1 ÷ 10000000 =', '0.0000001'],
  ['shows no negative zero', '1 ± ÷ 99999999 =', '0'],
  ['accepts at most eight digits', '123456789', '12345678'],
  ['accepts one decimal point', '1.2.3', '1.23'],
  ['drops leading zeros', '007', '7'],
  ['changes the sign during entry', '1 ± 2', '-12'],
  ['clears only the entry', '5 + 9 CE 2 =', '7'],
  ['accumulates in memory', '5 M+ 7 M+ C MR', '12'],
  ['clears the memory', '5 M+ MC MR', '0'],
  ['recovers from an error on clear', '1 ÷ 0 = C 4', '4'],
])('%s', (_, symbols, expected) => {
  expect(getDisplayAfter(symbols)).toBe(expected);
});

test.each([
  ['division by zero', '1 ÷ 0 ='],
  ['the root of a negative number', '4 ± √'],
  ['a result above 99,999,999', '99999999 + 1 ='],
  ['a digit after an error', '1 ÷ 0 = 5'],
])('%s shows the error state', (_, symbols) => {
  expect(getDisplayAfter(symbols)).toBeNull();
});
