import { getRefundableQty } from '@domain/sales/reversal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleWithReversals } from '@/api/sales';
import { Button, Row, Text } from '@/components/ui';
import { useIsOnline, useIsPending } from '@/sync/hooks';

import { RefundSheet } from './RefundSheet';
import { VoidSheet } from './VoidSheet';

export function isReversible(sale: SaleWithReversals): boolean {
  return (
    sale.kind === 'sale' &&
    sale.status === 'completed' &&
    sale.lines.some((line) => getRefundableQty(sale, line) > 0)
  );
}

export function ReversalActions({ sale }: { sale: SaleWithReversals }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isPending = useIsPending(sale.id);
  const [openSheet, setOpenSheet] = useState<'void' | 'refund' | null>(null);
  const isDisabled = !isOnline || isPending;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {!isOnline && (
        <Text variant="caption" tone="muted" align="center">
          {t('transactions.reversal.needsConnection')}
        </Text>
      )}
      <Row gap="md">
        {sale.reversals.length === 0 && (
          <Button
            flex
            variant="dangerGhost"
            icon="close-circle-outline"
            label={t('transactions.void.action')}
            disabled={isDisabled}
            onPress={() => setOpenSheet('void')}
          />
        )}
        <Button
          flex
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('transactions.refund.action')}
          disabled={isDisabled}
          onPress={() => setOpenSheet('refund')}
        />
      </Row>
      {openSheet === 'void' && <VoidSheet sale={sale} onClose={closeSheet} />}
      {openSheet === 'refund' && <RefundSheet sale={sale} onClose={closeSheet} />}
    </>
  );
}
