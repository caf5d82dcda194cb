import { hasVisitEnded } from '@domain/clinic/visitStatus';
import { idField } from '@domain/fields';
import { isPractisingDoctor } from '@domain/permissions';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { SERVICE_KINDS, useChargeableItems } from '@/components/clinic/charges/useChargeableItems';
import { useDoctorOptions } from '@/components/clinic/useDoctorOptions';
import { PetField } from '@/components/pets/PetField';
import { Banner, Button, FormSelectField, Screen, useToast, useZodForm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';
import { useRecordsBy, useSyncActions } from '@/sync/hooks';

const walkInSchema = z.object({
  petId: idField,
  serviceId: idField.nullable(),
  doctorId: idField.nullable(),
});

export function WalkInScreen({ navigation, route }: ScreenProps<'WalkIn'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { branch, staff, can } = useSession();
  const { enqueueMutation } = useSyncActions();
  const doctorOptions = useDoctorOptions(branch.id);
  const services = useChargeableItems(branch.id, SERVICE_KINDS).filter(
    ({ item }) => item.serviceCategory === 'clinic',
  );
  const { control, handleSubmit } = useZodForm(walkInSchema, {
    petId: route.params?.petId ?? '',
    serviceId: null,
    doctorId: isPractisingDoctor(staff) ? staff.id : null,
  });
  const petField = useController({ control, name: 'petId' });
  const serviceId = useWatch({ control, name: 'serviceId' });
  const service = services.find((choice) => choice.value === serviceId);
  const currentVisit = useRecordsBy('visit', 'petId', petField.field.value).find(
    (visit) => visit.branchId === branch.id && !hasVisitEnded(visit),
  );

  const openVisit = handleSubmit(async (values) => {
    const id = createUuid();
    const servicePrice = service?.item.price;
    await enqueueMutation('visit.open', { ...values, id, branchId: branch.id, servicePrice });
    if (can('examinePets')) {
      navigation.replace('Visit', { visitId: id });
    } else {
      toast.show(t('clinic.walkIn.queued'));
      navigation.goBack();
    }
  });

  const footer = currentVisit ? (
    <Button
      label={t('clinic.walkIn.openCurrent')}
      onPress={() => navigation.replace('Visit', { visitId: currentVisit.id })}
    />
  ) : (
    <Button
      label={can('examinePets') ? t('clinic.walkIn.start') : t('clinic.walkIn.queue')}
      onPress={openVisit}
    />
  );

  return (
    <Screen title={t('clinic.walkIn.title')} subtitle={branch.name} width="form" footer={footer}>
      <PetField
        value={petField.field.value || null}
        onChange={petField.field.onChange}
        error={petField.fieldState.error?.message}
      />
      {currentVisit && <Banner tone="warning" message={t('clinic.walkIn.alreadyHere')} />}
      <FormSelectField
        control={control}
        name="serviceId"
        label={t('common.itemTypes.service')}
        placeholder={t('clinic.walkIn.noService')}
        options={services}
        hint={service?.description}
        clearable
      />
      <FormSelectField
        control={control}
        name="doctorId"
        label={t('common.roles.doctor')}
        placeholder={t('clinic.walkIn.anyDoctor')}
        options={doctorOptions}
        clearable
      />
    </Screen>
  );
}
