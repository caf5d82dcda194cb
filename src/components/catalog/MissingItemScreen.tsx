import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

export function MissingItemScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.destinations.Catalog')}>
      <EmptyState icon="help-circle-outline" title={t('errors.not_found')} />
    </Screen>
  );
}
