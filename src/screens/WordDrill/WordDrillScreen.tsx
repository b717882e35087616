import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEvaluation} from '../../api/evaluations';
import {EmptyState} from '../../components/molecules/EmptyState';
import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {EvaluationStatusView} from '../../components/organisms/feedback/EvaluationStatusView';
import {findWeakestOccurrence} from '../../components/organisms/feedback/spokenWords';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useLocalAttempt} from '../../hooks/useLocalAttempt';
import type {RootScreenProps} from '../../navigation/types';
import {DrillStep} from './components/DrillStep';

export function WordDrillScreen({
  navigation,
  route: {params},
}: RootScreenProps<'WordDrill'>): ReactElement {
  const {t} = useTranslation(['feedback', 'common']);
  const state = useEvaluation(params);
  const {attempt, error, refetch} = useLocalAttempt(params.attemptId);
  const [drillIndex, setDrillIndex] = useState(0);
  const {evaluation} = state;
  const feedback = evaluation?.speaking;
  const drill = feedback?.drills[drillIndex];

  if (attempt && feedback && drill) {
    const isLast = drillIndex === feedback.drills.length - 1;
    return (
      <DrillStep
        key={drillIndex}
        attemptId={attempt.id}
        questionId={evaluation.questionId}
        drill={drill}
        originalWord={findWeakestOccurrence(feedback.words, drill.word)}
        drillIndex={drillIndex}
        drillCount={feedback.drills.length}
        onNext={isLast ? navigation.goBack : () => setDrillIndex(drillIndex + 1)}
      />
    );
  }
  return (
    <StackScreen backIcon="close" title={t('drill.title')}>
      {!feedback && <EvaluationStatusView {...params} state={state} kind="speaking" />}
      {feedback && !drill && (
        <EmptyState
          illustration="success"
          title={t('drill.empty.title')}
          message={t('drill.empty.message')}
          action={{label: t('common:actions.done'), onPress: navigation.goBack}}
        />
      )}
      {drill && <QueryFallback query={{error, refetch}} skeleton={<SkeletonCard />} />}
    </StackScreen>
  );
}
