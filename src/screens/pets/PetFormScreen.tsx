import { PET_DEFAULTS } from '@domain/customers/customerDefaults';
import { normalizeSpecies } from '@domain/customers/species';
import { PET_SEXES } from '@domain/enums';
import { petFields } from '@domain/mutations/customerMutations';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { useUpcomingBookings } from '@/components/bookings/bookingHooks';
import { CustomerField } from '@/components/customers/CustomerField';
import { MissingRecordScreen } from '@/components/customers/MissingRecordScreen';
import { pickEditedFields } from '@/components/customers/pickEditedFields';
import { PetPhotoField } from '@/components/pets/PetPhotoField';
import { FormSpeciesField } from '@/components/pets/FormSpeciesField';
import {
  Banner,
  Button,
  Card,
  FormChipField,
  FormDateField,
  FormDecimalField,
  FormSwitchField,
  FormTextField,
  Screen,
  useUnsavedChangesGuard,
  useZodForm,
} from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import type { ScreenProps } from '@/navigation/types';
import type { Photo } from '@/platform/pickPhoto';
import { useRecord, useSyncActions } from '@/sync/hooks';

export function PetFormScreen({ navigation, route }: ScreenProps<'PetForm'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { enqueueMutation, enqueuePhoto } = useSyncActions();
  const { petId: editedId, customerId = '' } = route.params ?? {};
  const [id] = useState(() => editedId ?? createUuid());
  const [pet] = useState(useRecord('pet', editedId));
  const [newPhoto, setNewPhoto] = useState<Photo | null>(null);
  const bookingCount = useUpcomingBookings('petId', id).length;

  const schema = petFields.extend({
    customerId: z.string().refine(Boolean, { params: { rule: 'owner_required' } }),
    species: petFields.shape.species.transform(normalizeSpecies),
    birthDate: petFields.shape.birthDate.refine((date) => !date || date <= today, {
      params: { rule: 'future_birth_date' },
    }),
  });
  const { control, handleSubmit, formState, setValue } = useZodForm(schema, {
    ...PET_DEFAULTS,
    name: '',
    customerId,
    ...pet,
  });
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty || newPhoto !== null);
  const [name, species, photoUrl, deceased] = useWatch({
    control,
    name: ['name', 'species', 'photoUrl', 'deceased'],
  });

  function changePhoto(photo: Photo | null): void {
    setNewPhoto(photo);
    if (!photo) setValue('photoUrl', null, { shouldDirty: true });
  }

  const save = handleSubmit(async (formValues) => {
    const values = newPhoto
      ? { ...formValues, photoUrl: await enqueuePhoto(newPhoto.bytes) }
      : formValues;
    const edits = pet && pickEditedFields(pet, values);
    if (edits) await enqueueMutation('pet.update', { id, ...edits });
    if (!pet) await enqueueMutation('pet.create', { id, ...values });
    allowLeave();
    if (pet || customerId) navigation.goBack();
    else navigation.replace('PetDetail', { petId: id });
  });

  if (editedId && !pet) return <MissingRecordScreen title={t('customers.pet.edit')} />;
  return (
    <Screen
      title={pet ? t('customers.pet.edit') : t('customers.pet.new')}
      width="form"
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <PetPhotoField pet={{ name, species, photoUrl }} newPhoto={newPhoto} onChange={changePhoto} />
      <FormTextField control={control} name="name" kind="name" label={t('common.name')} />
      <Controller
        control={control}
        name="customerId"
        render={({ field, fieldState }) => (
          <CustomerField
            label={t('customers.pet.owner')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormSpeciesField control={control} name="species" />
      <FormTextField control={control} name="breed" label={t('customers.pet.breed')} />
      <FormChipField
        control={control}
        name="sex"
        label={t('customers.pet.sex')}
        options={PET_SEXES.map((value) => ({ value, label: t(`common.petSexes.${value}`) }))}
      />
      <FormDateField
        control={control}
        name="birthDate"
        clearable
        max={today}
        label={t('customers.pet.birthDate')}
      />
      <FormDecimalField
        control={control}
        name="weightKg"
        label={t('customers.pet.weight')}
        suffix={t('customers.pet.weightUnit')}
      />
      <FormTextField
        control={control}
        name="alerts"
        multiline
        label={t('customers.pet.alerts')}
        hint={t('customers.pet.alertsHint')}
      />
      {pet && (
        <Card>
          <FormSwitchField
            control={control}
            name="deceased"
            label={t('customers.pet.deceased')}
            hint={t('customers.pet.deceasedHint')}
          />
          {deceased && bookingCount > 0 && (
            <Banner
              tone="warning"
              message={t('customers.pet.deceasedWithBookings', { count: bookingCount })}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
