import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row, Text, Touchable, VirtualList } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';
import { colors, radii, sizes, spacing, useIsWideLayout } from '@/theme';

import { DateLabel } from './DateLabel';
import { EntryBlock } from './EntryBlock';
import type { WeekProps } from './StaffWeek';
import { DAYS_PER_WEEK, layOutRoomWeek, type RoomTrack } from './weekLayout';

const NAME_WIDTH = 160;
const BAR_INSET = 2;

function toPercent(nightCount: number): `${number}%` {
  return `${(100 * nightCount) / DAYS_PER_WEEK}%`;
}

function Track({
  track: { resource, bars, laneCount, freeDates },
  dates,
  today,
  onBook,
  onOpenEntry,
}: WeekProps & { track: RoomTrack; today: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWideLayout();
  const laneHeight = sizes.button * Math.max(useWindowDimensions().fontScale, 1);
  const { name } = resource;

  return (
    <View style={[styles.room, isWide && styles.wideRoom]}>
      <Text variant="label" numberOfLines={isWide ? 2 : 1} style={isWide && styles.wideName}>
        {name}
      </Text>
      <View style={[styles.track, isWide && styles.fill, { height: laneCount * laneHeight }]}>
        {dates.map((date) => {
          const nightStyle = [styles.night, date === today && styles.tonight];
          if (!onBook || !freeDates.includes(date)) return <View key={date} style={nightStyle} />;
          return (
            <Touchable
              key={date}
              aria-label={t('bookings.calendar.bookOn', {
                name,
                date: format.date(date, 'dayMonth'),
              })}
              onPress={() => onBook(resource, date)}
              style={nightStyle}
            />
          );
        })}
        {bars.map(({ entry, from, to, laneIndex, startsEarlier, endsLater }) => (
          <EntryBlock
            key={entry.key}
            entry={entry}
            lineCount={2}
            onPress={() => onOpenEntry(entry)}
            style={[
              styles.bar,
              startsEarlier && styles.openStart,
              endsLater && styles.openEnd,
              { left: toPercent(from), width: toPercent(to - from) },
              { top: laneIndex * laneHeight + BAR_INSET, height: laneHeight - 2 * BAR_INSET },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

/** A track per room and a column per night. */
export function RoomWeek(props: WeekProps): ReactElement {
  const { dates, resources, entries, onRefresh } = props;
  const today = useToday();
  const isWide = useIsWideLayout();
  const tracks = useMemo(
    () => layOutRoomWeek(resources, entries, dates),
    [resources, entries, dates],
  );

  return (
    <View style={styles.fill}>
      <Row gap="none" style={[styles.header, isWide && { marginLeft: NAME_WIDTH }]}>
        {dates.map((date) => (
          <View key={date} style={[styles.date, date === today && styles.today]}>
            <DateLabel date={date} isInverse={date === today} />
          </View>
        ))}
      </Row>
      <VirtualList
        variant="spaced"
        items={tracks}
        getKey={(track) => track.resource.id}
        onRefresh={onRefresh}
        renderItem={(track) => <Track {...props} track={track} today={today} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: spacing.sm },
  date: { flex: 1, paddingVertical: 3, borderRadius: radii.sm },
  today: { backgroundColor: colors.primary },
  room: { gap: 2 },
  wideRoom: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  wideName: { width: NAME_WIDTH, paddingRight: spacing.md },
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  night: { flex: 1, borderRightWidth: 1, borderRightColor: colors.divider },
  tonight: { backgroundColor: colors.tintLight },
  bar: { position: 'absolute' },
  openStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0, borderLeftWidth: 0 },
  openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
