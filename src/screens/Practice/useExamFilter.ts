import {useState} from 'react';

import {useProfile} from '../../api/profile';
import {type Exam, EXAMS} from '../../utils/itemFilters';

/** Starts on the learner's own exam, and returns to it whenever the goal changes. */
export function useExamFilter(): [Exam | undefined, (exam: Exam | undefined) => void] {
  const goal = useProfile().data?.goal;
  const [selection, setSelection] = useState<{goal: typeof goal; exam: Exam | undefined}>();
  const exam =
    selection && selection.goal === goal ? selection.exam : EXAMS.find(other => other === goal);
  return [exam, nextExam => setSelection({goal, exam: nextExam})];
}
