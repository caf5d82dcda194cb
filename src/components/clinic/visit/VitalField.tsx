import { vitalSignFields, type VitalSign } from '@domain/clinic/examination';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberInput } from '@/components/ui/NumberInput';
import { parseDecimal, useFormat } from '@/i18n';
import { fonts, typography } from '@/theme';

import { findSignificantChange } from './vitalChanges';

const MAX_DECIMALS = { weightKg: 3, tempC: 2, heartRate: 0, respRate: 0 };
const VALUE_STYLE = { fontFamily: fonts.bold, fontSize: typography.section.fontSize };

interface VitalFieldProps {
  sign: VitalSign;
  value: number | null;
  previousValue: number | null;
  /** Shows a refusal even while the field is still being typed in. */
  isErrorForced: boolean;
  /** `value` is null for an empty field and for a refused one. */
  onChange: (value: number | null, isRefused: boolean) => void;
}

export function VitalField({
  sign,
  value,
  previousValue,
  isErrorForced,
  onChange,
}: VitalFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [refusal, setRefusal] = useState<{ value: number | null; isShown: boolean } | null>(null);
  const rule = vitalSignFields[sign];
  const maxDecimals = MAX_DECIMALS[sign];

  function handleChange(typedValue: number | null, isMalformed: boolean): void {
    const isRefused = isMalformed || !rule.nullable().safeParse(typedValue).success;
    // A value that is too low may be unfinished: "3" comes before "38.5".
    const isTooHigh = Number(typedValue) > Number(rule.maxValue);
    setRefusal(isRefused ? { value: typedValue, isShown: isTooHigh } : null);
    onChange(isRefused ? null : typedValue, isRefused);
  }

  const previous = previousValue === null ? undefined : format.quantity(previousValue);
  const change = previousValue && value && findSignificantChange(sign, previousValue, value);
  const limits = {
    min: format.quantity(Number(rule.minValue)),
    max: format.quantity(Number(rule.maxValue)),
  };
  const isErrorShown = refusal !== null && (refusal.isShown || isErrorForced);

  return (
    <NumberInput
      label={t(`clinic.fields.${sign}`)}
      suffix={t(`clinic.vitals.suffixes.${sign}`)}
      value={refusal ? refusal.value : value}
      maxDecimals={maxDecimals}
      // No vital sign is typed with a thousands separator: a kitten's "1,250" is 1.25 kg.
      parseText={(text) => parseDecimal(text.replace(',', '.'), 'en', maxDecimals)}
      formatValue={(shownValue) => format.quantity(shownValue)}
      hint={previous && t('clinic.vitals.previous', { previous })}
      warning={change ? t(`clinic.vitals.${change}`, { previous }) : undefined}
      error={isErrorShown ? t('clinic.vitals.impossible', limits) : undefined}
      onChange={handleChange}
      onBlur={() => setRefusal(refusal && { ...refusal, isShown: true })}
      style={VALUE_STYLE}
    />
  );
}
