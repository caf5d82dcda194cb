import { isAwaitingPayment } from '@domain/charges/chargeAmounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChargeDetail } from '@/api/charges';
import { ChargeFacts } from '@/components/clinic/charges/ChargeFacts';
import { WriteOffSheet } from '@/components/clinic/charges/WriteOffSheet';
import { Button, QueryView, Screen, SkeletonCard } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';

export function ChargeDetailScreen({ route }: ScreenProps<'ChargeDetail'>): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const query = useChargeDetail(route.params.chargeId);
  const [isWriteOffOpen, setIsWriteOffOpen] = useState(false);
  const charge = query.data?.charge;
  const canWriteOff = charge && isAwaitingPayment(charge) && can('writeOffCharges');

  return (
    <Screen title={t('clinic.charges.title')} width="form" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCard bodyHeight={240} />}>
        {(detail) => <ChargeFacts detail={detail} />}
      </QueryView>
      {canWriteOff && (
        <Button
          variant="dangerGhost"
          label={t('clinic.writeOff.open')}
          onPress={() => setIsWriteOffOpen(true)}
        />
      )}
      {charge && isWriteOffOpen && (
        <WriteOffSheet charge={charge} onClose={() => setIsWriteOffOpen(false)} />
      )}
    </Screen>
  );
}
