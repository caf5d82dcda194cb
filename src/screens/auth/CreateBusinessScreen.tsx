import { businessInput, type BusinessInput } from '@domain/accountInputs';
import { getCurrencyExponent } from '@domain/currencies';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { RequestErrorBanner } from '@/components/auth/RequestErrorBanner';
import { useJoinRequest } from '@/components/auth/useJoinRequest';
import { CurrencyField } from '@/components/business/CurrencyField';
import { RoundingField } from '@/components/business/RoundingField';
import { TimeZoneField } from '@/components/business/TimeZoneField';
import {
  Button,
  FormDecimalField,
  FormSwitchField,
  FormTextField,
  SectionHeader,
  useUnsavedChangesGuard,
  useZodForm,
} from '@/components/ui';
import { FormatProvider } from '@/i18n';

import type { OnboardingScreenProps } from './routes';

export function CreateBusinessScreen({
  navigation,
  account,
}: OnboardingScreenProps<'CreateBusiness'>): ReactElement {
  const { t } = useTranslation();
  const timeZone = getCalendars()[0]?.timeZone ?? 'UTC';
  const { control, handleSubmit, setValue, formState } = useZodForm(businessInput, {
    name: '',
    currency: getLocales()[0]?.currencyCode ?? 'IDR',
    taxRate: null,
    pricesIncludeTax: false,
    roundingIncrement: 1,
    branch: { name: '', code: '', timeZone },
  });
  useUnsavedChangesGuard(formState.isDirty);
  const currency = useWatch({ control, name: 'currency' });
  const { send, isPending, error } = useJoinRequest(account, (api, body: BusinessInput) =>
    api.POST('/businesses', { body }),
  );
  const submit = (): void => void handleSubmit(send)();

  function changeCurrency(newCurrency: string): void {
    setValue('currency', newCurrency, { shouldDirty: true });
    // The increment is in minor units, so it would mean another amount.
    setValue('roundingIncrement', 1);
  }

  return (
    <AuthLayout
      title={t('account.business.title')}
      message={t('account.business.message')}
      onBack={navigation.goBack}
      action={
        <>
          <RequestErrorBanner error={error} onRetry={submit} />
          <Button label={t('account.business.action')} loading={isPending} onPress={submit} />
        </>
      }
    >
      <FormTextField control={control} name="name" kind="name" label={t('account.business.name')} />

      <SectionHeader title={t('account.business.branchSection')} />
      <FormTextField
        control={control}
        name="branch.name"
        kind="name"
        label={t('account.business.branchName')}
      />
      <FormTextField
        control={control}
        name="branch.code"
        kind="code"
        maxLength={8}
        label={t('account.business.branchCode')}
        hint={t('account.business.branchCodeHint')}
      />
      <Controller
        control={control}
        name="branch.timeZone"
        render={({ field }) => <TimeZoneField value={field.value} onChange={field.onChange} />}
      />

      <SectionHeader title={t('account.business.moneySection')} />
      <CurrencyField value={currency} onChange={changeCurrency} />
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
      <FormatProvider
        currency={currency}
        currencyExponent={getCurrencyExponent(currency)}
        timeZone={timeZone}
      >
        <Controller
          control={control}
          name="roundingIncrement"
          render={({ field }) => (
            <RoundingField value={field.value ?? 1} onChange={field.onChange} />
          )}
        />
      </FormatProvider>
    </AuthLayout>
  );
}
