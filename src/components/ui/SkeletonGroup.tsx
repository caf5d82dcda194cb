import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from './Stack';

/** Announces the Skeleton shapes inside it as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack accessible aria-busy role="progressbar" aria-label={t('common.loading')}>
      {children}
    </Stack>
  );
}
