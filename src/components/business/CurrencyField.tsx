import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const names: Record<string, string> = t('account.currencies', { returnObjects: true });
  const deviceCurrency = getLocales()[0]?.currencyCode ?? value;
  const options = [...new Set([deviceCurrency, value, ...Object.keys(names)])].map((code) => ({
    value: code,
    label: names[code] ? `${names[code]} (${code})` : code,
  }));

  return (
    <SelectField
      label={t('account.business.currency')}
      hint={t('account.business.currencyHint')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
