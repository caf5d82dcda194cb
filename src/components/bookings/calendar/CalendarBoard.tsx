import { listDates } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { NoRoomsState } from '@/components/rooms/NoRoomsState';
import { EmptyState } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import type { DateRange } from '../bookingSelection';
import type { CalendarActions } from './calendarActions';
import { DayGrid } from './DayGrid';
import { RoomWeek } from './RoomWeek';
import { StaffWeek } from './StaffWeek';
import { useCalendarColumns, type CalendarView } from './useCalendarData';

interface CalendarBoardProps extends CalendarActions, DateRange {
  view: Exclude<CalendarView, 'list'>;
  bookings: readonly Booking[];
}

/** Draws the day or the week of staff or of rooms. */
export function CalendarBoard({
  view,
  from,
  to,
  bookings,
  ...actions
}: CalendarBoardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const columns = useCalendarColumns(view, bookings);
  const dates = useMemo(() => listDates(from, to), [from, to]);

  if (columns.resources.length === 0) {
    if (view === 'rooms') return <NoRoomsState />;
    const openStaff = {
      label: t('bookings.calendar.openStaff'),
      onPress: () => navigation.navigate('Staff'),
    };
    return (
      <EmptyState
        icon="people-outline"
        title={t(`bookings.calendar.empty.${view}.title`)}
        message={t(`bookings.calendar.empty.${view}.message`)}
        action={can('manageBusiness') ? openStaff : undefined}
      />
    );
  }

  // The key starts each date and view at its own scroll position.
  const key = `${view}:${from}`;
  if (from === to) return <DayGrid key={key} {...actions} {...columns} date={from} />;
  const Week = view === 'rooms' ? RoomWeek : StaffWeek;
  return <Week key={key} {...actions} {...columns} dates={dates} />;
}
