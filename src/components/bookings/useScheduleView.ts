import { useRecordView, useTable } from '@/sync/hooks';
import type { RecordView } from '@/sync/reducers/reducer';

/** The local copy, for use while rendering: a change to what booking rules read re-renders. */
export function useScheduleView(): RecordView {
  useTable('booking');
  useTable('visit');
  useTable('room');
  useTable('item');
  useTable('staff');
  useTable('doctorSlot');
  return useRecordView();
}
