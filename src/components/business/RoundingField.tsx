import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useFormat } from '@/i18n';

// In minor units.
const WHOLE_CURRENCY_INCREMENTS = [1, 10, 50, 100, 500, 1_000];
const DECIMAL_CURRENCY_INCREMENTS = [1, 5, 10, 25, 50, 100];

interface RoundingFieldProps {
  value: number;
  onChange: (roundingIncrement: number) => void;
}

export function RoundingField({ value, onChange }: RoundingFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const increments =
    format.currencyExponent === 0 ? WHOLE_CURRENCY_INCREMENTS : DECIMAL_CURRENCY_INCREMENTS;
  const options = [...new Set([...increments, value])].map((increment) => ({
    value: String(increment),
    label:
      increment === 1
        ? t('account.business.noRounding')
        : t('account.business.roundTo', { amount: format.money(increment) }),
  }));

  return (
    <SelectField
      label={t('account.business.rounding')}
      hint={t('account.business.roundingHint')}
      options={options}
      value={String(value)}
      onChange={(increment) => onChange(Number(increment))}
    />
  );
}
