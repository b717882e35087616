import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme/metrics';
import {joinDetails} from '../../../utils/joinDetails';
import {Card} from '../../atoms/Card';
import {Chip} from '../../atoms/Chip';
import {Divider} from '../../atoms/Divider';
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

  if (question.taskType === 'map_labelling' && hasLetterOptions && !review) {
    const blanks = question.blanks.map(({label}, index) => ({
      ...getBlankProps(index),
      title: `${question.firstNumber + index}  ${label}`,
    }));
    return <MapBlanks blanks={blanks} />;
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

/** One set of letters serves every blank, so that the map stays in view while the audio plays. */
function MapBlanks({blanks}: {blanks: (SelectProps<number> & {title: string})[]}) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedBlank = blanks[selectedIndex];

  function selectLetter(choice: number) {
    selectedBlank?.onChange(choice);
    setSelectedIndex(Math.min(selectedIndex + 1, blanks.length - 1));
  }

  return (
    <Card padding="md" gap="xs">
      <Row wrap style={styles.chips}>
        {blanks.map(({title, options, value}, index) => (
          <Chip
            key={index}
            label={`${title}: ${options.find(option => option.value === value)?.label ?? '?'}`}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </Row>
      <Divider />
      {selectedBlank && <LetterChips {...selectedBlank} onChange={selectLetter} />}
    </Card>
  );
}

function LetterChips({label, options, value, onChange}: SelectProps<number>) {
  return (
    <Row role="radiogroup" aria-label={label} wrap style={styles.chips}>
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

// A chip's touch target already separates the rows.
const styles = StyleSheet.create({chips: {columnGap: spacing.sm}});
