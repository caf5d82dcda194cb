import type { Schemas } from '@/api/types';

import type { Wording } from './definition';

export const CHECK_TONES = { passed: 'success', warning: 'warning', failed: 'error' } as const;

export const CHECK_ICONS = {
  passed: 'checkmark-circle-outline',
  warning: 'warning-outline',
  failed: 'alert-circle-outline',
} as const;

export function describeCheckFailures(
  { name, failureCount }: Schemas['ReconciliationCheck'],
  { t, format }: Pick<Wording, 't' | 'format'>,
): string {
  return t(`reports.checkFailures.${name}`, {
    count: failureCount,
    countText: format.quantity(failureCount),
  });
}

/** One line on what agrees, and what needs a look. */
export function describeReconciliation(
  { status, checks, receiptCount, deviceCount }: Schemas['Reconciliation'],
  wording: Pick<Wording, 't' | 'format'>,
): string {
  const { t, format } = wording;
  const findings = checks
    .filter((check) => check.status === status)
    .map((check) => describeCheckFailures(check, wording))
    .join(', ');
  if (status === 'failed') return t('reports.reconciliation.failed', { findings });

  const comparesReceipts = checks.some((check) => check.name === 'salePayments');
  const agreement =
    receiptCount && comparesReceipts
      ? t('reports.reconciliation.receiptsMatch', {
          count: receiptCount,
          countText: format.quantity(receiptCount),
        })
      : t('reports.reconciliation.recordsMatch');
  if (status === 'warning')
    return `${agreement} ${t('reports.reconciliation.toReview', { findings })}`;
  if (deviceCount === 0) return agreement;
  return `${agreement} ${t('reports.reconciliation.devicesSynced', { count: deviceCount })}`;
}
