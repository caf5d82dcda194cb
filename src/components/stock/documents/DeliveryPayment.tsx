import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountOptions } from '@/components/cash/useAccountOptions';
import { FormChipField, FormSelectField } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useOpenShifts } from '@/contexts/useOpenShifts';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useTable } from '@/sync/hooks';

import type { DeliveryForm } from './deliveryFormModel';

interface DeliveryPaymentProps {
  form: DeliveryForm;
  branchId: string;
}

export function DeliveryPayment({ form, branchId }: DeliveryPaymentProps): ReactElement {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { can } = useSession();
  const staffTable = useTable('staff');
  const { control } = form;
  const account = useWatch({ control, name: 'account' });

  const accountOptions = [
    { value: 'none', label: t('stock.delivery.unpaid') },
    ...useAccountOptions(),
  ];
  const shiftOptions = useOpenShifts(branchId).map((shift) => ({
    value: shift.id,
    label: joinDetails([staffTable.get(shift.staffId)?.name, dateTime(shift.openedAt)]),
  }));

  return (
    <>
      <FormChipField
        control={control}
        name="account"
        label={t('stock.delivery.payment')}
        hint={t(account === 'none' ? 'stock.delivery.unpaidHint' : 'stock.delivery.paidHint')}
        options={accountOptions}
      />
      {account === 'cash' && can('manageCash') && shiftOptions.length > 0 && (
        <FormSelectField
          clearable
          control={control}
          name="shiftId"
          label={t('stock.delivery.drawer')}
          hint={t('stock.delivery.drawerHint')}
          options={shiftOptions}
        />
      )}
    </>
  );
}
