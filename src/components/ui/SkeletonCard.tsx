import type { ReactElement } from 'react';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** A label and a figure, above a block of `bodyHeight` for a chart or text. */
export function SkeletonCard({ bodyHeight = 0 }: { bodyHeight?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="35%" height={12} />
        <Skeleton width="65%" height={24} />
        {bodyHeight > 0 && <Skeleton height={bodyHeight} />}
      </Card>
    </SkeletonGroup>
  );
}
