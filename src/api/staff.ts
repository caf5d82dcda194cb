import type { InviteInput, StaffChanges } from '@domain/staffInputs';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';

export type Invite = Schemas['Invite'];

export function useInvites(): UseQueryResult<Invite[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['invites'],
    queryFn: async ({ signal }) => (await readData(api.GET('/invites', { signal }))).invites,
    // An accepted invite arrives as a new staff record.
    meta: { refreshOn: ['staff'] },
  });
}

export function useCreateInvite(): UseMutationResult<Invite, Error, InviteInput> {
  const api = useApi();
  return useApiMutation((body) => readData(api.POST('/invites', { body })));
}

export function useResendInvite(id: string): UseMutationResult<Invite, Error, void> {
  const api = useApi();
  return useApiMutation(() =>
    readData(api.POST('/invites/{id}/resend', { params: { path: { id } } })),
  );
}

export function useRevokeInvite(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useApiMutation(() => api.POST('/invites/{id}/revoke', { params: { path: { id } } }));
}

export function useUpdateStaff(id: string): UseMutationResult<unknown, Error, StaffChanges> {
  const api = useApi();
  return useApiMutation((body) => api.PATCH('/staff/{id}', { params: { path: { id } }, body }));
}
