import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {ChipRow} from '../../../components/molecules/ChipRow';
import {listSections} from '../../../utils/itemFilters';
import type {Section} from '../../../utils/sections';

interface SectionFilterProps {
  /** The filter offers the sections of these items. */
  items: Schemas['ItemSummary'][];
  value: Section | undefined;
  onChange: (section: Section | undefined) => void;
}

export function SectionFilter({items, value, onChange}: SectionFilterProps): ReactElement {
  const {t} = useTranslation(['tests', 'common']);
  const options = [
    {value: undefined, label: t('common:all')},
    ...listSections(items).map(section => ({
      value: section,
      label: t(`common:section.${section}`),
    })),
  ];
  return (
    <ChipRow<Section | undefined>
      label={t('practice.section')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
