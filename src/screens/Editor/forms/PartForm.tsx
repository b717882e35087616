import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {OptionSheet} from '../../../components/organisms/OptionSheet';
import {joinDetails} from '../../../utils/joinDetails';
import {FormList, useAddEntry} from '../fields/FormList';
import {NumberEditor} from '../fields/NumberEditor';
import {TextEditor} from '../fields/TextEditor';
import {useQuestionContext} from '../hooks/useQuestionContext';
import {type Field, getField} from '../model/field';
import {createQuestion} from '../model/questionTemplates';
import {FigureRow, PassageRow, TrackRow} from './MaterialRows';

export function PartForm({field}: {field: Field<Schemas['PartDocument']>}): ReactElement {
  const {t} = useTranslation('editor');
  return (
    <>
      <ListGroup>
        <TrackRow field={getField(field, 'audio')} />
        <PassageRow field={getField(field, 'passage')} />
        <FigureRow field={getField(field, 'figure')} />
      </ListGroup>
      <QuestionList field={getField(field, 'questions')} />
      <SectionHeading title={t('item.details')} />
      <TextEditor field={getField(field, 'title')} label={t('part.title')} />
      <TextEditor
        field={getField(field, 'instructions')}
        label={t('instructions')}
        size="sentence"
      />
      {field.value.audio && (
        <NumberEditor
          field={getField(field, 'previewSeconds')}
          emptyValue={0}
          label={t('part.previewTime')}
          hint={t('part.previewTimeHint')}
        />
      )}
    </>
  );
}

export function QuestionList({field}: {field: Field<Schemas['QuestionDocument'][]>}): ReactElement {
  const {t} = useTranslation(['editor', 'taskTypes']);
  const {taskTypes} = useQuestionContext(field.path);
  const addQuestion = useAddEntry(field);
  const [isChoosingTask, setIsChoosingTask] = useState(false);
  const onlyTaskType = taskTypes.length === 1 ? taskTypes[0] : undefined;
  return (
    <>
      <FormList
        field={field}
        name="questions"
        describeEntry={({prompt, taskType, solutions}) => ({
          title: prompt,
          subtitle: joinDetails(
            t(`taskTypes:${taskType}`),
            solutions.length > 1 && t('summary.marks', {count: solutions.length}),
          ),
        })}
        onAdd={() =>
          onlyTaskType ? addQuestion(createQuestion(onlyTaskType)) : setIsChoosingTask(true)
        }
      />
      <OptionSheet
        isVisible={isChoosingTask}
        label={t('add.questions')}
        options={taskTypes.map(value => ({value, label: t(`taskTypes:${value}`)}))}
        value={undefined}
        onChange={taskType => addQuestion(createQuestion(taskType))}
        onClose={() => setIsChoosingTask(false)}
      />
    </>
  );
}
