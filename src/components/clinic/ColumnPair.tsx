import type { ReactElement, ReactNode } from 'react';

import { Row, Stack } from '@/components/ui';
import { useIsWideLayout } from '@/theme';

/** Side by side in the wide layout, and one below the other on phones. */
export function ColumnPair({ main, side }: { main?: ReactNode; side: ReactNode }): ReactElement {
  if (!useIsWideLayout()) {
    return (
      <Stack gap="xl">
        {main}
        {side}
      </Stack>
    );
  }
  return (
    <Row gap="xxl" align="flex-start">
      <Stack flex={4} gap="xl">
        {main}
      </Stack>
      <Stack flex={3} gap="xl">
        {side}
      </Stack>
    </Row>
  );
}
