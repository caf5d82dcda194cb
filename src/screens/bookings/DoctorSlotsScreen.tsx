import { compareByName } from '@domain/compare';
import { isPractisingDoctor, worksInBranch } from '@domain/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Staff } from '@/api/types';
import { DoctorWeek } from '@/components/doctorSlots/DoctorWeek';
import { Banner, ChipRow, EmptyState, Screen } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';
import { useIsOnline, useRecords, useSyncActions } from '@/sync/hooks';

export function DoctorSlotsScreen({ navigation, route }: ScreenProps<'DoctorSlots'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { refresh } = useSyncActions();
  const [staffId, setStaffId] = useState(route.params?.staffId);
  const { branch } = useSession();
  // The doctors of the active branch come first.
  const getRank = (staff: Staff): number => (worksInBranch(staff, branch.id) ? 0 : 1);
  const doctors = useRecords('staff')
    .filter((staff) => staff.active && isPractisingDoctor(staff))
    .sort((first, second) => getRank(first) - getRank(second) || compareByName(first, second));
  const doctor = doctors.find(({ id }) => id === staffId) ?? doctors[0];

  if (!doctor) {
    return (
      <Screen title={t('bookings.slots.title')}>
        <EmptyState
          icon="medkit-outline"
          tone="clinic"
          title={t('bookings.slots.emptyTitle')}
          message={t('bookings.calendar.empty.doctors.message')}
          action={{
            label: t('bookings.calendar.openStaff'),
            onPress: () => navigation.navigate('Staff'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('bookings.slots.title')}
      onRefresh={refresh}
      toolbar={
        <ChipRow
          label={t('bookings.resources.clinic')}
          options={doctors.map(({ id, name }) => ({ value: id, label: name }))}
          value={doctor.id}
          onChange={setStaffId}
        />
      }
    >
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('bookings.slots.offline')} />
      )}
      <DoctorWeek key={doctor.id} doctor={doctor} />
    </Screen>
  );
}
