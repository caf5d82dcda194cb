import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useOpenShifts } from '@/contexts/useOpenShifts';
import { useFormat } from '@/i18n';
import { useTable } from '@/sync/hooks';

const NO_SHIFT = 'none';

interface DrawerFieldProps {
  branchId: string;
  value: string | null;
  onChange: (shiftId: string | null) => void;
}

/** Picks the open shift whose drawer pays cash back. Renders nothing when no shift is open. */
export function DrawerField({ branchId, value, onChange }: DrawerFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const staff = useTable('staff');
  const shifts = useOpenShifts(branchId);
  if (shifts.length === 0) return null;

  const shiftOptions = shifts.map((shift) => ({
    value: shift.id,
    label: t('transactions.reversal.drawerOf', { name: staff.get(shift.staffId)?.name }),
    description: t('transactions.reversal.openedAt', { time: format.dateTime(shift.openedAt) }),
  }));
  return (
    <SelectField
      label={t('transactions.reversal.drawer')}
      options={[...shiftOptions, { value: NO_SHIFT, label: t('transactions.reversal.noDrawer') }]}
      value={value ?? NO_SHIFT}
      onChange={(shiftId) => onChange(shiftId === NO_SHIFT ? null : shiftId)}
    />
  );
}
