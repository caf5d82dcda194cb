import { businessChanges } from '@domain/accountInputs';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '@/components/business/CurrencyField';
import { BusinessFormScreen } from '@/components/settings/BusinessFormScreen';
import { FormTextField, SectionHeader, useZodForm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

const detailsSchema = businessChanges
  .pick({ name: true, phone: true, taxId: true, receiptText: true, currency: true })
  .required();

export function BusinessSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { business } = useSession();
  const { control, handleSubmit, formState } = useZodForm(
    detailsSchema,
    detailsSchema.parse(business),
  );

  return (
    <BusinessFormScreen
      title={t('settings.business.title')}
      isDirty={formState.isDirty}
      handleSubmit={handleSubmit}
    >
      <FormTextField control={control} name="name" kind="name" label={t('account.business.name')} />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
      />
      <SectionHeader title={t('settings.business.receiptSection')} />
      <FormTextField control={control} name="phone" kind="phone" label={t('common.phone')} />
      <FormTextField control={control} name="taxId" label={t('settings.business.taxId')} />
      <FormTextField
        control={control}
        name="receiptText"
        multiline
        label={t('settings.business.receiptText')}
        hint={t('settings.business.receiptTextHint')}
      />
    </BusinessFormScreen>
  );
}
