import { MAX_ADMISSION_BACKDATE_DAYS } from '@domain/clinic/inpatientStay';
import { addDaysToDate, fromWallClockTime, getDatePart, toWallClockTime } from '@domain/dates';
import { dateField, idField, timeOfDayField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Pet, Visit } from '@/api/types';
import {
  Banner,
  Button,
  FormDateField,
  FormSelectField,
  FormTimeField,
  Sheet,
  Text,
  useZodForm,
} from '@/components/ui';
import { useNow, useSyncActions } from '@/sync/hooks';

import { useBranchTimeZone } from '../branchTime';
import { useRoomChoices } from './useRoomChoices';

function createAdmissionSchema(wallClockNow: string, earliestDate: string) {
  return z
    .object({ roomId: idField, date: dateField, time: timeOfDayField })
    .refine(({ date }) => date >= earliestDate, {
      path: ['date'],
      params: { rule: 'admission_too_early', maxDays: MAX_ADMISSION_BACKDATE_DAYS },
    })
    .refine(({ date, time }) => `${date}T${time}` <= wallClockNow, {
      path: ['time'],
      params: { rule: 'admission_in_future' },
    });
}

interface AdmitSheetProps {
  visit: Visit;
  pet: Pet;
  onClose: () => void;
}

export function AdmitSheet({ visit, pet, onClose }: AdmitSheetProps): ReactElement {
  const { t } = useTranslation();
  const { submitMutation } = useSyncActions();
  const timeZone = useBranchTimeZone(visit.branchId);
  const wallClockNow = toWallClockTime(useNow(), timeZone);
  const today = getDatePart(wallClockNow);
  const earliestDate = addDaysToDate(today, -MAX_ADMISSION_BACKDATE_DAYS);
  const choices = useRoomChoices(visit);

  const { control, handleSubmit } = useZodForm(createAdmissionSchema(wallClockNow, earliestDate), {
    roomId: '',
    date: today,
    time: wallClockNow.slice(-'HH:mm'.length),
  });
  const roomId = useWatch({ control, name: 'roomId' });
  const choice = choices.find((candidate) => candidate.value === roomId);

  const admit = handleSubmit(async ({ date, time }) => {
    if (!choice) return;
    const admittedAt = fromWallClockTime(`${date}T${time}`, timeZone).toISOString();
    const { dailyRate } = choice.room;
    await submitMutation('visit.admit', { id: visit.id, roomId, dailyRate, admittedAt });
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('clinic.stay.admitTitle', { name: pet.name })}
      onClose={onClose}
      footer={<Button label={t('clinic.stay.admit')} onPress={admit} />}
    >
      {choices.every((candidate) => candidate.disabled) && (
        <Banner
          tone="warning"
          message={choices.length === 0 ? t('clinic.stay.noRooms') : t('clinic.stay.allFull')}
        />
      )}
      <FormSelectField
        control={control}
        name="roomId"
        label={t('clinic.stay.room')}
        options={choices}
        hint={choice?.description}
      />

      <FormDateField
        control={control}
        name="date"
        label={t('clinic.stay.admissionDate')}
        min={earliestDate}
        max={today}
      />
      <FormTimeField control={control} name="time" label={t('clinic.stay.admissionTime')} />

      <Text variant="caption" tone="muted">
        {t('clinic.stay.billingRule')}
      </Text>
    </Sheet>
  );
}
