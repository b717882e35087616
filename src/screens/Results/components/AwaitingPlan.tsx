import type {RefetchOptions} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getActivePlan, useSubscription} from '../../../api/subscription';
import {useEvaluationUpdates} from '../../../api/useEvaluationUpdates';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

interface AwaitingPlanProps {
  title: string;
  refetchResult: (options?: RefetchOptions) => Promise<unknown>;
}

/** Replaces the results of an attempt that arrived too long after its plan ended. */
export function AwaitingPlan({title, refetchResult}: AwaitingPlanProps): ReactElement {
  const {t} = useTranslation(['tests', 'common']);
  const navigation = useAppNavigation();
  const subscription = useSubscription().data;
  const hasPlan = subscription !== undefined && getActivePlan(subscription) !== null;
  // After a purchase, the server scores the attempt in a background job.
  useEvaluationUpdates(hasPlan, refetchResult);

  return (
    <StackScreen title={title} backIcon="close" onRefresh={refetchResult}>
      <EmptyState
        illustration="locked"
        title={t('results.awaitingPlan.title')}
        message={t('results.awaitingPlan.message')}
        action={{
          label: t('common:actions.seePlans'),
          onPress: () => navigation.navigate('Plans', {}),
        }}
      />
    </StackScreen>
  );
}
