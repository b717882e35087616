import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlanOffers} from '../../../api/subscription';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {IconTile} from '../../../components/atoms/IconTile';
import {Column} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {QueryFallback} from '../../../components/organisms/QueryView';
import type {Plan} from '../../../services/Billing';
import {findBestValuePlan} from '../planOffers';
import {PlanCard} from './PlanCard';
import {PlanSkeletons} from './PlanSkeletons';

type PlanListProps = {
  activePlan: Plan | null;
  selectedPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
};

export function PlanList({activePlan, selectedPlan, onSelect}: PlanListProps): ReactElement {
  const {t} = useTranslation('account');
  const offersQuery = usePlanOffers();
  const offers = offersQuery.data ?? [];

  function getBadge(plan: Plan) {
    if (plan === activePlan) {
      return t('plans.current');
    }
    return plan === findBestValuePlan(offers) ? t('plans.bestValue') : undefined;
  }

  if (offersQuery.isPending) {
    return <QueryFallback query={offersQuery} skeleton={<PlanSkeletons />} />;
  }
  if (offers.length === 0) {
    return (
      <StoreUnavailableCard isRetrying={offersQuery.isFetching} onRetry={offersQuery.refetch} />
    );
  }
  return (
    <Column role="radiogroup" aria-label={t('plans.label')} gap="md">
      {offers.map(offer => (
        <PlanCard
          key={offer.plan}
          offer={offer}
          badge={getBadge(offer.plan)}
          isSelected={offer.plan === selectedPlan}
          onPress={() => onSelect(offer.plan)}
        />
      ))}
    </Column>
  );
}

function StoreUnavailableCard({isRetrying, onRetry}: {isRetrying: boolean; onRetry: () => void}) {
  const {t} = useTranslation(['account', 'common']);
  return (
    <Card variant="translucent" gap="lg">
      <Column align="center" gap="sm">
        <IconTile icon={Store} tone="accent" />
        <Text role="heading" variant="heading" align="center">
          {t('plans.unavailable.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('plans.unavailable.message')}
        </Text>
      </Column>
      <Button label={t('common:actions.retry')} isLoading={isRetrying} onPress={onRetry} />
    </Card>
  );
}
