import { compareByName } from '@domain/compare';
import { addDaysToDate, getWeekday } from '@domain/dates';
import { BOOKING_TYPES, type BookingType } from '@domain/enums';
import { dateField, timeOfDayField } from '@domain/fields';
import type { RecordOf } from '@domain/records';

import type { BookingsParamList } from '@/navigation/features/bookings';
import type { RecordView } from '@/sync/reducers/reducer';

import { getWorkingHours, listBookableStaff } from '../calendar/calendarResources';
import type { BookingDraft } from './bookingDraft';

export type BookingFormParams = NonNullable<BookingsParamList['BookingForm']>;

export function listBookableServices(view: RecordView, type: BookingType): RecordOf<'item'>[] {
  return view
    .listBy('item', 'type', 'service')
    .filter((service) => service.serviceCategory === type && !service.archived)
    .sort(compareByName);
}

/** Chooses someone who works on `date`, and the service when there is only one. */
export function getTypeDefaults(
  view: RecordView,
  { type, date, branchId }: { type: BookingType; date: string; branchId: string },
): Pick<BookingDraft, 'serviceId' | 'staffId'> {
  if (type === 'hotel') return { serviceId: null, staffId: null };

  const [firstService, ...otherServices] = listBookableServices(view, type);
  const slots = view.listBy('doctorSlot', 'branchId', branchId);
  const staff = listBookableStaff(view.list('staff'), type, branchId);
  const workingStaff = staff.filter(({ id }) =>
    getWorkingHours(type, id, slots).some((hours) => hours.weekday === getWeekday(date)),
  );
  return {
    serviceId: firstService && otherServices.length === 0 ? firstService.id : null,
    staffId: (workingStaff[0] ?? staff[0])?.id ?? null,
  };
}

/** The first type that the branch can take, so that a salon or a hotel does not start at Clinic. */
function getDefaultType(view: RecordView, branchId: string): BookingType {
  if (view.listBy('doctorSlot', 'branchId', branchId).length > 0) return 'clinic';
  if (listBookableServices(view, 'groom').length > 0) return 'groom';
  return view.listBy('room', 'branchId', branchId).length > 0 ? 'hotel' : 'clinic';
}

/** `params` come from a URL, so a malformed one is ignored. */
export function buildNewDraft(
  view: RecordView,
  params: BookingFormParams,
  { branchId, today }: { branchId: string; today: string },
): BookingDraft {
  const type = BOOKING_TYPES.find((name) => name === params.type) ?? getDefaultType(view, branchId);
  const date = dateField.safeParse(params.date).data ?? today;
  const { serviceId, staffId } = getTypeDefaults(view, { type, date, branchId });
  return {
    type,
    petId: view.get('pet', params.petId ?? '')?.id ?? null,
    serviceId,
    staffId: view.get('staff', params.staffId ?? '')?.id ?? staffId,
    roomId: view.get('room', params.roomId ?? '')?.id ?? null,
    date,
    time: timeOfDayField.safeParse(params.time).data ?? null,
    endDate: addDaysToDate(date, 1),
    note: '',
  };
}
