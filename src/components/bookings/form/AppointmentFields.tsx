import { hasArrived } from '@domain/bookings/bookingStatus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ChipRow, DateField, Field, SectionHeader, TimeField } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useRecords } from '@/sync/hooks';

import { useWallClockNow } from '../bookingHooks';
import { listBookableStaff } from '../calendar/calendarResources';
import { DateStrip } from '../calendar/DateStrip';
import { DateFieldPair } from './DateFieldPair';
import { FreeTimeGrid } from './FreeTimeGrid';
import type { BookingForm } from './useBookingForm';

/** Who, on which day and at what time. */
export function AppointmentFields({ bookingForm }: { bookingForm: BookingForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = useSession();
  const now = useWallClockNow();
  const { form, draft, booking, updateDraft } = bookingForm;
  const staff = listBookableStaff(useRecords('staff'), draft.type, booking.branchId);
  const staffLabel = t(`bookings.resources.${draft.type}`);
  const { errors } = form.formState;

  if (staff.length === 0) {
    const addStaff = {
      label: t('bookings.calendar.openStaff'),
      onPress: () => navigation.navigate('Staff'),
    };
    return (
      <Banner
        tone="warning"
        message={t('bookings.form.noDoctor')}
        action={can('manageBusiness') ? addStaff : undefined}
      />
    );
  }

  return (
    <>
      <Field label={staffLabel} error={errors.staffId?.message}>
        <ChipRow
          label={staffLabel}
          options={staff.map(({ id, name }) => ({ value: id, label: name }))}
          value={draft.staffId}
          onChange={(staffId) => updateDraft({ staffId })}
        />
      </Field>
      {!hasArrived(booking) && (
        <>
          <SectionHeader
            title={t('bookings.form.freeTimes')}
            caption={format.date(draft.date, 'weekdayDayMonth')}
          />
          <DateStrip value={draft.date} onChange={(date) => updateDraft({ date, time: null })} />
          {draft.staffId && <FreeTimeGrid bookingForm={bookingForm} />}
          <DateFieldPair>
            <DateField
              label={t('common.date')}
              value={draft.date}
              error={errors.date?.message}
              onChange={(date) => updateDraft({ date })}
            />
            <TimeField
              label={t('bookings.form.time')}
              value={draft.time}
              error={errors.time?.message}
              warning={draft.time && booking.end <= now ? t('bookings.form.pastTime') : undefined}
              onChange={(time) => updateDraft({ time })}
            />
          </DateFieldPair>
        </>
      )}
    </>
  );
}
