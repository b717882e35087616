import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {createStyles} from '../../../theme/createStyles';
import {spacing} from '../../../theme/metrics';
import type {CalculatorKey, FunctionKey} from '../calculator';

/** The layout of the exam's own calculator. */
const KEY_ROWS: CalculatorKey[][] = [
  ['memoryRecall', 'memoryClear', 'memoryAdd', 'openParenthesis', 'closeParenthesis'],
  [7, 8, 9, 'divide', 'clear'],
  [4, 5, 6, 'multiply', 'clearEntry'],
  [1, 2, 3, 'subtract', 'squareRoot'],
  ['negate', 0, 'decimalPoint', 'add', 'equals'],
];

/** Half of the gap between keys, which counts towards each key's touch target. */
const KEY_HIT_SLOP = spacing.xs / 2;

const KEY_SYMBOLS: Record<FunctionKey, string> = {
  add: '+',
  subtract: '−',
  multiply: '×',
  divide: '÷',
  decimalPoint: '.',
  negate: '±',
  squareRoot: '√',
  openParenthesis: '(',
  closeParenthesis: ')',
  equals: '=',
  clear: 'C',
  clearEntry: 'CE',
  memoryAdd: 'M+',
  memoryRecall: 'MR',
  memoryClear: 'MC',
};

export function CalculatorKeypad({
  onKeyPress,
}: {
  onKeyPress: (key: CalculatorKey) => void;
}): ReactElement[] {
  return KEY_ROWS.map((keys, rowIndex) => (
    <Row key={rowIndex} gap="xs">
      {keys.map(key => (
        <Key key={key} calculatorKey={key} onPress={() => onKeyPress(key)} />
      ))}
    </Row>
  ));
}

function Key({calculatorKey: key, onPress}: {calculatorKey: CalculatorKey; onPress: () => void}) {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.calculator.keys'});
  const styles = useStyles();
  const isDigit = typeof key === 'number';
  const symbol = isDigit ? String(key) : KEY_SYMBOLS[key];
  return (
    <Pressable
      role="button"
      aria-label={isDigit ? undefined : t(key)}
      hitSlop={KEY_HIT_SLOP}
      onPress={onPress}
      style={({pressed}) => [
        styles.key,
        isDigit && styles.digitKey,
        key === 'equals' && styles.equalsKey,
        pressed && styles.pressed,
      ]}
    >
      <Text
        variant={symbol.length === 1 ? 'heading' : 'label'}
        weight="semibold"
        color={key === 'equals' ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {symbol}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, opacities, radii, sizes}) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget - 2 * KEY_HIT_SLOP,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  digitKey: {borderColor: colors.borderStrong, backgroundColor: colors.surface},
  equalsKey: {backgroundColor: colors.accent},
  pressed: {opacity: opacities.disabled},
}));
