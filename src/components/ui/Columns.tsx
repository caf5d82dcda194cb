import type { ReactElement, ReactNode } from 'react';

import { useIsWideLayout } from '@/theme';

import { Row } from './Row';
import { Stack } from './Stack';

/** Side by side in the wide layout; on phones `side` follows `main`. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }): ReactElement {
  if (!useIsWideLayout()) {
    return (
      <>
        {main}
        {side}
      </>
    );
  }
  return (
    <Row gap="xl" align="flex-start">
      <Stack style={{ flex: 3 }}>{main}</Stack>
      <Stack style={{ flex: 2 }}>{side}</Stack>
    </Row>
  );
}
