import {useQueryClient} from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {invalidateAttempts} from '../../api/attempts';
import {useCatalogue} from '../../api/content';
import {IconButton} from '../../components/atoms/IconButton';
import {SearchField} from '../../components/molecules/SearchField';
import {CatalogueList} from '../../components/organisms/CatalogueList';
import {ExamSelect} from '../../components/organisms/ExamSelect';
import {QueryView} from '../../components/organisms/QueryView';
import {ResumeCard} from '../../components/organisms/ResumeCard';
import {TabScreen} from '../../components/templates/TabScreen';
import type {TabScreenProps} from '../../navigation/types';
import {EXAMS} from '../../utils/exams';
import {filterItems} from '../../utils/itemFilters';
import {sortItems} from '../../utils/sortItems';
import {LibraryLinks} from './components/LibraryLinks';
import {PracticeSkeleton} from './components/PracticeSkeleton';
import {SectionFilter} from './components/SectionFilter';
import {TaskTypeFilter} from './components/TaskTypeFilter';
import {usePracticeFilters} from './usePracticeFilters';

export function PracticeScreen(props: TabScreenProps<'Practice'>): ReactElement {
  const {t} = useTranslation(['tests', 'common']);
  const queryClient = useQueryClient();
  const catalogue = useCatalogue();
  const {exam, section, taskType, query, ...filters} = usePracticeFilters(props);
  const isSearching = query !== undefined;

  const examItems = useMemo(
    () => sortItems(filterItems(catalogue.data ?? [], {exam, kinds: ['test', 'audio', 'passage']})),
    [catalogue.data, exam],
  );
  const matchingItems = filterItems(examItems, {section, taskType, query});

  const actions = (
    <>
      <ExamSelect exams={EXAMS} value={exam} onChange={filters.setExam} />
      <IconButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'practice.closeSearch' : 'common:actions.search')}
        onPress={() => filters.setQuery(isSearching ? undefined : '')}
      />
    </>
  );
  const header = !isSearching && (
    <>
      <ResumeCard kind="test" />
      <LibraryLinks items={matchingItems} exam={exam} />
    </>
  );
  return (
    <TabScreen title={t('common:tabs.Practice')} actions={actions} body="fixed">
      {isSearching && (
        <SearchField
          autoFocus
          label={t('practice.search')}
          value={query}
          onChangeText={filters.setQuery}
        />
      )}
      <QueryView query={catalogue} skeleton={<PracticeSkeleton />}>
        {() => (
          <>
            <SectionFilter items={examItems} value={section} onChange={filters.setSection} />
            <TaskTypeFilter taskType={taskType} onRemove={filters.clearTaskType} />
            <CatalogueList
              items={isSearching ? matchingItems : filterItems(matchingItems, {kinds: ['test']})}
              formatCount={count =>
                t(isSearching ? 'practice.resultCount' : 'practice.testCount', {count})
              }
              header={header}
              onClearFilters={filters.clearFilters}
              onRefresh={() => Promise.all([catalogue.refetch(), invalidateAttempts(queryClient)])}
            />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
