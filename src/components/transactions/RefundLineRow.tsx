import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@/api/types';
import { DecimalField, ListRow, Stepper } from '@/components/ui';
import { useFormat } from '@/i18n';

interface RefundLineRowProps {
  line: SaleLine;
  refundableQty: number;
  qty: number;
  onChange: (qty: number) => void;
}

/** Whole quantities get a stepper, and weighed or measured ones a field. */
export function RefundLineRow({
  line,
  refundableQty,
  qty,
  onChange,
}: RefundLineRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const limitText = t('transactions.refund.upTo', { qty: format.quantity(refundableQty) });

  if (!Number.isInteger(refundableQty)) {
    return (
      <DecimalField
        label={line.name}
        hint={limitText}
        error={qty > refundableQty ? limitText : undefined}
        value={qty}
        onChange={(value) => onChange(value ?? 0)}
      />
    );
  }
  return (
    <ListRow
      title={line.name}
      subtitle={limitText}
      action={<Stepper label={line.name} value={qty} max={refundableQty} onChange={onChange} />}
    />
  );
}
