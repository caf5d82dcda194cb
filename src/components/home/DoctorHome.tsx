import { isActiveBooking } from '@domain/bookings/bookingStatus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTodayBookings } from '@/components/bookings/bookingHooks';
import { QueueRow } from '@/components/clinic/home/QueueRow';
import { useClinicQueue } from '@/components/clinic/home/useClinicQueue';
import { Columns, Grid, ListCard, SectionHeader, Stack, StatTile } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { Agenda } from './Agenda';
import { AttentionList } from './AttentionList';
import type { HomeScope } from './useBranchRecords';
import { WorkloadCard } from './WorkloadCard';

export function DoctorHome({ branchIds }: HomeScope): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { staff } = useSession();
  const { waiting, open, admitted } = useClinicQueue();
  const bookings = useTodayBookings().filter((booking) => booking.staffId === staff.id);
  const patients = [...open, ...waiting].filter(
    ({ doctorId }) => doctorId === null || doctorId === staff.id,
  );

  return (
    <Columns
      main={
        <>
          <WorkloadCard bookings={bookings} />
          <Grid>
            <StatTile
              icon="hourglass-outline"
              tone="clinic"
              label={t('dashboard.clinic.waiting')}
              value={t('dashboard.clinic.pets', { count: waiting.length })}
              onPress={() => navigate('Clinic')}
            />
            <StatTile
              icon="bed-outline"
              tone="hotel"
              label={t('dashboard.clinic.admitted')}
              value={t('dashboard.clinic.pets', { count: admitted.length })}
              onPress={() => navigate('Inpatients')}
            />
          </Grid>
          {patients.length > 0 && (
            <Stack gap="sm">
              <SectionHeader title={t('dashboard.clinic.patients')} />
              <ListCard>
                {patients.map((visit) => (
                  <QueueRow key={visit.id} visit={visit} />
                ))}
              </ListCard>
            </Stack>
          )}
        </>
      }
      side={
        <>
          <AttentionList branchIds={branchIds} />
          <Agenda title={t('dashboard.agenda.own')} bookings={bookings.filter(isActiveBooking)} />
        </>
      }
    />
  );
}
