import { normalizeSpecies } from '@domain/customers/species';
import { nameField, shortTextField } from '@domain/fields';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { Customer } from '@/api/types';
import { FormSpeciesField } from '@/components/pets/FormSpeciesField';
import { Banner, Button, FormTextField, ListCard, Sheet, useZodForm } from '@/components/ui';
import { isPhoneQuery } from '@/search/customerSearch';
import { useSyncActions } from '@/sync/hooks';

import { CustomerRow } from './CustomerRow';
import { useCustomerWithPhone } from './useCustomerWithPhone';

export interface QuickAddResult {
  customerId: string;
  petId: string | null;
}

interface QuickAddSheetProps {
  /** The search text, which fills the phone or the name. */
  query: string;
  /** Adds only a pet, to this customer. */
  owner?: Customer;
  pet: 'required' | 'optional' | 'omitted';
  onAdded: (result: QuickAddResult) => void;
  onClose: () => void;
}

/** Registers a customer, a pet or both without leaving the current task. */
export function QuickAddSheet({
  query,
  owner: initialOwner,
  pet,
  onAdded,
  onClose,
}: QuickAddSheetProps): ReactElement {
  const { t } = useTranslation();
  const { enqueueMutation } = useSyncActions();
  const [newIds] = useState(() => ({ customerId: createUuid(), petId: createUuid() }));
  const [owner, setOwner] = useState(initialOwner);
  const isPetRequired = pet === 'required';
  const typedName = isPhoneQuery(query) ? '' : query.trim();
  const schema = z.object({
    name: owner ? shortTextField : nameField,
    phone: shortTextField,
    petName: isPetRequired ? nameField : shortTextField,
    species: shortTextField,
  });
  const { control, handleSubmit, formState } = useZodForm(schema, {
    name: isPetRequired ? '' : typedName,
    phone: isPhoneQuery(query) ? query.trim() : '',
    petName: isPetRequired ? typedName : '',
    species: '',
  });
  const [phone, petName] = useWatch({ control, name: ['phone', 'petName'] });
  const duplicate = useCustomerWithPhone(phone, newIds.customerId);
  const hasPet = isPetRequired || petName !== '';

  const save = handleSubmit(async (values) => {
    const customerId = owner?.id ?? newIds.customerId;
    const petId = values.petName ? newIds.petId : null;
    if (!owner) {
      await enqueueMutation('customer.create', {
        id: customerId,
        name: values.name,
        phone: values.phone,
      });
    }
    if (petId) {
      const species = normalizeSpecies(values.species);
      await enqueueMutation('pet.create', { id: petId, customerId, name: values.petName, species });
    }
    onAdded({ customerId, petId });
  });

  return (
    <Sheet
      visible
      title={isPetRequired ? t('customers.pet.new') : t('customers.new')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={save} />}
      onClose={onClose}
    >
      {owner ? (
        <ListCard>
          <CustomerRow customer={owner} />
        </ListCard>
      ) : (
        <>
          <FormTextField
            control={control}
            name="name"
            kind="name"
            label={t('customers.quickAdd.customerName')}
          />
          <FormTextField control={control} name="phone" kind="phone" label={t('common.phone')} />
          {duplicate && (
            <Banner
              tone="warning"
              message={t('customers.form.duplicatePhone', { name: duplicate.name })}
              action={{
                label: t('customers.quickAdd.useExisting'),
                onPress: () => setOwner(duplicate),
              }}
            />
          )}
        </>
      )}
      {pet !== 'omitted' && (
        <FormTextField
          control={control}
          name="petName"
          kind="name"
          label={t('customers.quickAdd.petName')}
          hint={hasPet ? undefined : t('common.optional')}
        />
      )}
      {hasPet && <FormSpeciesField control={control} name="species" />}
    </Sheet>
  );
}
