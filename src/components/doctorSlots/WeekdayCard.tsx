import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DoctorSlot } from '@/api/types';
import { formatHours } from '@/components/bookings/useBookingText';
import { Card, Icon, IconButton, Row, Stack, Text, Touchable } from '@/components/ui';
import { useTable } from '@/sync/hooks';
import { radii, sizes, spacing, tones } from '@/theme';

import { useWeekdayFormatter, type Weekday } from './weekdays';

interface WeekdayCardProps {
  weekday: Weekday;
  slots: readonly DoctorSlot[];
  onAdd: () => void;
  onCopy: () => void;
  onEdit: (slot: DoctorSlot) => void;
}

export function WeekdayCard({
  weekday,
  slots,
  onAdd,
  onCopy,
  onEdit,
}: WeekdayCardProps): ReactElement {
  const { t } = useTranslation();
  const formatWeekday = useWeekdayFormatter();
  const branches = useTable('branch');
  const name = formatWeekday(weekday);

  return (
    <Card grow gap="xs" padding="sm" aria-label={name}>
      <Row gap="none" style={styles.header}>
        <Text flex variant="card">
          {name}
        </Text>
        {slots.length > 0 ? (
          <IconButton
            icon="copy-outline"
            variant="plain"
            tone="brand"
            label={t('bookings.slots.copy', { weekday: name })}
            onPress={onCopy}
          />
        ) : (
          <Text variant="label" weight="regular" tone="muted">
            {t('bookings.slots.dayOff')}
          </Text>
        )}
        <IconButton
          icon="add"
          variant="plain"
          tone="brand"
          label={t('bookings.slots.add', { weekday: name })}
          onPress={onAdd}
        />
      </Row>
      {slots.map((slot) => (
        <Touchable key={slot.id} onPress={() => onEdit(slot)} style={styles.slot}>
          <Stack flex gap="none">
            <Text weight="medium">{formatHours(slot)}</Text>
            <Text variant="caption" tone="clinic">
              {t('bookings.slots.summary', {
                slotMin: slot.slotMin,
                branchName: branches.get(slot.branchId)?.name,
              })}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={16} tone="clinic" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.sm },
  slot: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    borderLeftWidth: 3,
    borderLeftColor: tones.clinic.solid,
    backgroundColor: tones.clinic.tint,
  },
});
