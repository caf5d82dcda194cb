import { PAYMENT_METHODS, type PaymentMethod } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  debit: 'card-outline',
  credit: 'card',
  ewallet: 'phone-portrait-outline',
};

interface PaymentMethodPickerProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodPicker({ value, onChange }: PaymentMethodPickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" aria-label={t('pos.payment.method')} align="stretch">
      {PAYMENT_METHODS.map((method) => {
        const isSelected = method === value;
        return (
          <Touchable
            key={method}
            role="radio"
            aria-label={t(`common.paymentMethods.${method}`)}
            aria-checked={isSelected}
            onPress={() => onChange(method)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={PAYMENT_METHOD_ICONS[method]}
              size={22}
              tone={isSelected ? 'inverse' : 'brand'}
            />
            <Text
              variant="caption"
              weight="medium"
              align="center"
              tone={isSelected ? 'inverse' : 'default'}
            >
              {t(`common.paymentMethods.${method}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
