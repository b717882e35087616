import type {ReactElement} from 'react';

import {Row} from '../../../components/atoms/Layout';
import {Skeleton} from '../../../components/atoms/Skeleton';
import {SkeletonList} from '../../../components/molecules/SkeletonList';
import {sizes} from '../../../theme/metrics';

const CHIP_WIDTHS = ['14%', '28%', '24%', '26%'] as const;
const LIBRARY_LINK_HEIGHT = 64;

/** Placeholders for the section filter, the library links and the list. */
export function PracticeSkeleton(): ReactElement {
  return (
    <>
      <Row justify="space-between">
        {CHIP_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={sizes.chip} radius="capsule" />
        ))}
      </Row>
      <Row justify="space-between">
        <Skeleton width="49%" height={LIBRARY_LINK_HEIGHT} radius="card" />
        <Skeleton width="49%" height={LIBRARY_LINK_HEIGHT} radius="card" />
      </Row>
      <Skeleton width="30%" height={24} />
      <SkeletonList />
    </>
  );
}
