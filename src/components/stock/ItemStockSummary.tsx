import { sumAmounts, sumQuantities } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useItemText } from '@/components/catalog/useItemText';
import { Banner, Grid, StatTile } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useRecordsBy } from '@/sync/hooks';

import { StockStatusBadge } from './StockBadge';
import { getAverageCost } from './stockLevels';

/** `branch` is an id or `all`. */
export function ItemStockSummary({ item, branch }: { item: Item; branch: string }): ReactElement {
  const { t } = useTranslation();
  const { money, quantity } = useFormat();
  const { formatQty } = useItemText();
  const levels = useRecordsBy('stock', 'itemId', item.id).filter(
    (level) => branch === 'all' || level.branchId === branch,
  );
  const qty = sumQuantities(levels.map((level) => level.qty));
  const minQty = sumQuantities(levels.map((level) => level.minQty));
  const value = sumAmounts(levels.map((level) => level.value ?? 0));
  const averageCost = getAverageCost({ qty, value });

  return (
    <>
      <Grid>
        <StatTile
          label={t('stock.columns.onHand')}
          value={formatQty(qty, item.unit)}
          caption={minQty > 0 ? t('stock.minimum', { qty: quantity(minQty) }) : undefined}
          badge={<StockStatusBadge level={{ qty, minQty }} />}
        />
        <StatTile
          label={t('stock.value')}
          value={money(value)}
          caption={
            averageCost === null ? undefined : t('catalog.each', { amount: money(averageCost) })
          }
        />
      </Grid>
      {qty < 0 && <Banner tone="warning" message={t('stock.negativeHint')} />}
    </>
  );
}
