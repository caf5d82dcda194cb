import { getChargeAmount, sumCharges } from '@domain/charges/chargeAmounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Charge } from '@/api/types';
import type { Bill } from '@/cart/bills';
import { ItemIcon } from '@/components/catalog/ItemIcon';
import {
  Avatar,
  Button,
  Card,
  Divider,
  KeyValueRow,
  ListRow,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord, useTable } from '@/sync/hooks';

interface BillCardProps {
  bill: Bill;
  onAddToCart: () => void;
  onChargePress?: (charge: Charge) => void;
}

export function BillCard({ bill, onAddToCart, onChargePress }: BillCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pets = useTable('pet');
  const customerName = useRecord('customer', bill.customerId)?.name ?? '';

  function describeCharge({ petId, businessDate, qty, price }: Charge): string {
    return joinDetails([
      petId && pets.get(petId)?.name,
      format.date(businessDate, 'dayMonth'),
      qty !== 1 && `${format.quantity(qty)} × ${format.amount(price)}`,
    ]);
  }

  return (
    <Card aria-label={customerName}>
      <Row gap="md">
        <Avatar name={customerName} />
        <Stack flex gap="none">
          <Text variant="card" numberOfLines={2}>
            {customerName}
          </Text>
          <Text variant="caption" tone="muted">
            {t('pos.bills.chargeCount', { count: bill.charges.length })}
          </Text>
        </Stack>
      </Row>
      <Stack gap="none">
        <Divider />
        {bill.charges.map((charge) => (
          <ListRow
            key={charge.id}
            leading={
              <ItemIcon item={{ type: charge.kind, department: charge.department }} size={32} />
            }
            title={charge.name}
            subtitle={describeCharge(charge)}
            value={format.amount(getChargeAmount(charge))}
            onPress={onChargePress && (() => onChargePress(charge))}
          />
        ))}
        <Divider />
      </Stack>
      <KeyValueRow
        emphasis="strong"
        label={t('pos.totals.subtotal')}
        value={format.money(sumCharges(bill.charges))}
      />
      <Button icon="cart-outline" label={t('pos.bills.addToCart')} onPress={onAddToCart} />
    </Card>
  );
}
