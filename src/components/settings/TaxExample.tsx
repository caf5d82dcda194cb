import { toMinorUnits } from '@domain/money';
import { calculateSaleTotals } from '@domain/sales/saleTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Business } from '@/api/types';
import { KeyValueRow, ListCard, SectionHeader, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

type TaxSettings = Pick<Business, 'taxRate' | 'pricesIncludeTax' | 'roundingIncrement'>;

/** Shows what `settings` do to one sale, before they are saved. */
export function TaxExample({ settings }: { settings: TaxSettings }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const price =
    format.currencyExponent === 0 ? 47_500 : toMinorUnits('12.99', format.currencyExponent);
  const { tax, rounding, total } = calculateSaleTotals({
    ...settings,
    lines: [{ qty: 1, price, discount: 0 }],
    orderDiscount: 0,
  });
  const taxLabel = t(settings.pricesIncludeTax ? 'settings.tax.included' : 'settings.tax.added', {
    rate: format.quantity(settings.taxRate),
  });

  return (
    <>
      <SectionHeader title={t('settings.tax.example')} />
      <ListCard>
        <KeyValueRow label={t('common.price')} value={format.amount(price)} />
        <KeyValueRow label={taxLabel} value={format.amount(tax)} />
        {rounding !== 0 && (
          <KeyValueRow
            label={t('settings.tax.rounding')}
            value={format.amount(rounding, { signed: true })}
          />
        )}
        <KeyValueRow emphasis="strong" label={t('common.total')} value={format.money(total)} />
      </ListCard>
      <Text variant="caption" tone="muted">
        {t('settings.tax.exampleHint')}
      </Text>
    </>
  );
}
