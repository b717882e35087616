import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Button} from '../../../components/atoms/Button';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import type {Question} from '../../../components/organisms/question/questionProps';
import {saveAnswer} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';
import {createStyles} from '../../../theme/createStyles';
import {spacing} from '../../../theme/metrics';
import {
  type CalculatorKey,
  type CalculatorState,
  formatDisplay,
  type FunctionKey,
} from '../calculator';
import {useRunner} from '../RunnerContext';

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

interface CalculatorPanelProps {
  state: CalculatorState;
  question: Question;
  onKeyPress: (key: CalculatorKey) => void;
  onClose: () => void;
}

/** Takes the footer's place, so that the question stays visible and scrollable above it. */
export function CalculatorPanel({
  state,
  question,
  onKeyPress,
  onClose,
}: CalculatorPanelProps): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.calculator'});
  const {attemptId} = useRunner();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const display = formatDisplay(state);

  function transferDisplay() {
    dispatch(
      saveAnswer({attemptId, questionId: question.id, answer: {blankTexts: [display ?? '']}}),
    );
    onClose();
  }

  return (
    <Column role="group" aria-label={t('title')} gap="xs">
      <Row gap="sm">
        <IconButton icon={ChevronDown} label={t('close')} onPress={onClose} />
        {question.type === 'numeric' && !question.isFraction && (
          <Button
            size="small"
            variant="soft"
            label={t('transfer')}
            aria-label={t('transferLabel')}
            isDisabled={display === null}
            onPress={transferDisplay}
          />
        )}
        {state.memory !== null && (
          <Text variant="badge" color="textSecondary">
            {t('memoryIndicator')}
          </Text>
        )}
        <Text
          role="status"
          aria-live="polite"
          variant="title"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.display}
        >
          {display ?? t('error')}
        </Text>
      </Row>
      {KEY_ROWS.map((keys, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {keys.map(key => (
            <Key key={key} calculatorKey={key} onPress={() => onKeyPress(key)} />
          ))}
        </Row>
      ))}
    </Column>
  );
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
  display: {flex: 1, fontVariant: ['tabular-nums']},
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
