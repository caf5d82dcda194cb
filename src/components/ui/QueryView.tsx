import type { ReactElement, ReactNode } from 'react';

import { ErrorBanner } from './ErrorBanner';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

interface QueryViewProps<Data> {
  /** The result of TanStack's useQuery or useInfiniteQuery. */
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** If a refresh fails, the earlier data stays visible below the error. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return (
      <>
        <ErrorBanner error={query.error} onRetry={query.refetch} />
        {children(query.data)}
      </>
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
