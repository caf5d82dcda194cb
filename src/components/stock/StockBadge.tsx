import { getStockStatus } from '@domain/stock/stockStatus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

interface StockBadgeProps {
  level: { qty: number; minQty: number };
}

/** The status in a word; nothing while the level is fine. */
export function StockStatusBadge({ level }: StockBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const status = getStockStatus(level);
  if (status === 'ok') return null;

  const tones = { negative: 'error', low: 'warning', out: 'neutral' } as const;
  return <Badge tone={tones[status]} label={t(`stock.statuses.${status}`)} />;
}

/** The quantity left, highlighted when it needs attention. */
export function StockBadge({ level }: StockBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const status = getStockStatus(level);
  const label = t('stock.left', { qty: quantity(level.qty) });

  if (status === 'negative') return <Badge tone="error" icon="alert-circle" label={label} />;
  if (status === 'low') return <Badge tone="warning" icon="trending-down" label={label} />;
  return (
    <Text variant="caption" tone="muted">
      {label}
    </Text>
  );
}
