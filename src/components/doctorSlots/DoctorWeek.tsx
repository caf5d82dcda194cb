import { isInsideSlot } from '@domain/bookings/bookingRules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoctorSlot, Staff } from '@/api/types';
import { useUpcomingBookings } from '@/components/bookings/bookingHooks';
import { compareByStart } from '@/components/bookings/bookingSelection';
import { UpcomingBookings } from '@/components/bookings/UpcomingBookings';
import { Banner, Grid } from '@/components/ui';
import { useRecordsBy } from '@/sync/hooks';

import { CopySlotsSheet } from './CopySlotsSheet';
import { SlotSheet } from './SlotSheet';
import { WeekdayCard } from './WeekdayCard';
import { WEEKDAYS, type Weekday } from './weekdays';

/** One doctor's weekly hours in every branch, and the bookings that no longer fit in them. */
export function DoctorWeek({ doctor }: { doctor: Staff }): ReactElement {
  const { t } = useTranslation();
  const slots = useRecordsBy('doctorSlot', 'staffId', doctor.id);
  const bookingsOutsideSlots = useUpcomingBookings('staffId', doctor.id).filter(
    (booking) =>
      booking.type === 'clinic' && booking.status === 'booked' && !isInsideSlot(booking, slots),
  );
  const [edited, setEdited] = useState<{ weekday: Weekday; slot?: DoctorSlot } | null>(null);
  const [copiedWeekday, setCopiedWeekday] = useState<Weekday | null>(null);
  const listSlots = (weekday: Weekday): DoctorSlot[] =>
    slots.filter((slot) => slot.weekday === weekday).sort(compareByStart);

  return (
    <>
      {slots.length === 0 && (
        <Banner
          icon="time-outline"
          message={t('bookings.slots.noHours', { name: doctor.name })}
          action={{ label: t('bookings.slots.addFirst'), onPress: () => setEdited({ weekday: 1 }) }}
        />
      )}
      <Grid columns={1} wideColumns={3} gap="sm">
        {WEEKDAYS.map((weekday) => (
          <WeekdayCard
            key={weekday}
            weekday={weekday}
            slots={listSlots(weekday)}
            onAdd={() => setEdited({ weekday })}
            onEdit={(slot) => setEdited({ weekday, slot })}
            onCopy={() => setCopiedWeekday(weekday)}
          />
        ))}
      </Grid>
      {bookingsOutsideSlots.length > 0 && (
        <Banner tone="warning" message={t('bookings.slots.outsideHours')} />
      )}
      <UpcomingBookings bookings={bookingsOutsideSlots} />
      {edited && <SlotSheet {...edited} doctor={doctor} onClose={() => setEdited(null)} />}
      {copiedWeekday !== null && (
        <CopySlotsSheet
          staffId={doctor.id}
          weekday={copiedWeekday}
          slots={listSlots(copiedWeekday)}
          onClose={() => setCopiedWeekday(null)}
        />
      )}
    </>
  );
}
