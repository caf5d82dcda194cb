import type { ReactElement } from 'react';

import { parseAmount, useFormat } from '@/i18n';

import { NumberInput, type NumberFieldProps } from './NumberInput';

/** The user types major units; `value` is in minor units. */
export function AmountField(props: NumberFieldProps): ReactElement {
  const { amount, currencyExponent, currencySymbol, language } = useFormat();

  return (
    <NumberInput
      prefix={currencySymbol}
      {...props}
      maxDecimals={currencyExponent}
      parseText={(text) => parseAmount(text, language, currencyExponent)}
      formatValue={amount}
    />
  );
}
