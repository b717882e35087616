import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {SwitchEditor} from '../fields/ChoiceEditors';
import {EntryCard} from '../fields/EntryCard';
import {NumberEditor} from '../fields/NumberEditor';
import {TextEditor} from '../fields/TextEditor';
import {getField, listFields} from '../model/field';
import {type QuestionFieldProps, SolutionFields} from './SolutionFields';

export function ClozeAnswers({field}: QuestionFieldProps): ReactElement {
  const {t} = useTranslation('editor');
  const isLetterTask = field.value.taskType === 'complete_the_words';
  return (
    <>
      <SectionHeading title={t('solution.answers')} />
      {listFields(getField(field, 'solutions')).map((solution, index) => (
        <EntryCard key={solution.path} title={t('body.blank', {number: index + 1})}>
          <TextEditor
            isNullable
            field={getField(solution, 'acceptedText')}
            label={t('solution.correctAnswer')}
            hint={t(isLetterTask ? 'solution.lettersHint' : 'solution.textHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <SolutionFields field={field} index={index} />
        </EntryCard>
      ))}
      {!isLetterTask && (
        <NumberEditor field={getField(field, 'wordLimit')} label={t('solution.wordLimit')} />
      )}
      {field.value.wordLimit !== null && (
        <SwitchEditor field={getField(field, 'allowsNumber')} label={t('solution.allowsNumber')} />
      )}
    </>
  );
}

export function NumericAnswers({field}: QuestionFieldProps): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'solution'});
  return (
    <>
      <SectionHeading title={t('answer')} />
      {listFields(getField(field, 'solutions')).map(solution => (
        <TextEditor
          key={solution.path}
          isNullable
          field={getField(solution, 'acceptedText')}
          label={t('correctAnswer')}
          hint={t('numberHint')}
          keyboardType="numbers-and-punctuation"
        />
      ))}
      <SwitchEditor field={getField(field, 'isFraction')} label={t('isFraction')} />
      <SolutionFields field={field} index={0} />
    </>
  );
}
