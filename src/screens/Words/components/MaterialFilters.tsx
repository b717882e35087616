import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {ChipRow} from '../../../components/molecules/ChipRow';
import {SegmentedControl} from '../../../components/molecules/SegmentedControl';
import {type Exam, EXAMS} from '../../../utils/exams';

const MATERIAL_KINDS = ['decks', 'tutorials'] as const;

export type MaterialKind = (typeof MATERIAL_KINDS)[number];

export interface MaterialFiltersProps {
  decks: Schemas['ItemSummary'][];
  kind: MaterialKind;
  /** Null selects the conversational decks. */
  exam: Exam | null;
  onKindChange: (kind: MaterialKind) => void;
  onExamChange: (exam: Exam | null) => void;
}

export function MaterialFilters({
  decks,
  kind,
  exam,
  onKindChange,
  onExamChange,
}: MaterialFiltersProps): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const examOptions = [null, ...EXAMS]
    .filter(value => decks.some(deck => deck.exam === value))
    .map(value => ({value, label: value ? t(`common:exam.${value}`) : t('tab.conversational')}));
  return (
    <>
      <SegmentedControl
        label={t('tab.content')}
        options={MATERIAL_KINDS.map(value => ({value, label: t(`tab.${value}`)}))}
        value={kind}
        onChange={onKindChange}
      />
      {kind === 'decks' && (
        <ChipRow
          label={t('tab.decks')}
          options={examOptions}
          value={exam}
          onChange={onExamChange}
        />
      )}
    </>
  );
}
