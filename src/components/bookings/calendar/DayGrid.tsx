import { MINUTES_PER_HOUR, toMinuteOfDay, toTimeOfDay } from '@domain/bookings/wallClock';
import { getDatePart } from '@domain/dates';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/i18n';
import { colors, radii, sizes, spacing, tones, typography } from '@/theme';

import { useWallClockNow } from '../bookingHooks';
import type { CalendarActions } from './calendarActions';
import type { CalendarEntry } from './calendarEntries';
import type { CalendarResource } from './calendarResources';
import { ColumnBoard } from './ColumnBoard';
import { layOutDay, type DayColumn, type DayLayout } from './dayLayout';
import { EntryBlock } from './EntryBlock';
import { Hatching } from './Hatching';
import type { Span } from './lanes';

const POINTS_PER_MINUTE = { rooms: 0.7, staff: 2, max: 4.4 };
const BLOCK_LINE_HEIGHT = 18;
const BLOCK_GAP = 2;

interface DayGridProps extends CalendarActions {
  date: string;
  resources: readonly CalendarResource[];
  entries: readonly CalendarEntry[];
}

interface TimeScale {
  toY(minute: number): number;
  toBox(span: Span): { top: number; height: number };
  lineHeight: number;
}

/** Hours stretch until the shortest slot is large enough for a thumb. */
function createTimeScale({ visibleSpan, columns }: DayLayout, fontScale: number): TimeScale {
  const slotLengths = columns.flatMap(({ resource }) =>
    resource.hours.map(({ slotMin }) => slotMin),
  );
  const touchTargetScale = Math.min(
    sizes.touchTarget / Math.min(...slotLengths),
    POINTS_PER_MINUTE.max,
  );
  const isRooms = columns.every(({ resource }) => resource.type === 'hotel');
  const baseScale = isRooms ? POINTS_PER_MINUTE.rooms : POINTS_PER_MINUTE.staff;
  const scale = Math.max(baseScale * Math.max(fontScale, 1), touchTargetScale);
  const toY = (minute: number): number => (minute - visibleSpan.from) * scale;
  return {
    toY,
    toBox: ({ from, to }) => ({ top: toY(from), height: (to - from) * scale }),
    lineHeight: BLOCK_LINE_HEIGHT * fontScale,
  };
}

function GridColumn({
  column: { resource, blocks, offSpans, freeSpans },
  scale,
  date,
  onBook,
  onOpenEntry,
}: DayGridProps & { column: DayColumn; scale: TimeScale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = resource;

  return (
    <View style={styles.column}>
      {offSpans.map((span) => (
        <Hatching key={span.from} style={[styles.layer, scale.toBox(span)]} />
      ))}
      {onBook &&
        freeSpans.map((span) => {
          const time = resource.type === 'hotel' ? undefined : toTimeOfDay(span.from);
          const label = time
            ? t('bookings.calendar.bookAt', { name, time })
            : t('bookings.calendar.bookOn', { name, date: format.date(date, 'dayMonth') });
          return (
            <Touchable
              key={span.from}
              aria-label={label}
              onPress={() => onBook(resource, date, time)}
              style={[styles.layer, scale.toBox(span)]}
            >
              <View style={styles.freeSlot}>
                <Icon name="add" size={16} color={colors.accentLight} />
              </View>
            </Touchable>
          );
        })}
      {blocks.map(({ entry, laneIndex, laneCount, ...span }) => {
        const { top, height } = scale.toBox(span);
        return (
          <EntryBlock
            key={entry.key}
            entry={entry}
            lineCount={Math.floor(height / scale.lineHeight)}
            onPress={() => onOpenEntry(entry)}
            style={{
              position: 'absolute',
              top: top + BLOCK_GAP,
              height: Math.max(height - BLOCK_GAP - 1, scale.lineHeight + spacing.xs),
              left: `${(100 * laneIndex) / laneCount}%`,
              width: `${100 / laneCount}%`,
            }}
          />
        );
      })}
    </View>
  );
}

export function DayGrid(props: DayGridProps): ReactElement {
  const { date, resources, entries, onRefresh } = props;
  const now = useWallClockNow();
  const layout = useMemo(() => layOutDay(resources, entries, date), [resources, entries, date]);
  const scale = createTimeScale(layout, useWindowDimensions().fontScale);
  const { from, to } = layout.visibleSpan;

  const hourMarks = Array.from(
    { length: (to - from) / MINUTES_PER_HOUR + 1 },
    (_, index) => from + index * MINUTES_PER_HOUR,
  );
  const currentMinute = toMinuteOfDay(now);
  const isNowVisible = getDatePart(now) === date && from <= currentMinute && currentMinute <= to;
  // The label of the current time takes the place of an hour's that it would cover.
  const labelledMarks = hourMarks.filter(
    (minute) =>
      !isNowVisible || Math.abs(scale.toY(minute) - scale.toY(currentMinute)) > BLOCK_LINE_HEIGHT,
  );
  const firstBlockMinute = Math.min(
    ...layout.columns.flatMap(({ blocks }) => blocks.map((block) => block.from)),
  );
  const previousHourMinute = (Math.floor(currentMinute / MINUTES_PER_HOUR) - 1) * MINUTES_PER_HOUR;
  const focusMinute = isNowVisible ? previousHourMinute : firstBlockMinute;

  return (
    <ColumnBoard
      resources={resources}
      onRefresh={onRefresh}
      initialScrollY={Number.isFinite(focusMinute) ? scale.toY(focusMinute) : 0}
      gutter={
        <>
          {labelledMarks.map((minute) => (
            <Text
              key={minute}
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.2}
              style={[styles.hourLabel, { top: scale.toY(minute) }]}
            >
              {toTimeOfDay(minute)}
            </Text>
          ))}
          {isNowVisible && (
            <View style={[styles.nowLabel, { top: scale.toY(currentMinute) }]}>
              <Text variant="badge" tone="inverse" align="center" maxFontSizeMultiplier={1.2}>
                {toTimeOfDay(currentMinute)}
              </Text>
            </View>
          )}
        </>
      }
    >
      <View style={[styles.columns, { height: scale.toY(to) + 1 }]}>
        {hourMarks.map((minute) => (
          <View key={minute} style={[styles.layer, styles.hourLine, { top: scale.toY(minute) }]} />
        ))}
        {layout.columns.map((column) => (
          <GridColumn key={column.resource.id} {...props} column={column} scale={scale} />
        ))}
        {isNowVisible && (
          <View style={[styles.layer, styles.nowLine, { top: scale.toY(currentMinute) - 1 }]} />
        )}
      </View>
    </ColumnBoard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, marginHorizontal: 2 },
  layer: { position: 'absolute', left: 0, right: 0 },
  freeSlot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: BLOCK_GAP,
    marginBottom: 1,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  hourLabel: {
    position: 'absolute',
    left: spacing.xs,
    marginTop: -typography.caption.lineHeight / 2,
  },
  hourLine: { height: 1, backgroundColor: colors.border },
  nowLine: { height: 2, backgroundColor: tones.error.solid, pointerEvents: 'none' },
  nowLabel: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: -9,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: tones.error.solid,
  },
});
