import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdmittedRow } from '@/components/clinic/home/AdmittedRow';
import { PatientRow } from '@/components/clinic/home/PatientRow';
import { QueueRow } from '@/components/clinic/home/QueueRow';
import { QueueSection } from '@/components/clinic/home/QueueSection';
import { useClinicQueue } from '@/components/clinic/home/useClinicQueue';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { EmptyState, Grid, IconButton, Screen } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useSyncActions } from '@/sync/hooks';

export function ClinicScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { branch, can } = useSession();
  const { refresh } = useSyncActions();
  const { waiting, open, admitted, readyToBill } = useClinicQueue();

  const isEmpty = [waiting, open, admitted, readyToBill].every((rows) => rows.length === 0);
  const walkInAction = can('manageBookings')
    ? { label: t('clinic.walkIn.open'), onPress: () => navigation.navigate('WalkIn') }
    : undefined;
  const billAction = {
    label: t('clinic.charges.takePayment'),
    onPress: () => navigation.navigate('ReadyToBill'),
  };

  return (
    <Screen
      title={t('navigation.destinations.Clinic')}
      subtitle={branch.name}
      actions={
        <>
          <SyncBadge />
          {walkInAction && <IconButton icon="add" variant="primary" {...walkInAction} />}
        </>
      }
      onRefresh={refresh}
    >
      {isEmpty ? (
        <EmptyState
          icon="medkit-outline"
          tone="clinic"
          title={t('clinic.home.emptyTitle')}
          message={t('clinic.home.emptyMessage')}
          action={walkInAction && { ...walkInAction, icon: 'add' }}
        />
      ) : (
        <Grid columns={1} wideColumns={2} gap="xl">
          <QueueSection
            stage="waiting"
            rows={waiting}
            renderRow={(visit) => <QueueRow key={visit.id} visit={visit} />}
          />
          <QueueSection
            stage="open"
            rows={open}
            renderRow={(visit) => <QueueRow key={visit.id} visit={visit} />}
          />
          <QueueSection
            stage="admitted"
            rows={admitted}
            renderRow={(visit) => <AdmittedRow key={visit.id} visit={visit} />}
            action={{
              label: t('clinic.board.title'),
              onPress: () => navigation.navigate('Inpatients'),
            }}
          />
          <QueueSection
            stage="readyToBill"
            rows={readyToBill}
            renderRow={({ visitId, petId, businessDate, total }) => (
              <PatientRow
                key={visitId}
                visitId={visitId}
                petId={petId}
                details={[format.date(businessDate, 'dayMonth')]}
                value={format.money(total)}
              />
            )}
            action={can('sell') && readyToBill.length > 0 ? billAction : undefined}
          />
        </Grid>
      )}
    </Screen>
  );
}
