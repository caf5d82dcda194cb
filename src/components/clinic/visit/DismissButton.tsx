import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api/types';
import { Button, useConfirm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useSyncActions } from '@/sync/hooks';

/** Shown only while the pet is waiting. */
export function DismissButton({
  visit,
}: {
  visit: Pick<Visit, 'id' | 'status' | 'startedAt'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { can } = useSession();
  const { enqueueMutation } = useSyncActions();
  if (visit.status !== 'open' || visit.startedAt || !can('manageBookings')) return null;

  async function dismiss(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clinic.visit.dismissTitle'),
      message: t('clinic.visit.dismissMessage'),
      confirmLabel: t('clinic.visit.dismissConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await enqueueMutation('visit.dismiss', { id: visit.id });
    navigation.goBack();
  }

  return <Button variant="dangerGhost" label={t('clinic.record.dismissed')} onPress={dismiss} />;
}
