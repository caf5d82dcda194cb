import { addDaysToDate, listDates } from '@domain/dates';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton, Row, Touchable } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';
import { colors, radii, shadows, sizes, spacing, useIsWideLayout } from '@/theme';

import { DateLabel } from './DateLabel';
import { DAYS_PER_WEEK, getWeekRange } from './weekLayout';

const CARD_WIDTH = 52;
const CARD_PITCH = CARD_WIDTH + spacing.sm;
const EARLIER_DAY_COUNT = 14;
const LATER_DAY_COUNT = 90;

interface DateStripProps {
  value: string;
  onChange: (date: string) => void;
}

function DateCard({
  date,
  value,
  today,
  style,
  onChange,
}: DateStripProps & { date: string; today: string; style: StyleProp<ViewStyle> }): ReactElement {
  const format = useFormat();
  const isSelected = date === value;
  return (
    <Touchable
      aria-label={format.date(date, 'long')}
      current={isSelected}
      onPress={() => onChange(date)}
      style={[styles.card, date === today && styles.today, isSelected && styles.selected, style]}
    >
      <DateLabel date={date} isToday={date === today} isInverse={isSelected} />
    </Touchable>
  );
}

function ScrollingStrip(props: DateStripProps & { today: string }): ReactElement {
  const { value } = props;
  const list = useRef<FlatList<string>>(null);
  const [anchorDate, setAnchorDate] = useState(value);
  const dates = useMemo(
    () =>
      listDates(
        addDaysToDate(anchorDate, -EARLIER_DAY_COUNT),
        addDaysToDate(anchorDate, LATER_DAY_COUNT),
      ),
    [anchorDate],
  );
  const selectedIndex = dates.indexOf(value);
  if (selectedIndex < 0) setAnchorDate(value);

  // The day before the selected one stays in view.
  const offset = Math.max(selectedIndex - 1, 0) * CARD_PITCH;
  useEffect(() => list.current?.scrollToOffset({ offset }), [offset, anchorDate]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={dates}
      extraData={value}
      keyExtractor={(date) => date}
      initialNumToRender={EARLIER_DAY_COUNT + DAYS_PER_WEEK}
      getItemLayout={(_, index) => ({ length: CARD_PITCH, offset: index * CARD_PITCH, index })}
      onLayout={() => list.current?.scrollToOffset({ offset, animated: false })}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.listContent}
      renderItem={({ item }) => <DateCard {...props} date={item} style={styles.fixedCard} />}
    />
  );
}

export function WeekStepper({
  value,
  onChange,
  children,
}: DateStripProps & { children: ReactElement | ReactElement[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('bookings.calendar.previousWeek')}
        onPress={() => onChange(addDaysToDate(value, -DAYS_PER_WEEK))}
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={t('bookings.calendar.nextWeek')}
        onPress={() => onChange(addDaysToDate(value, DAYS_PER_WEEK))}
      />
    </Row>
  );
}

/** Dates to swipe through on a phone. A mouse cannot swipe, so the wide layout steps by week. */
export function DateStrip(props: DateStripProps): ReactElement {
  const today = useToday();
  const isWide = useIsWideLayout();
  if (!isWide) return <ScrollingStrip {...props} today={today} />;

  const { from, to } = getWeekRange(props.value);
  return (
    <WeekStepper {...props}>
      {listDates(from, to).map((date) => (
        <DateCard key={date} {...props} date={date} today={today} style={styles.flexibleCard} />
      ))}
    </WeekStepper>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  listContent: { paddingLeft: sizes.gutter, paddingRight: sizes.gutter - spacing.sm },
  card: {
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  fixedCard: { width: CARD_WIDTH, marginRight: spacing.sm },
  flexibleCard: { flex: 1 },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
