import type { DoctorSlotInput, DoctorSlotsInput } from '@domain/bookings/doctorSlots';
import type { RoomChangesInput, RoomInput } from '@domain/bookings/roomInputs';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Booking, DoctorSlot, Room, Schemas } from './types';
import { useApiMutation } from './useApiMutation';

/** For dates that the local copy no longer holds. */
export function useBookingRangeQuery(
  query: { branchId: string; from: string; to: string },
  enabled: boolean,
): UseQueryResult<Schemas['BookingListResponse']> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', query],
    queryFn: ({ signal }) => readData(api.GET('/bookings', { params: { query }, signal })),
    enabled,
  });
}

export function useBookingQuery(id: string, enabled: boolean): UseQueryResult<Booking> {
  const api = useApi();
  return useQuery({
    queryKey: ['booking', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/bookings/{id}', { params: { path: { id } }, signal })),
    enabled,
  });
}

export function useCreateRoom(): UseMutationResult<Room, Error, RoomInput> {
  const api = useApi();
  return useApiMutation((body: RoomInput) => readData(api.POST('/rooms', { body })));
}

export function useUpdateRoom(id: string): UseMutationResult<Room, Error, RoomChangesInput> {
  const api = useApi();
  return useApiMutation((body: RoomChangesInput) =>
    readData(api.PATCH('/rooms/{id}', { params: { path: { id } }, body })),
  );
}

export function useCreateDoctorSlots(): UseMutationResult<unknown, Error, DoctorSlotsInput> {
  const api = useApi();
  return useApiMutation((body: DoctorSlotsInput) => readData(api.POST('/doctor-slots', { body })));
}

type SlotReplacement = DoctorSlotInput & { id: string };

export function useReplaceDoctorSlot(): UseMutationResult<DoctorSlot, Error, SlotReplacement> {
  const api = useApi();
  return useApiMutation(({ id, ...body }: SlotReplacement) =>
    readData(api.PUT('/doctor-slots/{id}', { params: { path: { id } }, body })),
  );
}

export function useDeleteDoctorSlot(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useApiMutation((id: string) =>
    api.DELETE('/doctor-slots/{id}', { params: { path: { id } } }),
  );
}
