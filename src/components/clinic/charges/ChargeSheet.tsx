import { getChargeAmount } from '@domain/charges/chargeAmounts';
import { idField, noteField, qtyField } from '@domain/fields';
import { isPractisingDoctor } from '@domain/permissions';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { Pet, Visit } from '@/api/types';
import {
  Button,
  FormDecimalField,
  FormSelectField,
  FormTextField,
  KeyValueRow,
  Sheet,
  useZodForm,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useSyncActions } from '@/sync/hooks';

import { PatientAlerts } from '../PatientAlerts';
import { useDoctorOptions } from '../useDoctorOptions';
import { MEDICINE_KINDS, TREATMENT_KINDS, useChargeableItems } from './useChargeableItems';

const treatmentSchema = z.object({
  itemId: idField,
  qty: qtyField,
  dosage: noteField,
  doctorId: idField.nullable(),
});

const MODES = {
  treatment: { kinds: TREATMENT_KINDS, schema: treatmentSchema },
  prescription: {
    kinds: MEDICINE_KINDS,
    schema: treatmentSchema.extend({ dosage: noteField.min(1) }),
  },
};

export type ChargeMode = keyof typeof MODES;

interface ChargeSheetProps {
  mode: ChargeMode;
  visit: Visit;
  pet: Pet;
  onClose: () => void;
}

export function ChargeSheet({ mode, visit, pet, onClose }: ChargeSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { staff } = useSession();
  const { enqueueMutation } = useSyncActions();
  const choices = useChargeableItems(visit.branchId, MODES[mode].kinds);
  const doctorOptions = useDoctorOptions(visit.branchId);
  const { control, handleSubmit, formState } = useZodForm(MODES[mode].schema, {
    itemId: '',
    qty: 1,
    dosage: '',
    doctorId: isPractisingDoctor(staff) ? staff.id : visit.doctorId,
  });

  const [itemId, typedQty] = useWatch({ control, name: ['itemId', 'qty'] });
  const qty = typedQty || 0;
  const choice = choices.find((candidate) => candidate.value === itemId);
  const stockQty = choice?.stockQty ?? Infinity;

  const save = handleSubmit(async ({ dosage, doctorId, ...values }) => {
    if (!choice) return;
    const { price, type } = choice.item;
    const charge = { ...values, id: createUuid(), visitId: visit.id, price };
    if (mode === 'prescription') {
      await enqueueMutation('prescription.add', { ...charge, dosage });
    } else {
      await enqueueMutation('charge.add', {
        ...charge,
        doctorId: type === 'service' ? doctorId : null,
      });
    }
    onClose();
  });

  return (
    <Sheet
      visible
      title={t(`clinic.charges.${mode}.title`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.add')} onPress={save} />}
    >
      <PatientAlerts alerts={pet.alerts} />
      <FormSelectField
        control={control}
        name="itemId"
        label={t(`clinic.charges.${mode}.item`)}
        options={choices}
        hint={choices.length === 0 ? t('clinic.charges.emptyCatalog') : choice?.description}
      />
      <FormDecimalField
        control={control}
        name="qty"
        label={t('common.quantity')}
        suffix={choice?.item.unit}
        warning={
          qty > stockQty
            ? t('clinic.charges.exceedsStock', { qty: format.quantity(stockQty) })
            : undefined
        }
      />
      {mode === 'prescription' && (
        <FormTextField
          control={control}
          name="dosage"
          label={t('clinic.charges.dosage')}
          placeholder={t('clinic.charges.dosagePlaceholder')}
          multiline
        />
      )}
      {choice?.item.hasDoctorFee && (
        <FormSelectField
          control={control}
          name="doctorId"
          label={t('clinic.charges.performedBy')}
          options={doctorOptions}
          clearable
        />
      )}
      {choice && (
        <KeyValueRow
          emphasis="strong"
          label={t('common.amount')}
          value={format.money(getChargeAmount({ qty, price: choice.item.price }))}
        />
      )}
    </Sheet>
  );
}
