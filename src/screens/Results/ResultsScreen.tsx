import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAttemptItem, useAttemptResult} from '../../api/attempts';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/atoms/Button';
import {Skeleton} from '../../components/atoms/Skeleton';
import {Text} from '../../components/atoms/Text';
import {EmptyState} from '../../components/molecules/EmptyState';
import {SkeletonList} from '../../components/molecules/SkeletonList';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {RefreshHandler} from '../../hooks/useRefreshControl';
import type {RootScreenProps} from '../../navigation/types';
import {selectAttempt} from '../../store/attemptsSlice';
import {useAppSelector} from '../../store/hooks';
import {isMistakeReview} from '../../utils/isMistakeReview';
import {AwaitingPlan} from './components/AwaitingPlan';
import {NextScoreCard} from './components/NextScoreCard';
import {ResultNotice} from './components/ResultNotice';
import {ResultsLayout} from './components/ResultsLayout';
import {ScoreSummary} from './components/ScoreSummary';
import {SectionScores} from './components/SectionScores';
import {TaskList} from './components/TaskList';
import {TaskTypeAccuracy} from './components/TaskTypeAccuracy';
import {UnsentSummary} from './components/UnsentSummary';

const SKELETON = (
  <>
    <Skeleton height={200} radius="hero" />
    <SkeletonList rowCount={4} />
  </>
);

export function ResultsScreen({navigation, route}: RootScreenProps<'Results'>): ReactElement {
  const {attemptId} = route.params;
  const {t} = useTranslation(['tests', 'common']);
  const resultQuery = useAttemptResult(attemptId);
  const itemQuery = useAttemptItem(attemptId);
  const localAttempt = useAppSelector(state => selectAttempt(state, attemptId));
  const item = itemQuery.data;
  // Until the submission arrives, the server still describes the attempt as in progress.
  const result = resultQuery.data?.submittedAt ? resultQuery.data : undefined;

  if (item && result?.isAwaitingPlan) {
    return <AwaitingPlan title={item.title} refetchResult={resultQuery.refetch} />;
  }
  if (item && result) {
    return <ScoredResults item={item} result={result} onRefresh={resultQuery.refetch} />;
  }
  if (item && localAttempt?.submittedAt) {
    const doneButton = (
      <Button variant="secondary" label={t('common:actions.done')} onPress={navigation.goBack} />
    );
    return (
      <ResultsLayout
        title={item.title}
        summary={<UnsentSummary attempt={localAttempt} />}
        footer={doneButton}
        onRefresh={resultQuery.refetch}
      >
        <ResultNotice
          attemptId={attemptId}
          error={resultQuery.error}
          onRetry={resultQuery.refetch}
        />
        <TaskList attemptId={attemptId} item={item} />
      </ResultsLayout>
    );
  }
  // A cached result can predate the submission.
  const isUnfinished = resultQuery.isSuccess && !resultQuery.isFetching;
  return (
    <StackScreen title={item?.title ?? t('results.title')} backIcon="close">
      {item && isUnfinished ? (
        <EmptyState
          illustration="test"
          title={t('results.unfinished.title')}
          message={t('results.unfinished.message')}
          action={{
            label: t('results.unfinished.action'),
            onPress: () => navigation.replace('TestIntro', {itemId: item.id}),
          }}
        />
      ) : (
        <QueryFallback query={item ? resultQuery : itemQuery} skeleton={SKELETON} />
      )}
    </StackScreen>
  );
}

interface ScoredResultsProps {
  item: Schemas['ItemDetail'];
  result: Schemas['AttemptResult'];
  onRefresh: RefreshHandler;
}

function ScoredResults({item, result, onRefresh}: ScoredResultsProps) {
  const {t} = useTranslation('tests');
  const navigation = useAppNavigation();
  const attemptId = result.id;
  const reviewButton = (
    <Button
      label={t('results.review')}
      isDisabled={result.reviews.length === 0}
      onPress={() => navigation.navigate('Review', {attemptId})}
    />
  );
  return (
    <ResultsLayout
      title={item.title}
      summary={<ScoreSummary result={result} />}
      footer={reviewButton}
      onRefresh={onRefresh}
    >
      <ResultNotice attemptId={attemptId} result={result} />
      {!isMistakeReview(result) && (
        <>
          <SectionScores result={result} item={item} />
          <NextScoreCard result={result} />
        </>
      )}
      <TaskList attemptId={attemptId} item={item} result={result} />
      <TaskTypeAccuracy taskTypes={result.taskTypes} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('results.disclaimer')}
      </Text>
    </ResultsLayout>
  );
}
