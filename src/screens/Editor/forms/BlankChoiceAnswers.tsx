import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {SelectField} from '../../../components/organisms/SelectField';
import {formatLetter} from '../../../utils/formatLetter';
import {EntryCard} from '../fields/EntryCard';
import {AddButton} from '../fields/FormButtons';
import {FieldError} from '../fields/FormScreen';
import {TextEditor} from '../fields/TextEditor';
import {
  addBlankRow,
  hasJointSolution,
  hasOptionsPerBlank,
  listBlankChoices,
  removeBlankOption,
  removeBlankRow,
  removeOption,
  setBlankChoice,
} from '../model/answerKeys';
import {getField, listFields} from '../model/field';
import {listBlankNumbers} from '../model/questionBody';
import {AnswerKeyErrors, OptionListEditor} from './ChoiceAnswers';
import {type QuestionFieldProps, SolutionFields} from './SolutionFields';

type BlankProps = QuestionFieldProps & {index: number};

export function BlankChoiceAnswers({field}: QuestionFieldProps): ReactElement {
  const {t} = useTranslation('editor');
  const question = field.value;
  const hasSharedOptions = !hasOptionsPerBlank(question);
  // Without blanks in its text, the question is a list of labelled rows to match.
  const isMatching = hasSharedOptions && listBlankNumbers(question.body).length === 0;
  return (
    <>
      {hasSharedOptions && <SharedOptions field={field} hint={t('options.sharedHint')} />}
      <SectionHeading title={t('solution.answers')} />
      {question.blanks.map((_, index) => (
        <BlankCard key={index} field={field} index={index} isMatching={isMatching} />
      ))}
      <FieldError field={getField(field, 'blanks')} />
      {isMatching && (
        <AddButton label={t('body.addRow')} onPress={() => field.updateValue(addBlankRow)} />
      )}
      {hasJointSolution(question) && <JointSolution field={field} />}
    </>
  );
}

export function OrderingAnswers({field}: QuestionFieldProps): ReactElement {
  const {t} = useTranslation('editor');
  return (
    <>
      <SharedOptions field={field} hint={t('options.tilesHint')} />
      <SectionHeading title={t('solution.order')} />
      {listBlankChoices(field.value).map((_, index) => (
        <ChoiceSelect
          key={index}
          field={field}
          index={index}
          label={t('body.blank', {number: index + 1})}
        />
      ))}
      <JointSolution field={field} />
    </>
  );
}

function SharedOptions({field, hint}: QuestionFieldProps & {hint: string}) {
  const {t} = useTranslation('editor');
  return (
    <>
      <SectionHeading title={t('options.title')} />
      <OptionListEditor
        field={getField(field, 'options')}
        hint={hint}
        onRemove={index => field.setValue(removeOption(field.value, index))}
      />
    </>
  );
}

function JointSolution({field}: QuestionFieldProps) {
  return (
    <>
      <AnswerKeyErrors field={field} />
      <SolutionFields field={field} index={0} />
    </>
  );
}

function BlankCard({field, index, isMatching}: BlankProps & {isMatching: boolean}) {
  const {t} = useTranslation('editor');
  const question = field.value;
  const blank = getField(getField(field, 'blanks'), index);
  const solution = !hasJointSolution(question) && listFields(getField(field, 'solutions'))[index];
  return (
    <EntryCard
      title={t(isMatching ? 'body.row' : 'body.blank', {number: index + 1})}
      onRemove={isMatching ? () => field.setValue(removeBlankRow(question, index)) : undefined}
    >
      {isMatching && <TextEditor field={getField(blank, 'label')} label={t('solution.rowLabel')} />}
      {hasOptionsPerBlank(question) ? (
        <OptionListEditor
          field={getField(blank, 'options')}
          answerKey={{
            role: 'radio',
            correctIndexes: listBlankChoices(question).slice(index, index + 1),
            onToggle: choice => field.setValue(setBlankChoice(question, index, choice)),
          }}
          onRemove={optionIndex => field.setValue(removeBlankOption(question, index, optionIndex))}
        />
      ) : (
        <ChoiceSelect field={field} index={index} label={t('solution.correctAnswer')} />
      )}
      {solution && <FieldError field={getField(solution, 'answerKey')} />}
      {solution && <SolutionFields field={field} index={index} />}
    </EntryCard>
  );
}

function ChoiceSelect({field, index, label}: BlankProps & {label: string}) {
  const {t} = useTranslation('editor');
  const options = field.value.options.map((text, value) => ({
    value,
    label: text || t('options.entry', {letter: formatLetter(value)}),
  }));
  return (
    <SelectField
      label={label}
      options={options}
      value={listBlankChoices(field.value)[index]}
      onChange={choice => field.setValue(setBlankChoice(field.value, index, choice))}
    />
  );
}
