import { CUSTOMER_DEFAULTS } from '@domain/customers/customerDefaults';
import { customerFields } from '@domain/mutations/customerMutations';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { MissingRecordScreen } from '@/components/customers/MissingRecordScreen';
import { pickEditedFields } from '@/components/customers/pickEditedFields';
import { useCustomerWithPhone } from '@/components/customers/useCustomerWithPhone';
import {
  Banner,
  Button,
  Card,
  FormSwitchField,
  FormTextField,
  Screen,
  useUnsavedChangesGuard,
  useZodForm,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useRecord, useSyncActions } from '@/sync/hooks';

const formSchema = customerFields.extend({
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(customerFields.shape.email),
});

export function CustomerFormScreen({
  navigation,
  route,
}: ScreenProps<'CustomerForm'>): ReactElement {
  const { t } = useTranslation();
  const { enqueueMutation } = useSyncActions();
  const editedId = route.params?.customerId;
  const [id] = useState(() => editedId ?? createUuid());
  const [customer] = useState(useRecord('customer', editedId));
  const { control, handleSubmit, formState } = useZodForm(formSchema, {
    ...CUSTOMER_DEFAULTS,
    name: '',
    ...customer,
    email: customer?.email ?? '',
  });
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty);
  const duplicate = useCustomerWithPhone(useWatch({ control, name: 'phone' }), id);

  const save = handleSubmit(async (values) => {
    const edits = customer && pickEditedFields(customer, values);
    if (edits) await enqueueMutation('customer.update', { id, ...edits });
    if (!customer) await enqueueMutation('customer.create', { id, ...values });
    allowLeave();
    if (customer) navigation.goBack();
    else navigation.replace('CustomerDetail', { customerId: id });
  });

  if (editedId && !customer) return <MissingRecordScreen title={t('customers.edit')} />;
  return (
    <Screen
      title={customer ? t('customers.edit') : t('customers.new')}
      width="form"
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormTextField control={control} name="name" kind="name" label={t('common.name')} />
      <FormTextField control={control} name="phone" kind="phone" label={t('common.phone')} />
      {duplicate && (
        <Banner
          tone="warning"
          message={t('customers.form.duplicatePhone', { name: duplicate.name })}
          action={{
            label: t('customers.form.openExisting'),
            onPress: () => navigation.navigate('CustomerDetail', { customerId: duplicate.id }),
          }}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('common.email')}
      />
      <FormTextField control={control} name="notes" multiline label={t('customers.form.notes')} />
      <Card>
        <FormSwitchField
          control={control}
          name="noMarketing"
          label={t('customers.form.noMarketing')}
          hint={t('customers.form.noMarketingHint')}
        />
      </Card>
    </Screen>
  );
}
