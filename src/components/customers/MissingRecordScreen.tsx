import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

export function MissingRecordScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon="help-circle-outline" title={t('errors.not_found')} />
    </Screen>
  );
}
