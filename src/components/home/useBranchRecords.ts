import type { RecordOf } from '@domain/records';
import { useMemo } from 'react';

import { useRecords } from '@/sync/hooks';

export interface HomeScope {
  /** The active branch, or all of them. */
  branchIds: readonly string[];
}

export function useBranchRecords<
  Type extends 'booking' | 'charge' | 'room' | 'sale' | 'shift' | 'stock' | 'visit',
>(type: Type, branchIds: readonly string[]): RecordOf<Type>[] {
  const records = useRecords(type);
  return useMemo(
    () => records.filter((record) => branchIds.includes(record.branchId)),
    [records, branchIds],
  );
}
