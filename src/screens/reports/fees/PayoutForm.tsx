import { payoutInput } from '@domain/cash/cashInputs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useRecordPayout, type DoctorPayables } from '@/api/reports';
import { useAccountOptions } from '@/components/cash/useAccountOptions';
import {
  Avatar,
  Button,
  ErrorBanner,
  FormAmountField,
  FormChipField,
  FormSelectField,
  FormTextField,
  ListCard,
  ListRow,
  Screen,
  SelectField,
  useToast,
  useUnsavedChangesGuard,
  useZodForm,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useOpenShifts } from '@/contexts/useOpenShifts';
import { useFormat } from '@/i18n';
import { useTable } from '@/sync/hooks';

interface PayoutFormProps {
  doctorId: string;
  preferredBranchId?: string;
  payables: DoctorPayables;
}

const payoutForm = payoutInput.omit({ id: true, doctorId: true });

export function PayoutForm({
  doctorId,
  preferredBranchId,
  payables,
}: PayoutFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const navigation = useNavigation();
  const { branch, branches } = useSession();
  const staffTable = useTable('staff');
  const payout = useRecordPayout();
  // One id for every attempt, so that a retry after a lost answer cannot pay twice.
  const [id] = useState(() => createUuid());

  const getOwed = (branchId: string) => payables.byBranch[branchId] ?? 0;
  const getSuggestedAmount = (branchId: string) =>
    getOwed(branchId) > 0 ? getOwed(branchId) : null;
  const initialBranch =
    branches.find(({ id }) => id === preferredBranchId) ??
    branches.find(({ id }) => getOwed(id) > 0) ??
    branch;
  const { control, handleSubmit, setValue, formState } = useZodForm(payoutForm, {
    branchId: initialBranch.id,
    account: 'bank',
    amount: getSuggestedAmount(initialBranch.id),
    shiftId: null,
    note: '',
  });
  const { isDirty, dirtyFields } = formState;
  const { allowLeave } = useUnsavedChangesGuard(isDirty);
  const [branchId, account, amount] = useWatch({
    control,
    name: ['branchId', 'account', 'amount'],
  });
  const openShifts = useOpenShifts(branchId);
  const accountOptions = useAccountOptions();

  function selectBranch(selectedId: string): void {
    setValue('branchId', selectedId);
    setValue('shiftId', null);
    if (!dirtyFields.amount) setValue('amount', getSuggestedAmount(selectedId));
  }

  const save = handleSubmit((values) => {
    const shiftId = values.account === 'cash' ? values.shiftId : null;
    payout.mutate(
      { ...values, id, doctorId, shiftId },
      {
        onSuccess: () => {
          toast.show(t('reports.payout.recorded'));
          allowLeave();
          navigation.goBack();
        },
      },
    );
  });

  const owed = format.money(getOwed(branchId));
  const isOverpaying = amount !== null && amount > getOwed(branchId) && !payout.isPending;

  return (
    <Screen
      title={t('reports.payout.title')}
      width="form"
      footer={
        <>
          <ErrorBanner error={payout.error} />
          <Button label={t('reports.payout.title')} loading={payout.isPending} onPress={save} />
        </>
      }
    >
      <ListCard>
        <ListRow
          title={payables.doctorName}
          leading={<Avatar name={payables.doctorName} tone="clinic" />}
          value={format.money(payables.total)}
          valueCaption={t('reports.payout.owedToday')}
        />
      </ListCard>
      {branches.length > 1 && (
        <SelectField
          label={t('common.branch')}
          options={branches.map(({ id: value, name }) => ({
            value,
            label: name,
            description: t('reports.payout.owedHere', { amount: format.money(getOwed(value)) }),
          }))}
          value={branchId}
          onChange={selectBranch}
        />
      )}
      <FormAmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={t('reports.payout.owedHere', { amount: owed })}
        warning={isOverpaying ? t('reports.payout.exceedsOwed', { amount: owed }) : undefined}
      />
      <FormChipField
        control={control}
        name="account"
        label={t('reports.payout.account')}
        options={accountOptions}
      />
      {account === 'cash' && openShifts.length > 0 && (
        <FormSelectField
          clearable
          control={control}
          name="shiftId"
          label={t('reports.payout.shift')}
          hint={t('reports.payout.shiftHint')}
          options={openShifts.map((shift) => ({
            value: shift.id,
            label: staffTable.get(shift.staffId)?.name ?? '',
            description: format.dateTime(shift.openedAt),
          }))}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        hint={t('common.optional')}
      />
    </Screen>
  );
}
