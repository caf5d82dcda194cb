import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTodayBookings } from '@/components/bookings/bookingHooks';
import { Columns, Grid } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { Agenda } from './Agenda';
import { AttentionList } from './AttentionList';
import { BookingsCard } from './BookingsCard';
import { LowStockTile } from './LowStockTile';
import { OpeningBalanceBanner } from './OpeningBalanceBanner';
import { RoomsTile } from './RoomsTile';
import { SalesCard } from './SalesCard';
import { SetupSteps } from './SetupSteps';
import { ShiftBanner } from './ShiftBanner';
import type { HomeScope } from './useBranchRecords';

/** The home of Owners and cashiers. */
export function SalesHome({ branchIds }: HomeScope): ReactElement {
  const { t } = useTranslation();
  const { branch, can } = useSession();
  const arrivals = useTodayBookings().filter((booking) => booking.status === 'booked');

  return (
    <Columns
      main={
        <>
          <SalesCard branchIds={branchIds} />
          {!can('manageBusiness') && <ShiftBanner />}
          <Grid>
            <RoomsTile branchIds={branchIds} />
            <LowStockTile branchIds={branchIds} />
          </Grid>
          <BookingsCard branchIds={branchIds} />
          {can('manageCash') && <OpeningBalanceBanner />}
          <AttentionList branchIds={branchIds} />
        </>
      }
      side={
        <>
          {can('manageBusiness') && <SetupSteps />}
          <Agenda
            title={t('dashboard.agenda.arrivals', { branch: branch.name })}
            bookings={arrivals}
          />
        </>
      }
    />
  );
}
