import { compareStrings } from '@domain/compare';
import { RETENTION_DAYS } from '@domain/limits';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Banner, useConfirm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useNow, useRecordsBy, useSyncActions } from '@/sync/hooks';

/** Returns the opening cash of the branch's first shift, or 0 if a sale may have supplied it. */
function useFirstOpeningCash(): number {
  const { business, branch } = useSession();
  const shifts = useRecordsBy('shift', 'branchId', branch.id);
  const sales = useRecordsBy('sale', 'branchId', branch.id);
  const hasWholeHistory = differenceInDays(useNow(), business.createdAt) < RETENTION_DAYS;
  if (!hasWholeHistory) return 0;

  const [firstShift] = [...shifts].sort((a, b) => compareStrings(a.openedAt, b.openedAt));
  if (!firstShift || sales.some((sale) => sale.createdAt < firstShift.openedAt)) return 0;
  return firstShift.openingCash;
}

/** Only an Owner may record an opening balance, but a cashier usually opens the first shift. */
export function OpeningBalanceBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useFormat();
  const confirm = useConfirm();
  const { branch } = useSession();
  const { enqueueMutation } = useSyncActions();
  const amount = useFirstOpeningCash();
  const isRecorded = useRecordsBy('cashEntry', 'branchId', branch.id).some(
    (entry) => entry.cashClass === 'opening_balance' && entry.account === 'cash',
  );
  if (amount === 0 || isRecorded) return null;

  async function recordBalance(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cash.balance.confirmTitle', { amount: money(amount) }),
      message: t('cash.balance.message'),
      confirmLabel: t('cash.balance.record'),
    });
    if (!isConfirmed) return;
    await enqueueMutation('cashEntry.addOpeningBalance', {
      id: createUuid(),
      branchId: branch.id,
      account: 'cash',
      amount,
    });
  }

  return (
    <Banner
      tone="info"
      icon="flag-outline"
      message={t('cash.balance.missing', { branch: branch.name, amount: money(amount) })}
      action={{ label: t('cash.balance.record'), onPress: recordBalance }}
    />
  );
}
