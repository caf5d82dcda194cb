import type { ReactElement } from 'react';

import { parseDecimal, useFormat } from '@/i18n';

import { NumberInput, type NumberFieldProps } from './NumberInput';

export interface DecimalFieldProps extends NumberFieldProps {
  /** 0 makes it an integer field. */
  maxDecimals?: number;
}

export function DecimalField({ maxDecimals = 3, ...props }: DecimalFieldProps): ReactElement {
  const { language, quantity } = useFormat();

  return (
    <NumberInput
      {...props}
      maxDecimals={maxDecimals}
      parseText={(text) => parseDecimal(text, language, maxDecimals)}
      formatValue={(value) => quantity(value, { maxDecimals })}
    />
  );
}
