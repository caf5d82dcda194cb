import type { DoctorFeesInput } from '@domain/charges/doctorFeeInputs';
import type { WriteOffInput } from '@domain/charges/writeOffInput';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';

export type ChargeDetail = Schemas['ChargeDetail'];

export function useChargeDetail(chargeId: string): UseQueryResult<ChargeDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['charge', chargeId],
    queryFn: ({ signal }) =>
      readData(api.GET('/charges/{id}', { params: { path: { id: chargeId } }, signal })),
    meta: { refreshOn: ['charge'] },
  });
}

export function useWriteOffCharge(id: string): UseMutationResult<unknown, Error, WriteOffInput> {
  const api = useApi();
  return useApiMutation((body: WriteOffInput) =>
    api.POST('/charges/{id}/write-off', { params: { path: { id } }, body }),
  );
}

export function useSetDoctorFees(id: string): UseMutationResult<unknown, Error, DoctorFeesInput> {
  const api = useApi();
  return useApiMutation((body: DoctorFeesInput) =>
    api.PATCH('/staff/{id}/fees', { params: { path: { id } }, body }),
  );
}
