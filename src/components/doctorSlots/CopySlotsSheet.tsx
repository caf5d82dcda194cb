import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateDoctorSlots } from '@/api/bookings';
import type { DoctorSlot } from '@/api/types';
import { formatHours } from '@/components/bookings/useBookingText';
import { Button, Sheet, Text } from '@/components/ui';

import { SlotErrorBanner } from './SlotErrorBanner';
import { WeekdayChips } from './WeekdayChips';
import { useWeekdayFormatter, type Weekday } from './weekdays';

interface CopySlotsSheetProps {
  staffId: string;
  weekday: Weekday;
  /** The slots of `weekday`. */
  slots: readonly DoctorSlot[];
  onClose: () => void;
}

export function CopySlotsSheet({
  staffId,
  weekday,
  slots,
  onClose,
}: CopySlotsSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatWeekday = useWeekdayFormatter();
  const createSlots = useCreateDoctorSlots();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);

  function copySlots(): void {
    const copies = targetWeekdays.flatMap((targetWeekday) =>
      slots.map(({ branchId, start, end, slotMin }) => {
        return { branchId, start, end, slotMin, weekday: targetWeekday };
      }),
    );
    createSlots.mutate({ staffId, slots: copies }, { onSuccess: onClose });
  }

  return (
    <Sheet
      visible
      title={t('bookings.slots.copy', { weekday: formatWeekday(weekday) })}
      onClose={onClose}
      footer={
        <>
          <SlotErrorBanner error={createSlots.error} />
          <Button
            label={t('bookings.slots.copyAction')}
            disabled={targetWeekdays.length === 0}
            loading={createSlots.isPending}
            onPress={copySlots}
          />
        </>
      }
    >
      <Text weight="medium">{slots.map(formatHours).join(', ')}</Text>
      <WeekdayChips
        label={t('bookings.slots.copyTo')}
        value={targetWeekdays}
        excludedWeekday={weekday}
        onChange={setTargetWeekdays}
      />
    </Sheet>
  );
}
