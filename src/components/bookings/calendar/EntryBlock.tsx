import { getTimePart } from '@domain/bookings/wallClock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Booking, Visit } from '@/api/types';
import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { useRecord } from '@/sync/hooks';
import { colors, radii, serviceCategoryTones, spacing, tones, type Tone } from '@/theme';

import { useBookingText } from '../useBookingText';
import type { CalendarEntry } from './calendarEntries';

interface BlockProps {
  /** The lines of text that fit: the pet, then the service, then the status. */
  lineCount: number;
  /** Adds the start time, where the block's position does not show it. */
  showTime?: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

interface BlockContent {
  tone: Tone;
  title: string;
  detail: string;
  status: string | null;
  icon: IconName | null;
  label: string;
}

const STATUS_ICONS: Partial<Record<Booking['status'], IconName>> = {
  checked_in: 'enter-outline',
  in_service: 'paw',
  done: 'checkmark',
};

function Block(props: BlockProps & BlockContent): ReactElement {
  const { tone, title, detail, status, icon, label, lineCount, style, onPress } = props;
  const { tint, solid } = tones[tone];
  const hasStatusLine = lineCount > 2 && status !== null;

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.block, { backgroundColor: tint, borderLeftColor: solid }, style]}
    >
      <Row gap="none">
        <Text flex variant="label" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {icon && !hasStatusLine && <Icon name={icon} size={12} tone={tone} />}
      </Row>
      {lineCount > 1 && (
        <Text variant="caption" tone="muted" numberOfLines={lineCount > 3 ? 2 : 1}>
          {detail}
        </Text>
      )}
      {hasStatusLine && (
        <Text variant="badge" tone={tone} numberOfLines={1}>
          {status}
        </Text>
      )}
    </Touchable>
  );
}

function BookingBlock({ booking, ...props }: BlockProps & { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const text = useBookingText(booking);
  const { hasConflict } = booking;
  const status = hasConflict ? t('bookings.doubleBooked') : text.status;

  return (
    <Block
      {...props}
      tone={hasConflict ? 'error' : serviceCategoryTones[booking.type]}
      title={text.petName}
      detail={props.showTime ? `${getTimePart(booking.start)} ${text.summary}` : text.summary}
      status={hasConflict || booking.status !== 'booked' ? status : null}
      icon={hasConflict ? 'warning' : (STATUS_ICONS[booking.status] ?? null)}
      label={[text.petName, text.summary, text.period, text.resourceName, status].join(', ')}
    />
  );
}

function InpatientBlock({ visit, ...props }: BlockProps & { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const petName = useRecord('pet', visit.petId)?.name ?? t('bookings.unknownPet');
  const detail = t('bookings.inpatient');
  const content = { title: petName, detail, status: null, label: `${petName}, ${detail}` };
  return <Block {...props} {...content} tone="clinic" icon={null} />;
}

export function EntryBlock({
  entry: { source },
  ...props
}: BlockProps & { entry: CalendarEntry }): ReactElement {
  return 'booking' in source ? (
    <BookingBlock {...props} booking={source.booking} />
  ) : (
    <InpatientBlock {...props} visit={source.visit} />
  );
}

const styles = StyleSheet.create({
  block: {
    overflow: 'hidden',
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs + 2,
    paddingRight: spacing.xs,
    borderRadius: radii.sm,
    borderLeftWidth: 3,
    // Parts neighbouring blocks without a gap in which a tap would book the slot beneath.
    boxShadow: `0 0 0 1px ${colors.background}`,
  },
  title: { lineHeight: 18 },
});
