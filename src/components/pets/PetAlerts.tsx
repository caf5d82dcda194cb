import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet } from '@/api/types';
import { Banner } from '@/components/ui';

export function PetAlerts({ pet }: { pet: Pet | undefined }): ReactElement | null {
  const { t } = useTranslation();

  if (!pet?.alerts) return null;
  return (
    <Banner
      tone="error"
      icon="warning-outline"
      title={t('customers.pet.alerts')}
      message={pet.alerts}
    />
  );
}
