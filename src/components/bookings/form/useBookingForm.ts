import { isPlacementChanged } from '@domain/bookings/bookingRules';
import { ApiError } from '@domain/errors';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import type { Booking } from '@/api/types';
import { useZodForm, type ZodForm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { playErrorHaptic } from '@/platform/haptics';
import { useRecord, useSyncActions } from '@/sync/hooks';
import { assertBookable, assertNoConflict } from '@/sync/localSchedule';
import type { RecordView } from '@/sync/reducers/reducer';

import { useScheduleView } from '../useScheduleView';
import {
  bookingDraftSchema,
  buildEmptyBooking,
  toBookingChanges,
  toDraft,
  toPlannedBooking,
  type BookingDraft,
} from './bookingDraft';
import { buildNewDraft, type BookingFormParams } from './draftDefaults';

export type SaveOutcome = 'accepted' | 'savedOffline';

export interface BookingForm {
  form: ZodForm<typeof bookingDraftSchema>;
  draft: BookingDraft;
  /** The booking that the draft describes so far. */
  booking: Booking;
  original: Booking | null;
  /** Why the chosen time or room cannot be booked, according to this device or the server. */
  refusal: ApiError | null;
  updateDraft: (changes: Partial<BookingDraft>) => void;
  save: () => Promise<void>;
}

function isPlacementComplete({ type, roomId, serviceId, staffId, time }: BookingDraft): boolean {
  return Boolean(type === 'hotel' ? roomId : serviceId && staffId && time);
}

function findLocalRefusal(
  view: RecordView,
  booking: Booking,
  original: Booking | null,
  today: string,
): ApiError | null {
  try {
    assertBookable(view, booking, original);
    if (!original || isPlacementChanged(original, booking)) assertNoConflict(view, booking, today);
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

export function useBookingForm(
  params: BookingFormParams,
  editedBooking: Booking | null,
  onSaved: (bookingId: string, outcome: SaveOutcome) => void,
): BookingForm {
  const { branch } = useSession();
  const today = useToday();
  const view = useScheduleView();
  const { submitMutation, refresh } = useSyncActions();
  const [serverRefusal, setServerRefusal] = useState<ApiError | null>(null);
  // Kept as it was on opening: a field that another device edits meanwhile is not sent back.
  const [original] = useState(editedBooking);
  const [base] = useState(() => original ?? buildEmptyBooking(createUuid(), branch.id));
  const [initialDraft] = useState(() =>
    original ? toDraft(original) : buildNewDraft(view, params, { branchId: branch.id, today }),
  );

  const form = useZodForm(bookingDraftSchema, initialDraft);
  const draft: BookingDraft = { ...initialDraft, ...useWatch({ control: form.control }) };
  const serviceDurationMin = useRecord('item', draft.serviceId)?.durationMin;
  const booking = toPlannedBooking(draft, { base, serviceDurationMin, today });
  const localRefusal = isPlacementComplete(draft)
    ? findLocalRefusal(view, booking, original, today)
    : null;

  function updateDraft(changes: Partial<BookingDraft>): void {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    for (const field of Object.keys(changes) as (keyof BookingDraft)[]) {
      form.setValue(field, changes[field] ?? null, options);
    }
    setServerRefusal(null);
  }

  const save = form.handleSubmit(async () => {
    if (localRefusal) return playErrorHaptic();
    try {
      const outcome = original
        ? await submitMutation('booking.update', toBookingChanges(original, booking))
        : await submitMutation('booking.create', booking);
      onSaved(booking.id, outcome);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      playErrorHaptic();
      setServerRefusal(error);
      // Fetches the booking in the way, so that its time is no longer offered.
      await refresh();
    }
  });

  return {
    form,
    draft,
    booking,
    original,
    refusal: localRefusal ?? serverRefusal,
    updateDraft,
    save,
  };
}
