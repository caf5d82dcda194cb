import type { ReactElement } from 'react';

import { Grid, SkeletonCard, SkeletonList } from '@/components/ui';

export function ReportSkeleton({ hasRows = true }: { hasRows?: boolean }): ReactElement {
  return (
    <>
      <SkeletonCard bodyHeight={170} />
      <Grid>
        <SkeletonCard />
        <SkeletonCard />
      </Grid>
      {hasRows && <SkeletonList rowCount={4} />}
    </>
  );
}
