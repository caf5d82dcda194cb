import type { ReactElement } from 'react';

import { isConnectionError } from '@/api/client';
import { ErrorBanner } from '@/components/ui';

interface RequestErrorBannerProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Offers Retry only where the same input could succeed. */
export function RequestErrorBanner({ error, onRetry }: RequestErrorBannerProps): ReactElement {
  return <ErrorBanner error={error} onRetry={isConnectionError(error) ? onRetry : undefined} />;
}
