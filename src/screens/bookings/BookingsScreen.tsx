import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Booking } from '@/api/types';
import { AgendaList } from '@/components/bookings/calendar/AgendaList';
import type { CalendarActions } from '@/components/bookings/calendar/calendarActions';
import { CalendarBoard } from '@/components/bookings/calendar/CalendarBoard';
import { CalendarFilters } from '@/components/bookings/calendar/CalendarFilters';
import { CalendarHeader, type CalendarSpan } from '@/components/bookings/calendar/CalendarHeader';
import { ConflictBanner } from '@/components/bookings/calendar/ConflictBanner';
import { DateStrip, WeekStepper } from '@/components/bookings/calendar/DateStrip';
import {
  useRangeBookings,
  type CalendarView,
} from '@/components/bookings/calendar/useCalendarData';
import { getWeekRange } from '@/components/bookings/calendar/weekLayout';
import { BookingDetail } from '@/components/bookings/detail/BookingDetail';
import { Button, ErrorState, Screen, SectionHeader, SkeletonList, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';
import { useSyncActions } from '@/sync/hooks';
import { colors, radii, shadows, sizes, spacing, useIsWideLayout } from '@/theme';

/** A narrower window needs all of its width for the columns. */
const AGENDA_PANEL_MIN_WIDTH = 1280;

export function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { width } = useWindowDimensions();
  const today = useToday();
  const canBook = useSession().can('manageBookings');
  const { refresh } = useSyncActions();

  // Null follows the clock, so a screen that stays open overnight shows the new day.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [span, setSpan] = useState<CalendarSpan>('day');
  const [view, setView] = useState<CalendarView>(canBook ? 'everyone' : 'list');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const date = chosenDate ?? today;
  const range = span === 'day' ? { from: date, to: date } : getWeekRange(date);
  const { bookings, isLoading, error, refetch } = useRangeBookings(range);

  const selectDate = (nextDate: string): void =>
    setChosenDate(nextDate === today ? null : nextDate);

  function openBooking({ id }: Booking): void {
    if (isWide) setSelectedId(id);
    else navigation.navigate('BookingDetail', { bookingId: id });
  }

  function addBooking(): void {
    const types = { doctors: 'clinic', groomers: 'groom', rooms: 'hotel' };
    const type = view === 'everyone' || view === 'list' ? undefined : types[view];
    navigation.navigate('BookingForm', { date, type });
  }

  const bookResource: CalendarActions['onBook'] = ({ id, type }, bookedDate, time) => {
    const resource = type === 'hotel' ? { roomId: id } : { staffId: id };
    navigation.navigate('BookingForm', { ...resource, type, date: bookedDate, time });
  };

  const actions: CalendarActions = {
    onRefresh: refresh,
    onBook: canBook ? bookResource : undefined,
    onOpenEntry: ({ source }) =>
      'booking' in source
        ? openBooking(source.booking)
        : navigation.navigate('Visit', { visitId: source.visit.id }),
    onOpenDay: (openedDate) => {
      selectDate(openedDate);
      setSpan('day');
    },
  };
  const onAdd = canBook ? addBooking : undefined;

  const agenda = (
    <AgendaList
      bookings={bookings}
      span={span}
      onOpen={openBooking}
      onAdd={onAdd}
      onRefresh={refresh}
    />
  );

  function renderContent(): ReactElement {
    if (isLoading) return <SkeletonList />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (view === 'list') return agenda;
    return <CalendarBoard {...actions} {...range} view={view} bookings={bookings} />;
  }

  function renderSidePanel(): ReactElement | null {
    if (selectedId) {
      const closePanel = (): void => setSelectedId(null);
      return <BookingDetail key={selectedId} bookingId={selectedId} onClose={closePanel} />;
    }
    const hasAgenda = span === 'day' && view !== 'list' && bookings.length > 0;
    if (!hasAgenda || width < AGENDA_PANEL_MIN_WIDTH) return null;
    return (
      <Screen scroll={false} header={<SectionHeader title={format.date(date, 'long')} />}>
        {agenda}
      </Screen>
    );
  }
  const sidePanel = isWide ? renderSidePanel() : null;

  return (
    <View style={styles.panes}>
      <Screen
        title={t('navigation.destinations.Bookings')}
        scroll={false}
        width="full"
        header={
          <CalendarHeader
            date={date}
            span={span}
            onDateChange={selectDate}
            onSpanChange={setSpan}
            onAdd={onAdd}
          />
        }
        toolbar={
          <>
            {span === 'day' ? (
              <DateStrip value={date} onChange={selectDate} />
            ) : (
              <WeekStepper value={date} onChange={selectDate}>
                <Text flex weight="medium" align="center">
                  {format.dateRange(range.from, range.to)}
                </Text>
              </WeekStepper>
            )}
            <CalendarFilters view={view} onChange={setView} />
            <ConflictBanner onOpen={openBooking} />
          </>
        }
      >
        {renderContent()}
        {(today < range.from || today > range.to) && (
          <View style={styles.todayButton}>
            <Button
              size="small"
              variant="secondary"
              icon="today-outline"
              label={t('common.today')}
              onPress={() => setChosenDate(null)}
            />
          </View>
        )}
      </Screen>
      {sidePanel && <View style={styles.sidePanel}>{sidePanel}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: sizes.sidePanel, borderLeftWidth: 1, borderLeftColor: colors.border },
  todayButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.pill,
    ...shadows.raised,
  },
});
