import { useMemo } from 'react';

import { useFormat, type Format } from '@/i18n';
import { createDateFormat } from '@/i18n/dateFormat';
import { useRecord } from '@/sync/hooks';

/** Formats times as the clocks of `branchId` show them, which may not be the active branch. */
export function useBranchFormat(branchId: string): Format {
  const format = useFormat();
  const timeZone = useRecord('branch', branchId)?.timeZone ?? format.timeZone;
  return useMemo(
    () => ({ ...format, ...createDateFormat(format.language, timeZone) }),
    [format, timeZone],
  );
}
