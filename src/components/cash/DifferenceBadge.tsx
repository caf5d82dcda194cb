import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useFormat } from '@/i18n';

/** `difference` is counted − expected cash, or null while the shift is open. */
export function DifferenceBadge({ difference }: { difference: number | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (difference === null) return <Badge tone="info" label={t('cash.shift.open')} />;
  if (difference === 0)
    return <Badge tone="success" icon="checkmark" label={t('cash.shift.balanced')} />;

  const amount = format.amount(Math.abs(difference));
  if (difference < 0) return <Badge tone="error" label={t('cash.shift.short', { amount })} />;
  return <Badge tone="warning" label={t('cash.shift.over', { amount })} />;
}
