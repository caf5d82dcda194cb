import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { RowInsetContext } from './RowInsetContext';

/** A short group of rows with dividers. Use VirtualList where the row count is unbounded. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card padding="none" gap="none" style={{ overflow: 'hidden' }}>
      <RowInsetContext value={spacing.lg}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </RowInsetContext>
    </Card>
  );
}
