import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/atoms/Card';
import {Row} from '../../../components/atoms/Layout';
import {Skeleton} from '../../../components/atoms/Skeleton';
import {SkeletonCard} from '../../../components/molecules/SkeletonCard';
import {sizes} from '../../../theme/metrics';

export function ReportSkeleton(): ReactElement {
  const chip = <Skeleton width={84} height={sizes.chip} radius="capsule" />;
  return (
    <>
      <Row gap="sm" style={styles.chips}>
        {chip}
        {chip}
        {chip}
      </Row>
      <Card gap="md">
        <Skeleton width="35%" />
        <Skeleton width="20%" height={28} />
        <Skeleton height={168} />
      </Card>
      <SkeletonCard />
    </>
  );
}

const styles = StyleSheet.create({chips: {minHeight: sizes.touchTarget}});
