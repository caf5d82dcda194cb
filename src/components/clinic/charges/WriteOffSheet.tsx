import { getChargeAmount } from '@domain/charges/chargeAmounts';
import { writeOffInput } from '@domain/charges/writeOffInput';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteOffCharge } from '@/api/charges';
import type { Charge } from '@/api/types';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { FormTextField, Sheet, Text, useZodForm } from '@/components/ui';
import { useFormat } from '@/i18n';

interface WriteOffSheetProps {
  charge: Charge;
  onClose: () => void;
}

export function WriteOffSheet({ charge, onClose }: WriteOffSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const writeOff = useWriteOffCharge(charge.id);
  const { control, handleSubmit, formState } = useZodForm(writeOffInput, { reason: '' });
  const submit = handleSubmit(async (values) => {
    await writeOff.mutateAsync(values);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('clinic.writeOff.title', { name: charge.name })}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <OnlineSubmitButton
          variant="danger"
          label={t('clinic.writeOff.confirm', { amount: format.money(getChargeAmount(charge)) })}
          onPress={submit}
        />
      }
    >
      <Text tone="muted">{t(`clinic.writeOff.consequences.${charge.kind}`)}</Text>
      <FormTextField control={control} name="reason" label={t('clinic.writeOff.reason')} />
    </Sheet>
  );
}
