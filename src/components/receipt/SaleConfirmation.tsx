import { sumChange } from '@domain/sales/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sale } from '@/api/types';
import { Banner, FittedText, IconTile, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useIsOnline, useIsPending } from '@/sync/hooks';

import { ReceiptActions } from './ReceiptActions';
import { ReceiptCard } from './ReceiptCard';
import { useReceipt } from './useReceipt';

/** Leads with the change, which is what the cashier needs next. */
export function SaleConfirmation({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const receipt = useReceipt(sale);
  const isOnline = useIsOnline();
  const isPending = useIsPending(sale.id);
  const change = sumChange(sale.payments);

  return (
    <>
      <Stack gap="xs" align="center" role="status">
        <IconTile round icon="checkmark" tone="success" size={56} />
        <Text variant="card" align="center">
          {t('pos.receipt.complete')}
        </Text>
        <FittedText align="center" tone={change > 0 ? 'success' : 'default'}>
          {change > 0
            ? t('pos.receipt.changeDue', { amount: format.money(change) })
            : format.money(sale.total)}
        </FittedText>
      </Stack>
      {isPending && !isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('pos.receipt.savedHere')} />
      )}
      <ReceiptActions receipt={receipt} />
      <ReceiptCard receipt={receipt} />
    </>
  );
}
