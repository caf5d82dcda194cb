import { sumByMethod } from '@domain/sales/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Sale } from '@/api/types';
import { PAYMENT_METHOD_ICONS } from '@/components/pos/PaymentMethodPicker';
import { useBranchFormat } from '@/components/receipt/useBranchFormat';
import { IconTile, Row, Stack, Text, Touchable, type IconName } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord } from '@/sync/hooks';
import { colors, spacing } from '@/theme';

import { SaleBadge } from './SaleBadge';

interface SaleRowProps {
  sale: Sale;
  selected?: boolean;
  onPress: () => void;
}

function getSaleIcon({ kind, payments }: Sale): IconName {
  if (kind !== 'sale') return 'arrow-undo-outline';
  const [payment, secondPayment] = payments;
  return payment && !secondPayment ? PAYMENT_METHOD_ICONS[payment.method] : 'receipt-outline';
}

export function SaleRow({ sale, selected, onPress }: SaleRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useBranchFormat(sale.branchId);
  const isToday = sale.businessDate === useToday();
  const customer = useRecord('customer', sale.customerId);
  const time = isToday ? format.time(sale.createdAt) : format.dateTime(sale.createdAt);
  const methods = [...sumByMethod(sale.payments).keys()].map((method) =>
    t(`common.paymentMethods.${method}`),
  );

  return (
    <Touchable
      current={selected}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selected]}
    >
      <IconTile round icon={getSaleIcon(sale)} tone={sale.kind === 'sale' ? 'brand' : 'error'} />
      <Stack flex gap="none">
        <Row wrap gap="none" justify="space-between">
          <Text weight="medium" numberOfLines={1} style={styles.title}>
            {customer?.name ?? t('pos.walkIn')}
          </Text>
          <Text weight="medium" tone={sale.status === 'voided' ? 'muted' : 'default'}>
            {format.amount(sale.total)}
          </Text>
        </Row>
        <Text variant="caption" tone="muted">
          {joinDetails([time, methods.join(' + ')])}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption" tone="muted">
            {sale.number}
          </Text>
          <SaleBadge sale={sale} />
        </Row>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.tintLight },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 96, paddingRight: spacing.sm },
});
