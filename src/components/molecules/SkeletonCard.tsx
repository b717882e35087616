import type {ReactElement} from 'react';

import {Card} from '../atoms/Card';
import {Skeleton} from '../atoms/Skeleton';

/** A placeholder for a card with a heading and a paragraph. */
export function SkeletonCard({lineCount = 3}: {lineCount?: number}): ReactElement {
  return (
    <Card gap="md">
      <Skeleton width="40%" height={16} />
      {Array.from({length: lineCount}, (_, index) => (
        <Skeleton key={index} width={index === lineCount - 1 ? '65%' : '100%'} />
      ))}
    </Card>
  );
}
