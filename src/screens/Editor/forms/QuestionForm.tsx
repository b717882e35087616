import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '../../../components/molecules/ListGroup';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {SelectEditor} from '../fields/ChoiceEditors';
import {FieldError} from '../fields/FormScreen';
import {NumberEditor} from '../fields/NumberEditor';
import {TextEditor} from '../fields/TextEditor';
import {useQuestionContext} from '../hooks/useQuestionContext';
import {synchronizeBlanks} from '../model/answerKeys';
import {addNormalizer, getField} from '../model/field';
import {convertQuestion, listQuestionTypes} from '../model/questionTemplates';
import {BlankChoiceAnswers, OrderingAnswers} from './BlankChoiceAnswers';
import {BodyEditor} from './BodyEditor';
import {ChoiceAnswers} from './ChoiceAnswers';
import {FigureRow, TrackRow} from './MaterialRows';
import {EssayAnswers, SpeakingAnswers} from './OpenAnswers';
import type {QuestionFieldProps} from './SolutionFields';
import {ClozeAnswers, NumericAnswers} from './TypedAnswers';

const ANSWER_EDITORS_BY_TYPE = {
  mcq: ChoiceAnswers,
  multi: ChoiceAnswers,
  blank_choice: BlankChoiceAnswers,
  cloze: ClozeAnswers,
  ordering: OrderingAnswers,
  numeric: NumericAnswers,
  essay: EssayAnswers,
  speaking: SpeakingAnswers,
};

export function QuestionForm({field}: QuestionFieldProps): ReactElement {
  const {t} = useTranslation(['editor', 'taskTypes']);
  const {taskTypes} = useQuestionContext(field.path);
  const {type, taskType} = field.value;
  const types = listQuestionTypes(taskType);
  const AnswerEditor = ANSWER_EDITORS_BY_TYPE[type];
  return (
    <>
      <SelectEditor
        field={getField(field, 'taskType')}
        label={t('question.task')}
        values={taskTypes}
        formatValue={value => t(`taskTypes:${value}`)}
        onChange={value =>
          value !== taskType && field.setValue(convertQuestion(field.value, value))
        }
      />
      {types.length > 1 ? (
        <SelectEditor
          field={getField(field, 'type')}
          label={t('question.type')}
          values={types}
          formatValue={value => t(`question.types.${value}`)}
          onChange={value =>
            value !== type && field.setValue(convertQuestion(field.value, taskType, value))
          }
        />
      ) : (
        <FieldError field={getField(field, 'type')} />
      )}
      <TextEditor field={getField(field, 'prompt')} label={t('question.prompt')} size="sentence" />
      <BodyEditor
        field={getField(addNormalizer(field, synchronizeBlanks), 'body')}
        allowsBlanks={!['essay', 'speaking', 'numeric'].includes(type)}
      />
      <AnswerEditor field={field} />
      <FieldError field={getField(field, 'solutions')} />
      <SectionHeading title={t('question.extras')} />
      <ListGroup>
        <FigureRow field={getField(field, 'figure')} />
        <TrackRow field={getField(field, 'audio')} />
      </ListGroup>
      {type !== 'speaking' && (
        <NumberEditor
          field={getField(field, 'respSec')}
          label={t('question.timer')}
          hint={t('question.timerHint')}
        />
      )}
    </>
  );
}
