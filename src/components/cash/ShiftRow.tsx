import { summarizeShift } from '@domain/cash/shiftSummary';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Shift } from '@/api/types';
import { Avatar, ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync/hooks';

import { DifferenceBadge } from './DifferenceBadge';
import { useShiftActivity } from './useShiftActivity';
import { useShiftPeriod } from './useShiftPeriod';

export function ShiftRow({ shift }: { shift: Shift }): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const name = useRecord('staff', shift.staffId)?.name ?? '';
  const { salesTotal, difference } = summarizeShift(useShiftActivity(shift));
  const period = useShiftPeriod(shift);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={period}
      value={format.amount(salesTotal)}
      trailing={<DifferenceBadge difference={difference} />}
      chevron={false}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
