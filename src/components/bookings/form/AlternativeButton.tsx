import { getTimePart, type Period } from '@domain/bookings/wallClock';
import { getDatePart } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useFormat } from '@/i18n';

import { useStayDatesFormatter } from '../useBookingText';
import type { BookingForm } from './useBookingForm';

/** Offers the next free time or stay, and moves the draft to it. */
export function AlternativeButton({
  period,
  bookingForm: { draft, updateDraft },
}: {
  period: Period;
  bookingForm: BookingForm;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatStayDates = useStayDatesFormatter();
  const date = getDatePart(period.start);
  const time = getTimePart(period.start);
  const appointmentText =
    date === draft.date ? time : `${format.date(date, 'weekdayDayMonth')}, ${time}`;
  const when = draft.type === 'hotel' ? formatStayDates(period) : appointmentText;

  return (
    <Button
      variant="secondary"
      size="small"
      icon="arrow-forward"
      label={t('bookings.form.nextFree', { when })}
      onPress={() => updateDraft({ date, time, endDate: getDatePart(period.end) })}
    />
  );
}
