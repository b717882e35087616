import type {ReactElement} from 'react';

import {Card} from '../../../components/atoms/Card';
import {Skeleton} from '../../../components/atoms/Skeleton';
import {MONTH_COUNTS_BY_PLAN} from '../planOffers';

export function PlanSkeletons(): ReactElement[] {
  return Object.keys(MONTH_COUNTS_BY_PLAN).map(plan => (
    <Card key={plan} variant="translucent" gap="md">
      <Skeleton width="60%" height={18} />
      <Skeleton width="40%" height={14} />
    </Card>
  ));
}
