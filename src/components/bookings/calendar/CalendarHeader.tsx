import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import {
  Button,
  DateField,
  Icon,
  IconButton,
  Row,
  SegmentedControl,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';
import { sizes, spacing, useIsWideLayout } from '@/theme';

export type CalendarSpan = 'day' | 'week';

const SPANS = ['day', 'week'] as const;
/** Below this width, in points at the normal text size, the longest month names do not fit. */
const FULL_MONTH_MIN_WIDTH = 380;

interface CalendarHeaderProps {
  date: string;
  span: CalendarSpan;
  onDateChange: (date: string) => void;
  onSpanChange: (span: CalendarSpan) => void;
  onAdd?: () => void;
}

function useMonthTitle(date: string): string {
  const format = useFormat();
  const isWide = useIsWideLayout();
  const { width, fontScale } = useWindowDimensions();
  const isThisYear = date.slice(0, 4) === useToday().slice(0, 4);

  if (isWide) return format.date(date, 'monthYear');
  if (!isThisYear) return format.date(date, 'shortMonthYear');
  return format.date(date, width / fontScale < FULL_MONTH_MIN_WIDTH ? 'shortMonth' : 'month');
}

export function CalendarHeader({
  date,
  span,
  onDateChange,
  onSpanChange,
  onAdd,
}: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const title = useMonthTitle(date);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const closePicker = (): void => setIsPickingDate(false);

  return (
    <Row>
      <Touchable
        aria-label={`${title}: ${t('bookings.calendar.goToDate')}`}
        onPress={() => setIsPickingDate(true)}
        style={styles.title}
      >
        <Text variant="page" role="heading" numberOfLines={1} style={styles.titleText}>
          {title}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
      {isWide && <SyncBadge />}
      <SegmentedControl
        label={t('bookings.calendar.span')}
        options={SPANS.map((value) => ({ value, label: t(`bookings.calendar.spans.${value}`) }))}
        value={span}
        onChange={onSpanChange}
      />
      {onAdd && (
        <IconButton icon="add" variant="primary" label={t('bookings.newBooking')} onPress={onAdd} />
      )}
      <Sheet
        visible={isPickingDate}
        title={t('bookings.calendar.goToDate')}
        onClose={closePicker}
        footer={<Button label={t('common.done')} onPress={closePicker} />}
      >
        <DateField label={t('common.date')} value={date} onChange={onDateChange} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titleText: { flexShrink: 1 },
});
