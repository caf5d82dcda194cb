import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
