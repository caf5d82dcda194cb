import { slotHoursInput, weekdayField } from '@domain/bookings/doctorSlots';
import { worksInBranch } from '@domain/permissions';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateDoctorSlots, useDeleteDoctorSlot, useReplaceDoctorSlot } from '@/api/bookings';
import type { DoctorSlot, Staff } from '@/api/types';
import {
  Button,
  FormDecimalField,
  FormSelectField,
  FormTimeField,
  Grid,
  Sheet,
  useConfirm,
  useZodForm,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { SlotErrorBanner } from './SlotErrorBanner';
import { WeekdayChips } from './WeekdayChips';
import { useWeekdayFormatter } from './weekdays';

const DEFAULT_HOURS = { start: '09:00', end: '12:00', slotMin: 30 };

const slotFormSchema = slotHoursInput.safeExtend({
  weekdays: z.array(weekdayField).refine((weekdays) => weekdays.length > 0, {
    message: 'weekdays must not be empty',
    params: { rule: 'weekday_required' },
  }),
});

interface SlotSheetProps {
  doctor: Staff;
  weekday: number;
  /** Omitted for new hours. */
  slot?: DoctorSlot;
  onClose: () => void;
}

export function SlotSheet({ doctor, weekday, slot, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatWeekday = useWeekdayFormatter();
  const confirm = useConfirm();
  const { branch, branches } = useSession();
  const createSlots = useCreateDoctorSlots();
  const replaceSlot = useReplaceDoctorSlot();
  const deleteSlot = useDeleteDoctorSlot();
  const doctorBranches = branches.filter(({ id }) => worksInBranch(doctor, id));
  const defaultBranch = doctorBranches.find(({ id }) => id === branch.id) ?? doctorBranches[0];
  const { control, handleSubmit, formState } = useZodForm(slotFormSchema, {
    ...(slot ?? DEFAULT_HOURS),
    branchId: slot?.branchId ?? defaultBranch?.id,
    weekdays: [weekday],
  });

  const save = handleSubmit(({ weekdays, ...hours }) => {
    const options = { onSuccess: onClose };
    if (slot) return replaceSlot.mutate({ ...hours, id: slot.id, weekday }, options);
    const slots = weekdays.map((day) => ({ ...hours, weekday: day }));
    createSlots.mutate({ staffId: doctor.id, slots }, options);
  });

  async function deleteIfConfirmed(slotId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('bookings.slots.deleteTitle'),
      message: t('bookings.slots.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteSlot.mutateAsync(slotId);
    onClose();
  }

  const request = slot ? replaceSlot : createSlots;
  return (
    <Sheet
      visible
      title={
        slot
          ? t('bookings.slots.edit', { weekday: formatWeekday(weekday) })
          : t('bookings.slots.addFirst')
      }
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <SlotErrorBanner error={request.error} />
          <Button label={t('common.save')} loading={request.isPending} onPress={save} />
          {slot && (
            <Button
              variant="dangerGhost"
              label={t('bookings.slots.delete')}
              onPress={() => deleteIfConfirmed(slot.id)}
            />
          )}
        </>
      }
    >
      {!slot && (
        <Controller
          control={control}
          name="weekdays"
          render={({ field, fieldState }) => (
            <WeekdayChips
              label={t('bookings.slots.days')}
              value={field.value.filter((day) => day !== null)}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Grid>
        <FormTimeField control={control} name="start" label={t('bookings.slots.start')} />
        <FormTimeField control={control} name="end" label={t('bookings.slots.end')} />
      </Grid>
      <FormDecimalField
        control={control}
        name="slotMin"
        label={t('bookings.slots.slotLength')}
        maxDecimals={0}
        suffix={t('bookings.slots.minuteSuffix')}
      />
      <FormSelectField
        control={control}
        name="branchId"
        label={t('common.branch')}
        options={doctorBranches.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </Sheet>
  );
}
