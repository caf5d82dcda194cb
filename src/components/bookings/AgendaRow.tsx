import { getDatePart } from '@domain/dates';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/types';
import { useToday } from '@/contexts/useToday';

import { BookingActionButton } from './BookingActionButton';
import { BookingRow } from './BookingRow';
import { getNextStep } from './nextStep';

interface AgendaRowProps {
  booking: Booking;
  showDate?: boolean;
  onPress?: () => void;
}

function hasDueStep(booking: Booking, today: string): boolean {
  const step = getNextStep(booking);
  const dueTime = step === 'checkOut' ? booking.end : booking.start;
  return step !== null && getDatePart(dueTime) <= today;
}

/** A booking with the pet's alerts and, once it is due, the button for its next step. */
export function AgendaRow({ booking, ...rowProps }: AgendaRowProps): ReactElement {
  const isDue = hasDueStep(booking, useToday());
  return (
    <BookingRow
      {...rowProps}
      booking={booking}
      showAlerts
      action={isDue ? <BookingActionButton compact booking={booking} /> : null}
    />
  );
}
