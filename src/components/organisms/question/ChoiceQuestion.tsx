import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatLetter} from '../../../utils/formatLetter';
import {Column} from '../../atoms/Layout';
import {BlankSlot} from './BlankSlot';
import {OptionRow} from './OptionRow';
import {QuestionBodyView} from './QuestionBodyView';
import type {QuestionProps} from './questionProps';
import {getSelectedIndexes, selectOption} from './responses';

/** One or several choices from a list. */
export function ChoiceQuestion({
  question,
  response,
  onChange,
  review,
}: QuestionProps): ReactElement {
  const {t} = useTranslation('tests');
  const selectedIndexes = getSelectedIndexes(response);
  const correctIndexes = review?.solutions.flatMap(solution => solution.answerKey);
  const selectedText = selectedIndexes.map(index => question.options[index]).join(' / ');
  const isSingleChoice = question.type === 'mcq';
  return (
    <>
      <QuestionBodyView
        body={question.body}
        renderBlank={() => (
          <BlankSlot status={selectedText && !review ? 'selected' : 'empty'} text={selectedText} />
        )}
      />
      <Column
        role={isSingleChoice ? 'radiogroup' : 'group'}
        aria-label={t('question.options')}
        gap="sm"
      >
        {question.options.map((option, index) => (
          <OptionRow
            key={index}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            marker={
              question.taskType === 'select_a_sentence' ? String(index + 1) : formatLetter(index)
            }
            text={option}
            isSelected={selectedIndexes.includes(index)}
            isCorrect={correctIndexes?.includes(index)}
            onPress={() => onChange?.({choice: selectOption(question, selectedIndexes, index)})}
          />
        ))}
      </Column>
    </>
  );
}
