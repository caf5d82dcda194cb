import { LIMITS } from '@domain/limits';
import { MAX_PAYMENT_COUNT, type PaymentInput } from '@domain/mutations/saleMutations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestCashAmounts } from '@/cart/checkout';
import { evaluateTender, getDueAmount } from '@/cart/tender';
import {
  AmountField,
  Button,
  ChipRow,
  FittedText,
  IconButton,
  KeyValueRow,
  ListCard,
  ListRow,
  Sheet,
  Stack,
  Text,
  TextField,
} from '@/components/ui';
import { useFormat } from '@/i18n';

import { PAYMENT_METHOD_ICONS, PaymentMethodPicker } from './PaymentMethodPicker';

interface PaymentSheetProps {
  total: number;
  onComplete: (payments: PaymentInput[]) => Promise<void>;
  onClose: () => void;
}

/** Starts on exact cash. An amount below what is due splits the payment. */
export function PaymentSheet({ total, onComplete, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [earlierPayments, setEarlierPayments] = useState<PaymentInput[]>([]);
  const [payment, setPayment] = useState<PaymentInput>({ method: 'cash', amount: total });
  const dueAmount = getDueAmount(total, earlierPayments);
  const outcome = evaluateTender(dueAmount, payment);
  const isCash = payment.method === 'cash';

  function replaceEarlierPayments(payments: PaymentInput[]): void {
    setEarlierPayments(payments);
    setPayment({ method: 'cash', amount: getDueAmount(total, payments) });
  }

  function findAmountError(): string | undefined {
    if (outcome.status === 'exceedsDue') {
      return t('pos.payment.exceedsDue', { amount: format.money(dueAmount) });
    }
    if (outcome.status === 'partial' && earlierPayments.length + 1 >= MAX_PAYMENT_COUNT) {
      return t('pos.payment.tooManyPayments', { amount: format.money(dueAmount) });
    }
    return payment.amount > LIMITS.amount
      ? t('errors.amount_too_large', { limit: LIMITS.amount })
      : undefined;
  }
  const amountError = findAmountError();

  const footer =
    outcome.status === 'partial' ? (
      <>
        <KeyValueRow
          emphasis="strong"
          label={t('pos.payment.remaining')}
          value={format.money(outcome.remainingAmount)}
        />
        <Button
          icon="add"
          label={t('pos.payment.addPayment')}
          disabled={Boolean(amountError)}
          onPress={() => replaceEarlierPayments([...earlierPayments, payment])}
        />
      </>
    ) : (
      <>
        {outcome.status === 'complete' && outcome.change > 0 && (
          <KeyValueRow
            emphasis="total"
            valueTone="success"
            label={t('pos.payment.change')}
            value={format.money(outcome.change)}
          />
        )}
        <Button
          label={t('pos.payment.complete')}
          disabled={outcome.status !== 'complete' || Boolean(amountError)}
          onPress={() => onComplete([...earlierPayments, payment])}
        />
      </>
    );

  return (
    <Sheet
      visible
      title={t('pos.payment.title')}
      hasUnsavedChanges={earlierPayments.length > 0}
      footer={footer}
      onClose={onClose}
    >
      <Stack gap="none">
        <Text tone="muted" align="center">
          {earlierPayments.length > 0
            ? t('pos.payment.dueOfTotal', { total: format.money(total) })
            : t('pos.payment.due')}
        </Text>
        <FittedText align="center">{format.money(dueAmount)}</FittedText>
      </Stack>
      {earlierPayments.length > 0 && (
        <ListCard>
          {earlierPayments.map((earlierPayment, index) => {
            const methodName = t(`common.paymentMethods.${earlierPayment.method}`);
            const otherPayments = earlierPayments.filter((other) => other !== earlierPayment);
            return (
              <ListRow
                key={index}
                icon={PAYMENT_METHOD_ICONS[earlierPayment.method]}
                title={methodName}
                subtitle={earlierPayment.reference}
                value={format.amount(earlierPayment.amount)}
                action={
                  <IconButton
                    variant="plain"
                    tone="muted"
                    icon="close"
                    label={t('pos.payment.removePayment', { method: methodName })}
                    onPress={() => replaceEarlierPayments(otherPayments)}
                  />
                }
              />
            );
          })}
        </ListCard>
      )}
      {total > 0 && (
        <>
          <PaymentMethodPicker
            value={payment.method}
            onChange={(method) =>
              setPayment({ method, amount: Math.min(payment.amount, dueAmount) })
            }
          />
          <AmountField
            label={isCash ? t('pos.payment.cashReceived') : t('common.amount')}
            hint={t('pos.payment.splitHint')}
            error={amountError}
            value={payment.amount}
            onChange={(amount) => setPayment({ ...payment, amount: amount ?? 0 })}
          />
          {isCash ? (
            <ChipRow
              wrap
              label={t('pos.payment.quickCash')}
              value={String(payment.amount)}
              onChange={(amount) => setPayment({ ...payment, amount: Number(amount) })}
              options={[
                { value: String(dueAmount), label: t('pos.payment.exact') },
                ...suggestCashAmounts(dueAmount).map((amount) => ({
                  value: String(amount),
                  label: format.amount(amount),
                })),
              ]}
            />
          ) : (
            <TextField
              kind="code"
              label={t('pos.payment.reference')}
              placeholder={t('common.optional')}
              maxLength={LIMITS.nameLength}
              value={payment.reference}
              onChange={(reference) => setPayment({ ...payment, reference })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
