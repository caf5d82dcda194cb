import type { ReactElement, ReactNode } from 'react';

import {
  EmptyState,
  NoMatchState,
  SearchField,
  Sheet,
  VirtualList,
  type IconName,
} from '@/components/ui';

interface SearchSheetProps<Row> {
  title: string;
  placeholder: string;
  query: string;
  rows: readonly Row[];
  empty: { icon: IconName; title: string };
  footer: ReactNode;
  renderRow: (row: Row) => ReactElement;
  onQueryChange: (query: string) => void;
  onClose: () => void;
}

export function SearchSheet<Row extends { id: string }>({
  title,
  placeholder,
  query,
  rows,
  empty,
  footer,
  renderRow,
  onQueryChange,
  onClose,
}: SearchSheetProps<Row>): ReactElement {
  return (
    <Sheet visible title={title} scroll={false} footer={footer} onClose={onClose}>
      <SearchField placeholder={placeholder} value={query} onChange={onQueryChange} />
      <VirtualList
        variant="plain"
        items={rows}
        getKey={(row) => row.id}
        renderItem={renderRow}
        empty={
          query ? (
            <NoMatchState query={query} onClear={() => onQueryChange('')} />
          ) : (
            <EmptyState {...empty} />
          )
        }
      />
    </Sheet>
  );
}
