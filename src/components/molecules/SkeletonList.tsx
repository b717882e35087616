import type {ReactElement} from 'react';

import {sizes} from '../../theme/metrics';
import {Card} from '../atoms/Card';
import {Column, Row} from '../atoms/Layout';
import {Skeleton} from '../atoms/Skeleton';

/** Placeholders in the shape of `ItemRow`. */
export function SkeletonList({rowCount = 5}: {rowCount?: number}): ReactElement {
  return (
    <Column gap="md">
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} padding="md">
          <Row gap="md">
            <Skeleton width={sizes.tile} height={sizes.tile} />
            <Column flex={1} gap="sm">
              <Skeleton width={index % 2 === 0 ? '72%' : '58%'} />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
