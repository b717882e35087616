import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/atoms/Button';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import type {Question} from '../../../components/organisms/question/questionProps';
import {saveAnswer} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';
import {type CalculatorKey, type CalculatorState, formatDisplay} from '../calculator';
import {useRunner} from '../RunnerContext';
import {CalculatorKeypad} from './CalculatorKeypad';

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
      <CalculatorKeypad onKeyPress={onKeyPress} />
    </Column>
  );
}

const styles = StyleSheet.create({display: {flex: 1, fontVariant: ['tabular-nums']}});
