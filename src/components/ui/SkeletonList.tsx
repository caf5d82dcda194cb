import type { ReactElement } from 'react';

import { ListCard } from './ListCard';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" padding="md">
            <Skeleton width={40} height={40} radius="pill" />
            <Stack flex gap="sm">
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
              <Skeleton width="40%" height={10} />
            </Stack>
            <Skeleton width={56} />
          </Row>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
