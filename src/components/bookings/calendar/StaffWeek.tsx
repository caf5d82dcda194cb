import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';
import { colors, radii, sizes, spacing } from '@/theme';

import type { CalendarActions } from './calendarActions';
import type { CalendarEntry } from './calendarEntries';
import type { CalendarResource } from './calendarResources';
import { ColumnBoard } from './ColumnBoard';
import { DateLabel } from './DateLabel';
import { EntryBlock } from './EntryBlock';
import { Hatching } from './Hatching';
import { layOutStaffWeek, type WeekCell, type WeekRow } from './weekLayout';

/** A busier cell ends in a count that opens the day, so a week draws a bounded number of blocks. */
const MAX_BLOCKS_PER_CELL = 4;
const BLOCK_GAP = 2;

export interface WeekProps extends CalendarActions {
  dates: readonly string[];
  resources: readonly CalendarResource[];
  entries: readonly CalendarEntry[];
}

function StaffCell({
  cell: { resource, entries, isWorking },
  date,
  blockHeight,
  onBook,
  onOpenDay,
  onOpenEntry,
}: CalendarActions & { cell: WeekCell; date: string; blockHeight: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hiddenCount = entries.length - MAX_BLOCKS_PER_CELL;
  const dateText = format.date(date, 'dayMonth');

  return (
    <View style={styles.cell}>
      {!isWorking && <Hatching style={StyleSheet.absoluteFill} />}
      {entries.slice(0, MAX_BLOCKS_PER_CELL).map((entry) => (
        <EntryBlock
          key={entry.key}
          entry={entry}
          showTime
          lineCount={2}
          style={{ height: blockHeight }}
          onPress={() => onOpenEntry(entry)}
        />
      ))}
      {hiddenCount > 0 && (
        <Touchable onPress={() => onOpenDay(date)} style={styles.remainder}>
          <Text variant="label" tone="brand">
            {t('bookings.calendar.more', { count: hiddenCount })}
          </Text>
        </Touchable>
      )}
      {hiddenCount <= 0 && isWorking && onBook && (
        <Touchable
          aria-label={t('bookings.calendar.bookOn', { name: resource.name, date: dateText })}
          onPress={() => onBook(resource, date)}
          style={styles.remainder}
        >
          <Icon name="add" size={18} color={colors.accent} />
        </Touchable>
      )}
    </View>
  );
}

/** A column per doctor or groomer and a row per day. */
export function StaffWeek({ dates, resources, entries, ...actions }: WeekProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const blockHeight = sizes.touchTarget * Math.max(useWindowDimensions().fontScale, 1);
  const rows = useMemo(
    () => layOutStaffWeek(resources, entries, dates),
    [resources, entries, dates],
  );

  function getRowHeight({ cells }: WeekRow): number {
    const entryCount = Math.max(...cells.map((cell) => cell.entries.length));
    const lineCount = Math.min(entryCount, MAX_BLOCKS_PER_CELL) + 1;
    return lineCount * (blockHeight + BLOCK_GAP) + 2 * spacing.xs;
  }
  const earlierRows = dates.includes(today) ? rows.filter(({ date }) => date < today) : [];

  return (
    <ColumnBoard
      resources={resources}
      onRefresh={actions.onRefresh}
      initialScrollY={earlierRows.reduce((height, row) => height + getRowHeight(row), 0)}
      gutter={rows.map((row) => (
        <Touchable
          key={row.date}
          aria-label={t('bookings.calendar.openDay', { date: format.date(row.date, 'long') })}
          onPress={() => actions.onOpenDay(row.date)}
          style={[styles.row, styles.dateCell, { height: getRowHeight(row) }]}
        >
          <View style={[styles.date, row.date === today && styles.today]}>
            <DateLabel date={row.date} isInverse={row.date === today} />
          </View>
        </Touchable>
      ))}
    >
      {rows.map((row) => (
        <View key={row.date} style={[styles.row, { height: getRowHeight(row) }]}>
          {row.cells.map((cell) => (
            <StaffCell
              key={cell.resource.id}
              {...actions}
              cell={cell}
              date={row.date}
              blockHeight={blockHeight}
            />
          ))}
        </View>
      ))}
    </ColumnBoard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  dateCell: { alignItems: 'flex-start' },
  date: { flex: 1, marginRight: 2, paddingVertical: 3, borderRadius: radii.sm },
  today: { backgroundColor: colors.primary },
  cell: { flex: 1, gap: BLOCK_GAP, marginHorizontal: 2 },
  remainder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
});
