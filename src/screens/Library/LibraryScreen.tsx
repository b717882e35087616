import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCatalogue} from '../../api/content';
import {ChipRow} from '../../components/molecules/ChipRow';
import {SearchField} from '../../components/molecules/SearchField';
import {CatalogueList} from '../../components/organisms/CatalogueList';
import {ExamSelect} from '../../components/organisms/ExamSelect';
import {QueryView} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import {EXAMS} from '../../utils/exams';
import {filterItems, type ItemFilters} from '../../utils/itemFilters';
import {sortItems} from '../../utils/sortItems';

const RECORDING_FORMATS = ['lecture', 'conversation'] as const;

/** The recordings or passages that can be studied without a test. */
export function LibraryScreen({route}: RootScreenProps<'Library'>): ReactElement {
  const {kind} = route.params;
  const {t} = useTranslation(['tests', 'common']);
  const catalogue = useCatalogue();
  const [filters, setFilters] = useState<ItemFilters>({exam: route.params.exam});
  const items = useMemo(
    () => sortItems(filterItems(catalogue.data ?? [], {kinds: [kind]})),
    [catalogue.data, kind],
  );
  const exams = EXAMS.filter(exam => items.some(item => item.exam === exam));
  const formatOptions = [
    {value: undefined, label: t('common:all')},
    ...RECORDING_FORMATS.map(value => ({value, label: t(`library.${value}`)})),
  ];
  const header = (
    <>
      <SearchField
        label={t('practice.search')}
        value={filters.query ?? ''}
        onChangeText={query => setFilters({...filters, query})}
      />
      {kind === 'audio' && (
        <ChipRow<ItemFilters['format']>
          label={t('library.format')}
          options={formatOptions}
          value={filters.format}
          onChange={format => setFilters({...filters, format})}
        />
      )}
    </>
  );
  return (
    <StackScreen
      title={t(`library.${kind}.title`)}
      actions={
        <ExamSelect
          exams={exams}
          value={filters.exam}
          onChange={exam => setFilters({...filters, exam})}
        />
      }
      body="fixed"
    >
      <QueryView query={catalogue}>
        {() => (
          <CatalogueList
            items={filterItems(items, filters)}
            formatCount={count => t(`library.${kind}.count`, {count})}
            header={header}
            onClearFilters={() => setFilters({})}
            onRefresh={catalogue.refetch}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
