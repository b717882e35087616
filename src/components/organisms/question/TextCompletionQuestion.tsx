import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {getBlankStatus} from './answerStatus';
import {BlankSlot} from './BlankSlot';
import {OptionRow} from './OptionRow';
import {QuestionBodyView} from './QuestionBodyView';
import type {QuestionProps} from './questionProps';
import {getBlankChoices, replaceEntry} from './responses';

/** A text with two or three blanks, each with its own options. */
export function TextCompletionQuestion({
  question,
  response,
  onChange,
  review,
}: QuestionProps): ReactElement {
  const {t} = useTranslation('tests');
  const choices = getBlankChoices(question, response);
  const answerKey = review?.solutions.flatMap(solution => solution.answerKey);

  function renderBlank(blankIndex: number) {
    const choice = choices[blankIndex] ?? null;
    const text = choice === null ? undefined : question.blanks[blankIndex]?.options[choice];
    const status = getBlankStatus(choice !== null, answerKey && answerKey[blankIndex] === choice);
    return <BlankSlot status={status} marker={formatNumeral(blankIndex)} text={text} />;
  }

  return (
    <>
      <QuestionBodyView body={question.body} renderBlank={renderBlank} />
      {question.blanks.map(({options}, blankIndex) => {
        const label = t('question.numberedBlank', {number: formatNumeral(blankIndex)});
        return (
          <Column key={blankIndex} role="radiogroup" aria-label={label} gap="xs">
            <Text variant="labelSmall" color="textSecondary">
              {label}
            </Text>
            <Row wrap gap="sm" align="stretch">
              {options.map((option, index) => (
                <OptionRow
                  key={index}
                  role="radio"

                  text={option}
                  isSelected={choices[blankIndex] === index}
                  isCorrect={answerKey && answerKey[blankIndex] === index}
                  onPress={() => onChange?.({choice: replaceEntry(choices, blankIndex, index)})}
                />
              ))}
            </Row>
          </Column>
        );
      })}
    </>
  );
}

/** "(i)", "(ii)" or "(iii)". */
function formatNumeral(blankIndex: number): string {
  return `(${'i'.repeat(blankIndex + 1)})`;
}
