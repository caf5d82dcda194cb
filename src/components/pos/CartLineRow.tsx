import { LIMITS } from '@domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { updateLine, type CartLine } from '@/cart/cart';
import { findUsableCredit, type PricedCartLine } from '@/cart/priceCart';
import {
  Banner,
  Chip,
  Icon,
  IconButton,
  Row,
  Stack,
  Stepper,
  Text,
  Touchable,
} from '@/components/ui';
import { useCart } from '@/contexts/useCart';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord, useRecordsBy } from '@/sync/hooks';
import { sizes, spacing } from '@/theme';

interface CartLineRowProps {
  pricedLine: PricedCartLine;
  onEdit: () => void;
}

function useLineCaption({ line, charge, price, discount }: PricedCartLine): string {
  const { t } = useTranslation();
  const format = useFormat();
  const pet = useRecord('pet', charge?.petId);
  const doctor = useRecord('staff', charge?.doctorId ?? line.doctorId);

  const priceText = charge
    ? `${format.quantity(line.qty)} × ${format.amount(price)}`
    : t('pos.line.each', { price: format.amount(price) });
  return joinDetails([
    pet?.name,
    charge?.kind === 'room' && format.date(charge.businessDate, 'dayMonth'),
    line.packageCreditId ? t('pos.receipt.packageCredit') : priceText,
    discount > 0 && format.amount(-discount),
    doctor && t('pos.line.byDoctor', { name: doctor.name }),
  ]);
}

export function CartLineRow({ pricedLine, onEdit }: CartLineRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, updateCart } = useCart();
  const { line, name, amount, problem } = pricedLine;
  const caption = useLineCaption(pricedLine);
  const credits = useRecordsBy('packageCredit', 'customerId', cart.customerId);
  const usableCredit = findUsableCredit(cart, line, credits);

  function changeLine(fields: Partial<CartLine>): void {
    updateCart((current) => updateLine(current, line.id, fields));
  }

  return (
    <Stack gap="xs" style={styles.container}>
      <Row wrap justify="flex-end" style={styles.row}>
        <Touchable
          aria-label={`${t('pos.line.edit', { name })}, ${caption}`}
          onPress={onEdit}
          style={styles.titles}
        >
          <Text weight="medium" numberOfLines={2}>
            {name}
          </Text>
          <Row gap="xs">
            <Icon name="create-outline" size={13} tone="brand" />
            <Text flex variant="caption" tone="muted">
              {caption}
            </Text>
          </Row>
        </Touchable>
        <Row wrap justify="flex-end" style={styles.controls}>
          {line.chargeId ? (
            <IconButton
              variant="plain"
              tone="muted"
              icon="trash-outline"
              label={t('pos.line.remove', { name })}
              onPress={() => changeLine({ qty: 0 })}
            />
          ) : (
            <Stepper
              label={name}
              value={line.qty}
              max={LIMITS.qty}
              onChange={(qty) => changeLine({ qty })}
            />
          )}
          <Text weight="medium" align="right" style={styles.amount}>
            {format.amount(amount)}
          </Text>
        </Row>
      </Row>
      {(line.packageCreditId || usableCredit) && (
        <Row>
          <Chip
            icon="gift-outline"
            label={t('pos.line.useCredit')}
            selected={Boolean(line.packageCreditId)}
            onPress={() =>
              changeLine({ packageCreditId: line.packageCreditId ? undefined : usableCredit?.id })
            }
          />
        </Row>
      )}
      {problem && <Banner tone="error" message={t(`pos.line.problems.${problem}`)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
  row: { rowGap: spacing.xs },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 132,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  controls: { maxWidth: '100%' },
  amount: { minWidth: 68 },
});
