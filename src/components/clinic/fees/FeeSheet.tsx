import { calculateDoctorFee } from '@domain/charges/chargeAmounts';
import { feeRuleInput, type FeeRuleInput } from '@domain/charges/doctorFeeInputs';
import { FEE_TYPES, type FeeType } from '@domain/enums';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSetDoctorFees } from '@/api/charges';
import type { DoctorFee, Item } from '@/api/types';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import {
  Banner,
  Button,
  FormAmountField,
  FormDecimalField,
  SegmentedControl,
  Sheet,
  Text,
  useToast,
  useZodForm,
} from '@/components/ui';
import { useFormat } from '@/i18n';

export interface FeeTarget {
  title: string;
  services: readonly Item[];
  /** The doctor's present fees for `services`. */
  fees: readonly DoctorFee[];
}

interface FeeSheetProps extends FeeTarget {
  doctorId: string;
  onClose: () => void;
}

export function FeeSheet({
  doctorId,
  title,
  services,
  fees,
  onClose,
}: FeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const setFees = useSetDoctorFees(doctorId);
  const service = services.length === 1 ? services[0] : undefined;
  const fee = service && fees[0];
  const { control, handleSubmit, reset, formState } = useZodForm(feeRuleInput, {
    feeType: fee?.feeType ?? 'percent',
    value: fee?.value ?? null,
  });
  const [feeType, value] = useWatch({ control, name: ['feeType', 'value'] });

  async function saveRule(rule: FeeRuleInput | null): Promise<void> {
    await setFees.mutateAsync({ serviceIds: services.map(({ id }) => id), rule });
    toast.show(t('common.saved'));
    onClose();
  }

  const typedRule = feeRuleInput.safeParse({ feeType, value }).data;
  const earnedFee =
    service && typedRule && calculateDoctorFee(typedRule, { qty: 1, price: service.price });
  const price = service && format.money(service.price);
  const fieldProps = {
    control,
    name: 'value',
    label: t('clinic.fees.fee'),
    hint: earnedFee ? t('clinic.fees.preview', { fee: format.money(earnedFee), price }) : undefined,
    warning:
      earnedFee && earnedFee > service.price ? t('clinic.fees.exceedsPrice', { price }) : undefined,
  } as const;

  return (
    <Sheet
      visible
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <OnlineSubmitButton label={t('common.save')} onPress={handleSubmit(saveRule)} />
          {fee && (
            <Button
              variant="dangerGhost"
              label={t('clinic.fees.remove')}
              disabled={setFees.isPending}
              onPress={() => saveRule(null)}
            />
          )}
        </>
      }
    >
      <SegmentedControl<FeeType>
        label={t('clinic.fees.type')}
        options={FEE_TYPES.map((type) => ({ value: type, label: t(`clinic.fees.types.${type}`) }))}
        value={feeType}
        onChange={(type) => reset({ feeType: type, value: null })}
      />
      {feeType === 'fixed' ? (
        <FormAmountField {...fieldProps} />
      ) : (
        <FormDecimalField {...fieldProps} suffix="%" />
      )}
      {!service && fees.length > 0 && (
        <Banner tone="warning" message={t('clinic.fees.replaces', { count: fees.length })} />
      )}
      <Text variant="caption" tone="muted">
        {t('clinic.fees.frozen')}
      </Text>
    </Sheet>
  );
}
