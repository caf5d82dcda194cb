import { CASH_ACCOUNTS } from '@domain/enums';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChipField, FormSelectField } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecordsBy, useTable } from '@/sync/hooks';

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
    ...CASH_ACCOUNTS.map((value) => ({ value, label: t(`common.accounts.${value}`) })),
  ];
  const shiftOptions = useRecordsBy('shift', 'branchId', branchId)
    .filter((shift) => shift.closedAt === null)
    .map((shift) => ({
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
