import { getChargeAmount } from '@domain/charges/chargeAmounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Charge } from '@/api/types';
import { IconButton, ListRow, useConfirm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord, useSyncActions } from '@/sync/hooks';

import { ChargeStatusBadge } from './ChargeStatusBadge';

/** Removable while its visit is in progress; afterwards it shows whether it was paid. */
export function ChargeRow({ charge }: { charge: Charge }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { can } = useSession();
  const { enqueueMutation } = useSyncActions();
  const prescription = useRecord('prescription', charge.id);

  const rowProps = {
    title: charge.name,
    value: format.money(getChargeAmount(charge)),
    subtitle: joinDetails([
      charge.kind === 'room' && format.date(charge.businessDate, 'dayMonth'),
      charge.qty !== 1 && `${format.quantity(charge.qty)} × ${format.money(charge.price)}`,
      !charge.billable && prescription?.dosage,
    ]),
  };

  async function removeCharge(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clinic.charges.removeTitle', { name: charge.name }),
      message: t('clinic.charges.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) await enqueueMutation('charge.remove', { id: charge.id });
  }

  if (charge.billable) {
    return (
      <ListRow
        {...rowProps}
        trailing={<ChargeStatusBadge charge={charge} />}
        onPress={() => navigation.navigate('ChargeDetail', { chargeId: charge.id })}
      />
    );
  }
  const removeButton = (
    <IconButton
      variant="plain"
      tone="muted"
      icon="trash-outline"
      label={t('clinic.charges.remove', { name: charge.name })}
      onPress={removeCharge}
    />
  );
  return <ListRow {...rowProps} action={can('examinePets') && removeButton} />;
}
