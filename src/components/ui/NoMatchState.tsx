import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface NoMatchStateProps {
  /** The search text. Without it the wording refers to filters. */
  query?: string;
  onClear: () => void;
}

export function NoMatchState({ query, onClear }: NoMatchStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search-outline"
      title={query ? t('common.noMatch.query', { query }) : t('common.noMatch.filters')}
      message={query ? t('common.noMatch.hint') : t('common.noMatch.filterHint')}
      action={{
        label: query ? t('common.noMatch.showAll') : t('common.clearFilters'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
}
