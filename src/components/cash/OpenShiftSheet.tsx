import { calculateCarriedCash } from '@domain/cash/shiftSummary';
import { amountField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { useOpeningBalances } from '@/api/cash';
import { Button, FormAmountField, FormSwitchField, Sheet, useZodForm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useDeviceId, useRecordsBy, useSyncActions } from '@/sync/hooks';

const openingSchema = z.object({ openingCash: amountField, isOpeningBalance: z.boolean() });

export function OpenShiftSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, can } = useSession();
  const { enqueueMutation } = useSyncActions();
  const deviceId = useDeviceId();
  const shifts = useRecordsBy('shift', 'branchId', branch.id);
  const entries = useRecordsBy('cashEntry', 'branchId', branch.id);
  const carriedCash = calculateCarriedCash(
    shifts.filter((shift) => shift.deviceId === deviceId),
    entries,
  );
  const openingBalances = useOpeningBalances(branch.id, { enabled: can('manageCash') }).data;
  const offersOpeningBalance = shifts.length === 0 && openingBalances?.cash === 0;

  const { control, handleSubmit, formState } = useZodForm(openingSchema, {
    openingCash: null,
    isOpeningBalance: true,
  });
  const enteredCash = useWatch({ control, name: 'openingCash' });
  const comparison =
    carriedCash === null
      ? undefined
      : t('cash.opening.carried', { amount: format.money(carriedCash) });

  const openShift = handleSubmit(async ({ openingCash, isOpeningBalance }) => {
    await enqueueMutation('shift.open', { id: createUuid(), branchId: branch.id, openingCash });
    if (offersOpeningBalance && isOpeningBalance && openingCash > 0) {
      await enqueueMutation('cashEntry.addOpeningBalance', {
        id: createUuid(),
        branchId: branch.id,
        account: 'cash',
        amount: openingCash,
      });
    }
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('cash.opening.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('cash.opening.action')} onPress={openShift} />}
    >
      <FormAmountField
        control={control}
        name="openingCash"
        label={t('cash.opening.amount')}
        hint={comparison ?? t('cash.opening.hint')}
        warning={enteredCash !== null && enteredCash !== carriedCash ? comparison : undefined}
      />
      {offersOpeningBalance && (
        <FormSwitchField
          control={control}
          name="isOpeningBalance"
          label={t('cash.opening.asBalance')}
          hint={t('cash.opening.asBalanceHint')}
        />
      )}
    </Sheet>
  );
}
