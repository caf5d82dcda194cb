import { addDaysToDate } from '@domain/dates';
import type { BookingType } from '@domain/enums';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { PetField } from '@/components/pets/PetField';
import {
  FormTextField,
  Screen,
  SegmentedControl,
  useToast,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { playSuccessHaptic } from '@/platform/haptics';
import { useRecordView } from '@/sync/hooks';

import { AppointmentFields } from './AppointmentFields';
import { BookingFormFooter } from './BookingFormFooter';
import { getTypeDefaults, type BookingFormParams } from './draftDefaults';
import { ServiceField } from './ServiceField';
import { StayFields } from './StayFields';
import { useBookingForm, type SaveOutcome } from './useBookingForm';

const TYPES = ['clinic', 'groom', 'hotel'] as const;

interface BookingEditorProps {
  params: BookingFormParams;
  /** Null for a new booking. */
  original: Booking | null;
}

export function BookingEditor({ params, original }: BookingEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const view = useRecordView();
  const bookingForm = useBookingForm(params, original, leaveAfterSave);
  const { form, draft, booking, updateDraft } = bookingForm;
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);
  const isStay = draft.type === 'hotel';

  function leaveAfterSave(bookingId: string, outcome: SaveOutcome): void {
    playSuccessHaptic();
    toast.show(t(`bookings.form.savedToast.${outcome}`));
    allowLeave();
    // A form that was opened from a slot or a room returns there, where the booking now shows.
    if (original || params.staffId || params.roomId) navigation.goBack();
    else navigation.dispatch(StackActions.replace('BookingDetail', { bookingId }));
  }

  function changeType(type: BookingType): void {
    if (type === draft.type) return;
    const { date } = draft;
    const defaults = getTypeDefaults(view, { type, date, branchId: booking.branchId });
    updateDraft({ ...defaults, type, roomId: null, time: null, endDate: addDaysToDate(date, 1) });
    form.clearErrors();
  }

  return (
    <Screen
      title={t(original ? 'bookings.form.editTitle' : 'bookings.newBooking')}
      width="form"
      footer={<BookingFormFooter bookingForm={bookingForm} />}
    >
      {!original && (
        <SegmentedControl
          label={t('bookings.form.type')}
          options={TYPES.map((value) => ({ value, label: t(`common.serviceCategories.${value}`) }))}
          value={draft.type}
          onChange={changeType}
        />
      )}
      <PetField
        value={draft.petId}
        disabled={original !== null}
        error={form.formState.errors.petId?.message}
        onChange={(petId) => updateDraft({ petId })}
      />
      {isStay && <StayFields bookingForm={bookingForm} />}
      <ServiceField bookingForm={bookingForm} />
      {!isStay && <AppointmentFields bookingForm={bookingForm} />}
      <FormTextField
        control={form.control}
        name="note"
        label={t('common.note')}
        placeholder={t('bookings.form.notePlaceholder')}
        multiline
      />
    </Screen>
  );
}
