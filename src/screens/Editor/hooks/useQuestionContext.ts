import type {Schemas} from '../../../api/types';
import {useFormItem} from '../fields/FormContext';
import {listForms} from '../model/formPaths';
import {listTaskTypes, type TaskType} from '../model/questionTemplates';

interface QuestionContext {
  /** The tasks that the exam sets in this section. */
  taskTypes: TaskType[];
  part: Schemas['PartDocument'] | undefined;
}

/** `path` names any field inside a part. */
export function useQuestionContext(path: string): QuestionContext {
  const {exam, sections} = useFormItem().root.value;
  const [sectionIndex = 0, partIndex = 0] = listForms(path).map(form => form.index);
  const section = sections[sectionIndex];
  return {
    taskTypes: section ? listTaskTypes(exam, section.section) : [],
    part: section?.parts[partIndex],
  };
}
