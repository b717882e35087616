import type {ReactElement} from 'react';

import {HeroCard} from '../../../components/atoms/HeroCard';
import {Column, Row} from '../../../components/atoms/Layout';
import {Skeleton} from '../../../components/atoms/Skeleton';
import {SkeletonCard} from '../../../components/molecules/SkeletonCard';
import {sizes} from '../../../theme/metrics';

export function DashboardSkeleton(): ReactElement {
  const skillCard = (
    <Column flex={1}>
      <SkeletonCard lineCount={2} />
    </Column>
  );
  return (
    <>
      <HeroCard gap="lg">
        <Row gap="md">
          <Column flex={1} gap="sm">
            <Skeleton width="45%" height={24} />
            <Skeleton width="80%" height={30} />
            <Skeleton width="60%" />
          </Column>
          <Skeleton width={80} height={80} radius="capsule" />
        </Row>
        <Skeleton height={sizes.button} radius="capsule" />
      </HeroCard>
      <Row gap="sm">
        {skillCard}
        {skillCard}
      </Row>
    </>
  );
}
