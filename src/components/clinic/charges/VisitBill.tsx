import { isAwaitingPayment, sumCharges } from '@domain/charges/chargeAmounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Charge } from '@/api/types';
import { KeyValueRow, ListCard, SectionHeader, Stack } from '@/components/ui';
import { useFormat } from '@/i18n';

import { ChargeRow } from './ChargeRow';
import { useTaxCaption } from './useTaxCaption';

export function VisitBill({ charges }: { charges: readonly Charge[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const taxCaption = useTaxCaption();
  if (charges.length === 0) return null;

  const unpaidCharges = charges.filter(isAwaitingPayment);
  const isOwed = unpaidCharges.length > 0;

  return (
    <Stack>
      <SectionHeader title={t('clinic.charges.section')} caption={taxCaption} />
      <ListCard>
        {charges.map((charge) => (
          <ChargeRow key={charge.id} charge={charge} />
        ))}
        <KeyValueRow
          emphasis="strong"
          label={isOwed ? t('clinic.charges.toPay') : t('common.total')}
          value={format.money(sumCharges(isOwed ? unpaidCharges : charges))}
        />
      </ListCard>
    </Stack>
  );
}
