import {useQueryClient} from '@tanstack/react-query';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {invalidateAttempts} from '../../api/attempts';
import {useCatalogue} from '../../api/content';
import {useProfile} from '../../api/profile';
import type {Schemas} from '../../api/types';
import {Column} from '../../components/atoms/Layout';
import {Skeleton} from '../../components/atoms/Skeleton';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ItemRow} from '../../components/molecules/ItemRow';
import {ListGroup} from '../../components/molecules/ListGroup';
import {ListRow} from '../../components/molecules/ListRow';
import {SectionHeading} from '../../components/molecules/SectionHeading';
import {SegmentedControl} from '../../components/molecules/SegmentedControl';
import {SkeletonList} from '../../components/molecules/SkeletonList';
import {QueryView} from '../../components/organisms/QueryView';
import {ResumeCard} from '../../components/organisms/ResumeCard';
import {ScreenList} from '../../components/templates/ScreenList';
import {TabScreen} from '../../components/templates/TabScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {RefreshHandler} from '../../hooks/useRefreshControl';
import {useResumableAttemptId} from '../../hooks/useResumableAttemptId';
import {formatRelativeDate, formatTime} from '../../utils/formatDate';
import {formatInterviewLength, type InterviewType, isMockInterview} from '../../utils/interviews';
import {sortItems} from '../../utils/sortItems';
import {joinDetails} from '../../utils/joinDetails';
import {MockSuggestion} from './components/MockSuggestion';
import {type ReportReference, useInterviewReports} from './useInterviewReports';

const INTERVIEW_TYPES: InterviewType[] = ['visa', 'job', 'phd'];
const MAX_REPORT_COUNT = 2;

const SKELETON = (
  <>
    <Skeleton height={200} radius="hero" />
    <Skeleton width="30%" height={24} />
    <SkeletonList rowCount={4} />
  </>
);

export function InterviewsScreen(): ReactElement {
  const {t} = useTranslation(['common', 'interviews']);
  const queryClient = useQueryClient();
  const catalogue = useCatalogue();
  const goal = useProfile().data?.goal;
  const [selectedType, setSelectedType] = useState<InterviewType>();
  const type = selectedType ?? INTERVIEW_TYPES.find(other => other === goal) ?? 'visa';
  return (
    <TabScreen title={t('tabs.Interviews')} body="fixed">
      <SegmentedControl
        label={t('interviews:type')}
        options={INTERVIEW_TYPES.map(value => ({value, label: t(`goal.${value}`)}))}
        value={type}
        onChange={setSelectedType}
      />
      <QueryView query={catalogue} skeleton={SKELETON}>
        {items => (
          <InterviewList
            key={type}
            type={type}
            items={sortItems(items.filter(item => item.interviewType === type))}
            onRefresh={() => Promise.all([catalogue.refetch(), invalidateAttempts(queryClient)])}
          />
        )}
      </QueryView>
    </TabScreen>
  );
}

type InterviewListProps = {
  type: InterviewType;
  items: Schemas['ItemSummary'][];
  onRefresh: RefreshHandler;
};

function InterviewList({type, items, onRefresh}: InterviewListProps) {
  const {t} = useTranslation('interviews', {keyPrefix: 'tab'});
  const reports = useInterviewReports(type);
  const hasOpenAttempt = useResumableAttemptId(undefined, 'tutorial') !== undefined;
  const mocks = items.filter(isMockInterview);
  const tutorials = items.filter(item => !isMockInterview(item) && item.questionCount > 1);
  const singleQuestions = items.filter(item => !isMockInterview(item) && item.questionCount === 1);
  const suggestedMock =
    mocks.find(mock => !reports.some(report => report.itemId === mock.id)) ?? mocks.at(-1);
  return (
    <ScreenList
      data={[...tutorials, ...mocks, ...singleQuestions]}
      keyExtractor={item => item.id}
      onRefresh={onRefresh}
      renderItem={({item}) => (
        <Column gap="md">
          {item === tutorials[0] && <SectionHeading title={t('tutorials')} />}
          {item === mocks[0] && <SectionHeading title={t('mocks')} />}
          {item === singleQuestions[0] && <SectionHeading title={t('singleQuestions')} />}
          <ItemRow item={item} subtitle={formatInterviewLength(item)} />
        </Column>
      )}
      ListHeaderComponent={
        <>
          <ResumeCard kind="tutorial" />
          {!hasOpenAttempt && suggestedMock && <MockSuggestion item={suggestedMock} />}
          {reports.length > 0 && <ReportList reports={reports.slice(0, MAX_REPORT_COUNT)} />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="conversation"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{label: t('empty.action'), onPress: onRefresh}}
        />
      }
    />
  );
}

function ReportList({reports}: {reports: ReportReference[]}) {
  const {t} = useTranslation('interviews');
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeading title={t('tab.reports')} />
      <ListGroup>
        {reports.map(({id, title, submittedAt}) => (
          <ListRow
            key={id}
            icon={ClipboardCheck}
            tone="success"
            title={title}
            subtitle={joinDetails(formatRelativeDate(submittedAt), formatTime(submittedAt))}
            onPress={() => navigation.navigate('InterviewReport', {attemptId: id})}
          />
        ))}
      </ListGroup>
    </>
  );
}
