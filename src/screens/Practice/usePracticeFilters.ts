import {useEffect, useState} from 'react';

import {useProfile} from '../../api/profile';
import type {TabScreenProps} from '../../navigation/types';
import {type Exam, EXAMS} from '../../utils/exams';
import type {ItemFilters} from '../../utils/itemFilters';

interface PracticeFilters extends Pick<ItemFilters, 'exam' | 'section' | 'taskType'> {
  /** Undefined while the search field is closed. */
  query: string | undefined;
  setQuery: (query: string | undefined) => void;
  /** Also clears the section and the task type. */
  setExam: (exam: Exam | undefined) => void;
  /** Also clears the task type. */
  setSection: (section: ItemFilters['section']) => void;
  clearTaskType: () => void;
  clearFilters: () => void;
}

/** The route holds the section and the task type, because other screens link to them. */
export function usePracticeFilters({
  navigation,
  route,
}: TabScreenProps<'Practice'>): PracticeFilters {
  const goal = useProfile().data?.goal;
  const [query, setQuery] = useState<string>();
  const [selection, setSelection] = useState<{goal: typeof goal; exam: Exam | undefined}>();
  const setSection = (section: ItemFilters['section']) =>
    navigation.setParams({section, taskType: undefined});
  const taskType = route.params?.taskType;

  // A search left over from before the link would hide the linked tests.
  useEffect(() => {
    if (taskType !== undefined) {
      setQuery(undefined);
    }
  }, [taskType]);

  // The exam of a link counts as one selection, which the learner can then change.
  const linkedExam = route.params?.exam;
  useEffect(() => {
    if (goal && linkedExam) {
      setSelection({goal, exam: linkedExam});
      navigation.setParams({exam: undefined});
    }
  }, [goal, linkedExam, navigation]);

  return {
    ...route.params,
    // A change of goal returns the list to the learner's own exam.
    exam: selection && selection.goal === goal ? selection.exam : EXAMS.find(exam => exam === goal),
    query,
    setQuery,
    setSection,
    setExam(exam) {
      setSelection({goal, exam});
      setSection(undefined);
    },
    clearTaskType: () => navigation.setParams({taskType: undefined}),
    clearFilters() {
      setQuery(undefined);
      setSection(undefined);
    },
  };
}
