import { calculateMargin, sumComponentAmounts } from '@domain/catalog/itemPricing';
import { isStockedType } from '@domain/catalog/itemRules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormAmountField, Grid, toFiniteNumber } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useTable } from '@/sync/hooks';

import type { ItemForm } from './itemFormModel';

function MarginBanner({ price, cost }: { price: number; cost: number }): ReactElement {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const margin = calculateMargin({ price, cost }, useSession().business);

  if (margin.profit < 0) {
    const message = t('catalog.form.loss', { amount: money(-margin.profit) });
    return <Banner tone="warning" icon="trending-down-outline" message={message} />;
  }
  const values = { amount: money(margin.profit), percent: percent(margin.percent ?? 0) };
  return (
    <Banner tone="success" icon="trending-up-outline" message={t('catalog.form.margin', values)} />
  );
}

function SavingBanner({ saving }: { saving: number }): ReactElement {
  const { t } = useTranslation();
  const amount = useFormat().money(Math.abs(saving));

  if (saving < 0)
    return <Banner tone="warning" message={t('catalog.form.surcharge', { amount })} />;
  return <Banner tone="success" message={t('catalog.form.saving', { amount })} />;
}

export function PricingSection({ form }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const { business } = useSession();
  const itemTable = useTable('item');
  const { control } = form;
  const [type, priceDraft, costDraft, components] = useWatch({
    control,
    name: ['type', 'price', 'cost', 'components'],
  });

  const price = toFiniteNumber(priceDraft);
  const componentTotal = sumComponentAmounts(
    components.map(({ itemId, qty }) => ({ itemId, qty: toFiniteNumber(qty) })),
    (id) => itemTable.get(id),
  );
  const cost = isStockedType(type) ? toFiniteNumber(costDraft) : componentTotal;
  const taxHint = business.pricesIncludeTax ? 'catalog.taxIncluded' : 'catalog.taxExcluded';

  return (
    <>
      <Grid columns={isStockedType(type) ? 2 : 1}>
        <FormAmountField
          control={control}
          name="price"
          label={t('common.price')}
          hint={business.taxRate > 0 ? t(taxHint) : undefined}
        />
        {isStockedType(type) && (
          <FormAmountField
            control={control}
            name="cost"
            label={t('catalog.fields.cost')}
            hint={t('catalog.form.costHint')}
          />
        )}
      </Grid>
      {price > 0 && cost > 0 && type === 'package' && <SavingBanner saving={cost - price} />}
      {price > 0 && cost > 0 && type !== 'package' && <MarginBanner price={price} cost={cost} />}
    </>
  );
}
