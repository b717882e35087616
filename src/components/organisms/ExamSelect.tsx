import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Exam} from '../../utils/exams';
import {SelectChip} from './SelectChip';

interface ExamSelectProps {
  exams: Exam[];
  /** Undefined selects every exam. */
  value: Exam | undefined;
  onChange: (exam: Exam | undefined) => void;
}

export function ExamSelect({exams, value, onChange}: ExamSelectProps): ReactElement {
  const {t} = useTranslation(['tests', 'common']);
  const options = [
    ...exams.map(exam => ({value: exam, label: t(`common:exam.${exam}`)})),
    {value: undefined, label: t('practice.allExams')},
  ];
  return (
    <SelectChip<Exam | undefined>
      label={t('practice.exam')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
