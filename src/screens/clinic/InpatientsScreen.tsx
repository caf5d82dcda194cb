import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClinicQueue } from '@/components/clinic/home/useClinicQueue';
import { InpatientCard } from '@/components/clinic/inpatients/InpatientCard';
import { EmptyState, Grid, Screen } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useSyncActions } from '@/sync/hooks';

export function InpatientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, can } = useSession();
  const { refresh } = useSyncActions();
  const { admitted } = useClinicQueue();
  const walkInAction = {
    label: t('clinic.walkIn.open'),
    onPress: () => navigation.navigate('WalkIn'),
  };

  return (
    <Screen title={t('clinic.board.title')} subtitle={branch.name} onRefresh={refresh}>
      {admitted.length === 0 ? (
        <EmptyState
          icon="bed-outline"
          tone="clinic"
          title={t('clinic.home.empty.admitted')}
          message={t('clinic.board.emptyMessage')}
          action={can('manageBookings') ? walkInAction : undefined}
        />
      ) : (
        <Grid columns={1} wideColumns={3}>
          {admitted.map((visit) => (
            <InpatientCard key={visit.id} visit={visit} />
          ))}
        </Grid>
      )}
    </Screen>
  );
}
