import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {joinDetails} from '../../../utils/joinDetails';
import {Card} from '../../atoms/Card';
import {Text} from '../../atoms/Text';
import {BlankSelect, type BlankSelectProps} from './BlankSelect';
import {LetterChips, MapBlanks} from './LetterChips';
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
