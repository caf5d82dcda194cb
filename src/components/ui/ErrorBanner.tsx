import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n';

import { Banner } from './Banner';

interface ErrorBannerProps {
  /** Nothing is rendered while it is null or undefined. */
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
