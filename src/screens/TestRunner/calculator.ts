/** The GRE on-screen calculator: eight digits, normal precedence, parentheses and one memory. */

import {toggleSign} from '../../components/organisms/question/numericInput';

const MAX_DIGIT_COUNT = 8;
const MAX_MAGNITUDE = 99_999_999;

const OPERATORS = {
  add: {precedence: 1, apply: (left: number, right: number) => left + right},
  subtract: {precedence: 1, apply: (left: number, right: number) => left - right},
  multiply: {precedence: 2, apply: (left: number, right: number) => left * right},
  divide: {precedence: 2, apply: (left: number, right: number) => left / right},
};

type Operator = keyof typeof OPERATORS;

export type Digit = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;

export type FunctionKey =
  | Operator
  | 'decimalPoint'
  | 'negate'
  | 'squareRoot'
  | 'openParenthesis'
  | 'closeParenthesis'
  | 'equals'
  | 'clear'
  | 'clearEntry'
  | 'memoryAdd'
  | 'memoryRecall'
  | 'memoryClear';

export type CalculatorKey = Digit | FunctionKey;

export interface CalculatorState {
  /** The displayed number at full precision. NaN is the error state. */
  value: number;
  /** The characters typed so far, or null if `value` is a result. */
  entry: string | null;
  /** Open parentheses and operations that await their right operand, innermost last. */
  stack: ('openParenthesis' | {left: number; operator: Operator})[];
  memory: number | null;
  lastKey: CalculatorKey | null;
}

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  value: 0,
  entry: null,
  stack: [],
  memory: null,
  lastKey: null,
};

export function pressKey(state: CalculatorState, key: CalculatorKey): CalculatorState {
  if (Number.isNaN(state.value) && key !== 'clear') {
    return state;
  }
  return {...applyKey(state, key), lastKey: key};
}

/** Returns the number as displayed, or null in the error state. */
export function formatDisplay({value, entry}: CalculatorState): string | null {
  if (Number.isNaN(value)) {
    return null;
  }
  const integerDigitCount = String(Math.trunc(Math.abs(value))).length;
  const fractionDigitCount = MAX_DIGIT_COUNT - integerDigitCount;
  // Rounding first keeps a tiny negative value from showing as "-0".
  const text = Number(value.toFixed(fractionDigitCount)).toFixed(fractionDigitCount);
  return entry ?? (text.includes('.') ? text.replace(/\.?0*$/, '') : text);
}

function applyKey(state: CalculatorState, key: CalculatorKey): CalculatorState {
  switch (key) {
    case 'add':
    case 'subtract':
    case 'multiply':
    case 'divide':
      return pushOperator(state, key);
    case 'decimalPoint':
      return state.entry?.includes('.') ? state : setEntry(state, `${state.entry ?? '0'}.`);
    case 'negate':
      return negateValue(state);
    case 'squareRoot':
      return setResult(state, Math.sqrt(state.value));
    case 'openParenthesis':
      return {...setResult(state, 0), stack: [...state.stack, key]};
    case 'closeParenthesis':
      return state.stack.includes('openParenthesis') ? closeGroup(state) : state;
    case 'equals':
      return closeAllGroups(state);
    case 'clear':
      return {...INITIAL_CALCULATOR_STATE, memory: state.memory};
    case 'clearEntry':
      return setResult(state, 0);
    case 'memoryAdd':
      return {...state, entry: null, memory: (state.memory ?? 0) + state.value};
    case 'memoryRecall':
      return setResult(state, state.memory ?? 0);
    case 'memoryClear':
      return {...state, memory: null};
    default:
      return appendDigit(state, key);
  }
}

function setEntry(state: CalculatorState, entry: string): CalculatorState {
  return {...state, entry, value: Number(entry)};
}

function setResult(state: CalculatorState, value: number): CalculatorState {
  return {...state, entry: null, value: Math.abs(value) <= MAX_MAGNITUDE ? value : NaN};
}

function appendDigit(state: CalculatorState, digit: Digit): CalculatorState {
  const entry = `${state.entry ?? ''}${digit}`.replace(/^(-?)0(?=\d)/, '$1');
  return entry.replace(/\D/g, '').length > MAX_DIGIT_COUNT ? state : setEntry(state, entry);
}

function negateValue(state: CalculatorState): CalculatorState {
  if (state.entry === null) {
    return setResult(state, -state.value);
  }
  return setEntry(state, toggleSign(state.entry));
}

function pushOperator(state: CalculatorState, operator: Operator): CalculatorState {
  const replacesOperator = state.lastKey !== null && state.lastKey in OPERATORS;
  const stack = replacesOperator ? state.stack.slice(0, -1) : state.stack;
  const reduced = reduceStack({...state, stack}, OPERATORS[operator].precedence);
  return {...reduced, stack: [...reduced.stack, {left: reduced.value, operator}]};
}

/** Evaluates pending operations of at least `minPrecedence`, up to the innermost parenthesis. */
function reduceStack(state: CalculatorState, minPrecedence: number): CalculatorState {
  const pending = state.stack.at(-1);
  if (typeof pending !== 'object' || OPERATORS[pending.operator].precedence < minPrecedence) {
    return {...state, entry: null};
  }
  const value = OPERATORS[pending.operator].apply(pending.left, state.value);
  return reduceStack({...setResult(state, value), stack: state.stack.slice(0, -1)}, minPrecedence);
}

function closeGroup(state: CalculatorState): CalculatorState {
  const reduced = reduceStack(state, 0);
  return {...reduced, stack: reduced.stack.slice(0, -1)};
}

function closeAllGroups(state: CalculatorState): CalculatorState {
  const closed = closeGroup(state);
  return closed.stack.length === 0 ? closed : closeAllGroups(closed);
}
