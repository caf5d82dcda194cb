import { isAwaitingReview } from '@domain/sales/saleReview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sale } from '@/api/types';
import { getSaleState } from '@/components/receipt/buildReceipt';
import { Badge } from '@/components/ui';
import { useIsPending } from '@/sync/hooks';

/** Renders nothing for a sale that is completed, synced and needs no review. */
export function SaleBadge({ sale }: { sale: Sale }): ReactElement | null {
  const { t } = useTranslation();
  const isPending = useIsPending(sale.id);
  const state = getSaleState(sale);

  if (isPending)
    return <Badge tone="warning" icon="cloud-offline-outline" label={t('common.savedHere')} />;
  if (state !== 'completed')
    return <Badge tone="error" label={t(`transactions.states.${state}`)} />;
  if (!isAwaitingReview(sale)) return null;
  return (
    <Badge tone="warning" icon="flag-outline" label={t('transactions.filters.statuses.flagged')} />
  );
}
