import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubscriptionPanel } from '@/components/settings/SubscriptionPanel';
import { EmptyState, Screen } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();

  return (
    <Screen title={t('settings.subscription.title')} width="form">
      {billing ? (
        <SubscriptionPanel billing={billing} />
      ) : (
        <EmptyState icon="ribbon-outline" title={t('settings.subscription.notNeeded')} />
      )}
    </Screen>
  );
}
