import { compareStrings } from '@domain/compare';
import { getRemainingQty } from '@domain/sales/packageCredits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, ProgressBar, SectionHeader, Stack } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useRecordsBy, useTable } from '@/sync/hooks';

export function PackageCredits({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const items = useTable('item');
  const credits = useRecordsBy('packageCredit', 'customerId', customerId)
    .filter((credit) => getRemainingQty(credit) > 0)
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt));
  if (credits.length === 0) return null;

  return (
    <Stack gap="sm">
      <SectionHeader title={t('customers.detail.credits')} />
      <ListCard>
        {credits.map((credit) => (
          <ListRow
            key={credit.id}
            icon="gift-outline"
            title={items.get(credit.serviceId)?.name ?? credit.packageName}
            subtitle={credit.packageName}
            value={t('customers.detail.creditsLeft', {
              qty: quantity(getRemainingQty(credit)),
              total: quantity(credit.totalQty),
            })}
          >
            <ProgressBar value={getRemainingQty(credit) / credit.totalQty} />
          </ListRow>
        ))}
      </ListCard>
    </Stack>
  );
}
