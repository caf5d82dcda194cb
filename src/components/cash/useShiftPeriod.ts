import type { Shift } from '@/api/types';
import { useBranchFormat } from '@/components/receipt/useBranchFormat';

/** Such as "11 Jan 2027, 08:30–21:00". The closing date appears only when it differs. */
export function useShiftPeriod({ branchId, openedAt, closedAt }: Shift): string {
  const format = useBranchFormat(branchId);
  const start = format.dateTime(openedAt);
  if (!closedAt) return start;

  const isSameDay = format.date(openedAt) === format.date(closedAt);
  return isSameDay
    ? `${start}–${format.time(closedAt)}`
    : `${start} – ${format.dateTime(closedAt)}`;
}
