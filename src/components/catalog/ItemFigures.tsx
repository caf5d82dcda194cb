import { calculateMargin, sumComponentAmounts } from '@domain/catalog/itemPricing';
import { isStockedType } from '@domain/catalog/itemRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { Grid, StatTile } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useTable } from '@/sync/hooks';

/** The two figures that explain an item's price. */
export function ItemFigures({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const { business } = useSession();
  const itemTable = useTable('item');
  const componentTotal = sumComponentAmounts(item.components, (id) => itemTable.get(id));

  if (item.type === 'service') {
    const kind = t(`common.serviceCategories.${item.serviceCategory ?? 'other'}`);
    const duration = t('catalog.minutes', { count: item.durationMin ?? 0 });
    return (
      <Grid>
        <StatTile label={t('catalog.fields.kind')} value={kind} />
        <StatTile label={t('catalog.fields.duration')} value={duration} />
      </Grid>
    );
  }

  if (item.type === 'package') {
    return (
      <Grid>
        <StatTile label={t('catalog.components.package.total')} value={money(componentTotal)} />
        <StatTile label={t('catalog.fields.saving')} value={money(componentTotal - item.price)} />
      </Grid>
    );
  }

  const cost = isStockedType(item.type) ? (item.cost ?? 0) : componentTotal;
  const margin = calculateMargin({ price: item.price, cost }, business);
  return (
    <Grid>
      <StatTile
        label={t('catalog.fields.cost')}
        value={money(cost)}
        caption={t(
          item.type === 'compound' ? 'catalog.detail.recipeCost' : 'catalog.detail.defaultCost',
        )}
      />
      <StatTile
        label={t('catalog.fields.margin')}
        value={margin.percent === null ? t('common.none') : percent(margin.percent)}
        valueTone={margin.profit < 0 ? 'error' : 'default'}
        caption={t('catalog.each', { amount: money(margin.profit) })}
      />
    </Grid>
  );
}
