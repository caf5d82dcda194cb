import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoctorPayables } from '@/api/reports';
import { QueryView, Screen, SkeletonCard } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/contexts/SessionContext';

import { PayoutForm } from './PayoutForm';

export function DoctorPayoutScreen({ route }: ScreenProps<'DoctorPayout'>): ReactElement {
  const { t } = useTranslation();
  const { branches } = useSession();
  const { doctorId, branchId } = route.params;
  // Today's balance, whatever period the report showed: a later payout may have settled that one.
  const payables = useDoctorPayables(
    doctorId,
    useToday(),
    branches.map(({ id }) => id),
  );

  if (payables.data) {
    return <PayoutForm doctorId={doctorId} preferredBranchId={branchId} payables={payables.data} />;
  }
  return (
    <Screen title={t('reports.payout.title')} width="form">
      <QueryView query={payables} skeleton={<SkeletonCard bodyHeight={280} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
