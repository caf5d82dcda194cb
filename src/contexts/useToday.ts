import { toBusinessDate } from '@domain/dates';
import { useMemo } from 'react';

import { useNow } from '@/sync/hooks';

import { useSession } from './SessionContext';

/** The active branch's calendar date. */
export function useToday(): string {
  const now = useNow();
  const { timeZone } = useSession().branch;
  return useMemo(() => toBusinessDate(now, timeZone), [now, timeZone]);
}
