import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewShift } from '@/api/cash';
import type { Shift } from '@/api/types';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { Button } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { CloseShiftSheet } from './CloseShiftSheet';

/** Closes an open shift, or lets an Owner mark its drawer difference as reviewed. */
export function ShiftFollowUp({
  shift,
  difference,
}: {
  shift: Shift;
  difference: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { staff, can } = useSession();
  const reviewShift = useReviewShift(shift.id);
  const [isClosing, setIsClosing] = useState(false);
  const closeSheet = (): void => setIsClosing(false);

  if (difference === null && (can('manageCash') || shift.staffId === staff.id)) {
    return (
      <>
        <Button
          icon="lock-closed-outline"
          label={t('cash.closing.title')}
          onPress={() => setIsClosing(true)}
        />
        {isClosing && (
          <CloseShiftSheet shiftId={shift.id} onShiftClosed={closeSheet} onClose={closeSheet} />
        )}
      </>
    );
  }
  if (!difference || shift.reviewedAt || !can('manageCash')) return null;
  return (
    <OnlineSubmitButton
      icon="checkmark"
      label={t('cash.shift.markReviewed')}
      onPress={() => reviewShift.mutateAsync()}
    />
  );
}
