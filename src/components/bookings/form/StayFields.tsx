import { findBookingConflict } from '@domain/bookings/bookingConflicts';
import { MAX_STAY_NIGHTS } from '@domain/bookings/bookingRules';
import { hasArrived } from '@domain/bookings/bookingStatus';
import { countNights } from '@domain/bookings/roomCapacity';
import { compareByName } from '@domain/compare';
import { addDaysToDate, countDaysBetween } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Room } from '@/api/types';
import { NoRoomsState } from '@/components/rooms/NoRoomsState';
import { useRoomDescription } from '@/components/rooms/useRoomDescription';
import {
  Badge,
  DateField,
  Field,
  Icon,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { readSchedule } from '@/sync/localSchedule';

import { useScheduleView } from '../useScheduleView';
import { DateFieldPair } from './DateFieldPair';
import type { BookingForm } from './useBookingForm';

function RoomChoices({ bookingForm }: { bookingForm: BookingForm }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const view = useScheduleView();
  const describeRoom = useRoomDescription();
  const { form, draft, booking, original, updateDraft } = bookingForm;

  const rooms = view
    .listBy('room', 'branchId', booking.branchId)
    .filter((room) => !room.archived || room.id === original?.roomId)
    .sort(compareByName);
  if (rooms.length === 0) return <NoRoomsState />;

  const freeRooms = rooms.filter((room) => {
    const stay = { ...booking, roomId: room.id };
    return !findBookingConflict(stay, readSchedule(view, stay, today));
  });
  const fullRooms = rooms.filter((room) => !freeRooms.includes(room));

  function renderRooms(label: string, listedRooms: Room[]): ReactElement {
    return (
      <View role="radiogroup" aria-label={label}>
        <ListCard>
          {listedRooms.map((room) => {
            const isChosen = room.id === draft.roomId;
            const icon = isChosen ? 'radio-button-on' : 'radio-button-off';
            return (
              <ListRow
                key={room.id}
                role="radio"
                aria-checked={isChosen}
                title={room.name}
                subtitle={describeRoom(room)}
                leading={<Icon name={icon} tone={isChosen ? 'brand' : 'muted'} />}
                trailing={
                  fullRooms.includes(room) && (
                    <Badge tone="neutral" label={t('bookings.form.full')} />
                  )
                }
                chevron={false}
                onPress={() => updateDraft({ roomId: room.id })}
              />
            );
          })}
        </ListCard>
      </View>
    );
  }

  const roomError = form.formState.errors.roomId?.message;
  return (
    <>
      <SectionHeader
        title={t('bookings.form.freeRooms')}
        caption={t('bookings.nights', { count: countNights(booking) })}
      />
      {roomError ? (
        <Text variant="caption" tone="error" role="alert">
          {roomError}
        </Text>
      ) : null}
      {freeRooms.length > 0 ? (
        renderRooms(t('bookings.form.freeRooms'), freeRooms)
      ) : (
        <Text tone="muted">{t('bookings.form.noFreeRooms')}</Text>
      )}
      {fullRooms.length > 0 && (
        <Field label={t('bookings.form.fullRooms')}>
          {renderRooms(t('bookings.form.fullRooms'), fullRooms)}
        </Field>
      )}
    </>
  );
}

/** The dates of a stay, and the rooms that are free on all of its nights. */
export function StayFields({ bookingForm }: { bookingForm: BookingForm }): ReactElement {
  const { t } = useTranslation();
  const { form, draft, booking, updateDraft } = bookingForm;
  const { errors } = form.formState;
  const dayCount = countDaysBetween(draft.date, draft.endDate);

  function getPeriodError(): string | undefined {
    if (dayCount < 0) return t('bookings.form.checkOutBeforeCheckIn');
    if (dayCount > MAX_STAY_NIGHTS)
      return t('errors.stay_too_long', { maxNights: MAX_STAY_NIGHTS });
    return undefined;
  }
  const periodError = getPeriodError();

  return (
    <>
      <DateFieldPair>
        <DateField
          label={t('bookings.form.checkIn')}
          value={draft.date}
          disabled={hasArrived(booking)}
          error={errors.date?.message}
          onChange={(date) =>
            updateDraft({ date, endDate: addDaysToDate(date, periodError ? 1 : dayCount) })
          }
        />
        <DateField
          label={t('bookings.form.checkOut')}
          value={draft.endDate}
          error={periodError ?? errors.endDate?.message}
          onChange={(endDate) => updateDraft({ endDate })}
        />
      </DateFieldPair>
      {!periodError && <RoomChoices bookingForm={bookingForm} />}
    </>
  );
}
