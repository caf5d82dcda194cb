import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Row, ScrollRow } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useIsWideLayout } from '@/theme';

import type { CalendarView } from './useCalendarData';

const ALL_VIEWS = ['everyone', 'doctors', 'groomers', 'rooms', 'list'] as const;

interface CalendarFiltersProps {
  view: CalendarView;
  onChange: (view: CalendarView) => void;
}

export function CalendarFilters({ view, onChange }: CalendarFiltersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const isWide = useIsWideLayout();
  const toOption = (value: CalendarView): { value: CalendarView; label: string } => ({
    value,
    label: t(`bookings.calendar.views.${value}`),
  });
  const ownCalendar = { ...toOption('everyone'), label: t('bookings.calendar.ownCalendar') };
  const options = can('manageBookings')
    ? ALL_VIEWS.map(toOption)
    : [toOption('list'), ownCalendar, toOption('rooms')];

  const chips = (
    <>
      <ChipRow
        wrap
        label={t('bookings.calendar.view')}
        options={options}
        value={view}
        onChange={onChange}
      />
      {can('manageBusiness') && (
        <Chip
          icon="time-outline"
          label={t('bookings.slots.title')}
          onPress={() => navigation.navigate('DoctorSlots')}
        />
      )}
    </>
  );
  return isWide ? (
    <Row wrap justify="space-between">
      {chips}
    </Row>
  ) : (
    <ScrollRow>{chips}</ScrollRow>
  );
}
