import { businessChanges } from '@domain/accountInputs';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoundingField } from '@/components/business/RoundingField';
import { BusinessFormScreen } from '@/components/settings/BusinessFormScreen';
import { TaxExample } from '@/components/settings/TaxExample';
import { FormDecimalField, FormSwitchField, useZodForm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

const taxSchema = businessChanges
  .pick({ taxRate: true, pricesIncludeTax: true, roundingIncrement: true })
  .required();

export function TaxSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { business } = useSession();
  const { control, handleSubmit, formState } = useZodForm(taxSchema, taxSchema.parse(business));
  const validSettings = taxSchema.safeParse(useWatch({ control })).data;

  return (
    <BusinessFormScreen
      title={t('settings.tax.title')}
      isDirty={formState.isDirty}
      handleSubmit={handleSubmit}
    >
      <FormDecimalField
        control={control}
        name="taxRate"
        suffix="%"
        label={t('account.business.taxRate')}
        hint={t('account.business.taxRateHint')}
      />
      <FormSwitchField
        control={control}
        name="pricesIncludeTax"
        label={t('account.business.pricesIncludeTax')}
        hint={t('account.business.pricesIncludeTaxHint')}
      />
      <Controller
        control={control}
        name="roundingIncrement"
        render={({ field }) => <RoundingField value={field.value ?? 1} onChange={field.onChange} />}
      />
      {validSettings && <TaxExample settings={validSettings} />}
    </BusinessFormScreen>
  );
}
