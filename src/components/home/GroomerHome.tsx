import { isActiveBooking } from '@domain/bookings/bookingStatus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTodayBookings } from '@/components/bookings/bookingHooks';
import { useRoomOccupancy } from '@/components/rooms/useRoomOccupancy';
import { Columns, Grid, StatTile } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { Agenda } from './Agenda';
import { AttentionList } from './AttentionList';
import { RoomsTile } from './RoomsTile';
import type { HomeScope } from './useBranchRecords';
import { WorkloadCard } from './WorkloadCard';

export function GroomerHome({ branchIds }: HomeScope): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff } = useSession();
  const { arrivals, departures } = useRoomOccupancy();
  const bookings = useTodayBookings().filter((booking) => booking.staffId === staff.id);

  return (
    <Columns
      main={
        <>
          <WorkloadCard bookings={bookings} />
          <Grid>
            <RoomsTile branchIds={branchIds} />
            <StatTile
              icon="log-in-outline"
              tone="hotel"
              label={t('dashboard.rooms.arriving')}
              value={t('dashboard.clinic.pets', { count: arrivals.length })}
              caption={t('common.today')}
              onPress={() => navigation.navigate('Rooms')}
            />
          </Grid>
          <Agenda title={t('dashboard.agenda.own')} bookings={bookings.filter(isActiveBooking)} />
        </>
      }
      side={
        <>
          <AttentionList branchIds={branchIds} />
          <Agenda title={t('dashboard.agenda.hotel')} bookings={[...departures, ...arrivals]} />
        </>
      }
    />
  );
}
