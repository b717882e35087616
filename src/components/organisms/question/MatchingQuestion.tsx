import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {joinDetails} from '../../../utils/joinDetails';
import {Card} from '../../atoms/Card';
import {Chip} from '../../atoms/Chip';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import type {SelectProps} from '../../molecules/selectOption';
import {OptionSheet} from '../OptionSheet';
import {getBlankStatus} from './answerStatus';
import {BlankSlot} from './BlankSlot';
import {BulletList, QuestionBodyView} from './QuestionBodyView';
import type {QuestionProps} from './questionProps';
import {getBlankChoices, replaceEntry} from './responses';

/** Rows or blanks that each take one choice from a shared list. */
export function MatchingQuestion({
  question,
  response,
  onChange,
  review,
}: QuestionProps): ReactElement {
  const {t} = useTranslation('tests');
  const choices = getBlankChoices(question, response);
  const options = question.options.map((label, value) => ({label, value}));
  const hasLetterOptions = question.options.every(option => option.length === 1);

  function getBlankProps(blankIndex: number): BlankSelectProps {
    const number = question.firstNumber + blankIndex;
    return {
      label: joinDetails(t('question.number', {number}), question.blanks[blankIndex]?.label),
      options,
      value: choices[blankIndex],
      isCorrect: review?.marks[blankIndex],
      onChange: choice => onChange?.({choice: replaceEntry(choices, blankIndex, choice)}),
    };
  }

  return (
    <>
      <QuestionBodyView
        body={question.body}
        renderBlank={index => (
          <BlankSelect {...getBlankProps(index)} marker={String(question.firstNumber + index)} />
        )}
      />
      {!hasLetterOptions && (
        <Card variant="muted" gap="xs">
          <Text variant="labelSmall">{t('question.options')}</Text>
          <BulletList body={{style: 'notes', title: '', lines: question.options, rows: []}} />
        </Card>
      )}
      {question.blanks.map(
        ({label}, index) =>
          label !== '' && (
            <Card key={index} padding="md" gap="sm">
              <Text variant="label">
                <Text color="textSecondary">{`${question.firstNumber + index}  `}</Text>
                {label}
              </Text>
              {hasLetterOptions && !review ? (
                <LetterChips {...getBlankProps(index)} />
              ) : (
                <BlankSelect {...getBlankProps(index)} />
              )}
            </Card>
          ),
      )}
    </>
  );
}

type BlankSelectProps = SelectProps<number> & {
  marker?: string;
  /** Undefined outside a review. */
  isCorrect: boolean | undefined;
};

function BlankSelect({marker, isCorrect, ...selectProps}: BlankSelectProps) {
  const {t} = useTranslation('tests');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const text = selectProps.options.find(option => option.value === selectProps.value)?.label;
  const isEditable = isCorrect === undefined;
  const action = {
    label: `${selectProps.label}: ${text ?? t('status.unanswered')}`,
    icon: ChevronDown,
    onPress: () => setIsSheetVisible(true),
  };
  return (
    <>
      <BlankSlot
        status={getBlankStatus(text !== undefined, isCorrect)}
        marker={marker}
        text={text}
        placeholder={t(isEditable ? 'question.choose' : 'status.unanswered')}
        action={isEditable ? action : undefined}
      />
      <OptionSheet
        {...selectProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function LetterChips({label, options, value, onChange}: SelectProps<number>) {
  return (
    <Row role="radiogroup" aria-label={label} wrap gap="sm">
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
