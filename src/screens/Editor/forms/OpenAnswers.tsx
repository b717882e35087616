import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '../../../components/molecules/ListGroup';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {FieldRow} from '../fields/FieldRow';
import {FormList} from '../fields/FormList';
import {NumberEditor} from '../fields/NumberEditor';
import {TextEditor} from '../fields/TextEditor';
import {getField} from '../model/field';
import {TrackRow} from './MaterialRows';
import type {QuestionFieldProps} from './SolutionFields';

export function EssayAnswers({field}: QuestionFieldProps): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'solution'});
  return (
    <>
      <SectionHeading title={t('answer')} />
      <NumberEditor field={getField(field, 'minWordCount')} label={t('minWordCount')} />
      <TextEditor
        isNullable
        field={getField(field, 'sampleAnswer')}
        label={t('sample')}
        size="paragraph"
      />
    </>
  );
}

export function SpeakingAnswers({field}: QuestionFieldProps): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'solution'});
  const {taskType, referenceText} = field.value;
  const hasFixedText = taskType === 'listen_and_repeat' || taskType === 'read_aloud';
  return (
    <>
      <SectionHeading title={t('answer')} />
      <FieldRow>
        <NumberEditor
          field={getField(field, 'prepSec')}
          emptyValue={0}
          label={t('preparationTime')}
        />
        <NumberEditor field={getField(field, 'respSec')} label={t('speakingTime')} />
      </FieldRow>
      {(hasFixedText || referenceText !== null) && (
        <TextEditor
          isNullable
          field={getField(field, 'referenceText')}
          label={t('referenceText')}
          size="sentence"
        />
      )}
      {!hasFixedText && (
        <TextEditor
          isNullable
          field={getField(field, 'sampleAnswer')}
          label={t('sample')}
          size="paragraph"
        />
      )}
      <ListGroup>
        <TrackRow field={getField(field, 'sampleAudio')} name="sampleAudio" />
      </ListGroup>
      {taskType === 'interview_question' && (
        <FormList
          field={getField(field, 'rubricCriteria')}
          name="rubricCriteria"
          describeEntry={({label, followUp}) => ({title: label, subtitle: followUp})}
          onAdd={addCriterion =>
            addCriterion({label: '', cues: [''], followUp: '', followUpAudio: null})
          }
        />
      )}
    </>
  );
}
