import { branchInput } from '@domain/accountInputs';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateBranch, useUpdateBranch } from '@/api/settings';
import type { Branch } from '@/api/types';
import { TimeZoneField } from '@/components/business/TimeZoneField';
import { Button, ErrorBanner, FormTextField, Sheet, useConfirm, useZodForm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

interface BranchSheetProps {
  /** Omitted for a new branch. */
  branch?: Branch;
  onClose: () => void;
}

export function BranchSheet({ branch, onClose }: BranchSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { timeZone } = useSession().branch;
  const createBranch = useCreateBranch();
  const updateBranch = useUpdateBranch();
  const { control, handleSubmit, formState } = useZodForm(
    branchInput,
    branch ?? { name: '', code: '', address: '', timeZone },
  );
  const closeOnSuccess = { onSuccess: onClose };

  const save = handleSubmit((values) => {
    if (branch) updateBranch.mutate({ ...values, id: branch.id }, closeOnSuccess);
    else createBranch.mutate(values, closeOnSuccess);
  });

  async function deactivateIfConfirmed({ id, name }: Branch): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.branches.deactivateTitle', { name }),
      message: t('settings.branches.deactivateMessage'),
      confirmLabel: t('settings.branches.deactivateConfirm'),
      destructive: true,
    });
    if (isConfirmed) updateBranch.mutate({ id, active: false }, closeOnSuccess);
  }

  return (
    <Sheet
      visible
      title={branch?.name ?? t('settings.branches.add')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <ErrorBanner error={createBranch.error ?? updateBranch.error} />
          <Button
            label={t('common.save')}
            loading={createBranch.isPending || updateBranch.isPending}
            onPress={save}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label={t('account.business.branchName')}
      />
      <FormTextField
        control={control}
        name="code"
        kind="code"
        maxLength={8}
        disabled={Boolean(branch)}
        label={t('account.business.branchCode')}
        hint={t(branch ? 'settings.branches.codeFixed' : 'account.business.branchCodeHint')}
      />
      <FormTextField
        control={control}
        name="address"
        multiline
        label={t('settings.branches.address')}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => <TimeZoneField value={field.value} onChange={field.onChange} />}
      />
      {branch?.active === true && (
        <Button
          variant="dangerGhost"
          label={t('settings.branches.deactivate')}
          onPress={() => deactivateIfConfirmed(branch)}
        />
      )}
      {branch?.active === false && (
        <Button
          variant="secondary"
          label={t('settings.branches.reactivate')}
          onPress={() => updateBranch.mutate({ id: branch.id, active: true }, closeOnSuccess)}
        />
      )}
    </Sheet>
  );
}
