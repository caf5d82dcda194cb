import { isAwaitingPayment } from '@domain/charges/chargeAmounts';
import { hasVisitEnded } from '@domain/clinic/visitStatus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet } from '@/api/types';
import { Banner, Button, Screen, Stack } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline, useIsPending } from '@/sync/hooks';

import { useVisitCharges } from '../charges/useVisitCharges';
import { VisitBill } from '../charges/VisitBill';
import { ColumnPair } from '../ColumnPair';
import { PatientCard } from '../PatientCard';
import { ExportButton } from '../record/ExportButton';
import type { VisitContent } from '../record/timeline';
import { VisitEntries } from '../record/VisitEntries';
import { VisitFindings } from '../record/VisitFindings';
import { RecordButton } from '../RecordButton';
import { DismissButton } from './DismissButton';

/** A visit that has ended, or one in progress as seen by staff who do not examine. */
export function VisitSummary({ content, pet }: { content: VisitContent; pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const { visit } = content;
  const charges = useVisitCharges(visit.id);
  const isPending = useIsPending(visit.id);
  const isOnline = useIsOnline();
  const canTakePayment = can('sell') && charges.some(isAwaitingPayment);

  return (
    <Screen
      title={t('clinic.visit.title')}
      actions={
        <>
          <ExportButton
            scope="visit"
            pet={pet}
            loadEntries={async () => [{ ...visit, type: 'visit', content }]}
          />
          <RecordButton petId={pet.id} />
        </>
      }
      footer={
        canTakePayment && (
          <ColumnPair
            side={
              <Button
                label={t('clinic.charges.takePayment')}
                onPress={() => navigation.navigate('ReadyToBill')}
              />
            }
          />
        )
      }
    >
      {isPending && !isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('clinic.visit.savedOffline')}
        />
      )}
      <ColumnPair
        main={
          <Stack>
            <PatientCard pet={pet} />
            <VisitFindings content={content} />
          </Stack>
        }
        side={
          <>
            <VisitEntries
              visit={visit}
              noteKind={hasVisitEnded(visit) ? 'correction' : 'note'}
              stored={content}
            />
            <VisitBill charges={charges} />
            <DismissButton visit={visit} />
          </>
        }
      />
    </Screen>
  );
}
