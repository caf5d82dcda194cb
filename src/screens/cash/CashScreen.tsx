import { compareStrings } from '@domain/compare';
import { RETENTION_DAYS } from '@domain/limits';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CashEntry, Shift } from '@/api/types';
import { CashActions } from '@/components/cash/CashActions';
import { CashEntryRow } from '@/components/cash/CashEntryRow';
import { hasCompleteActivity } from '@/components/cash/hasCompleteActivity';
import { ShiftCard } from '@/components/cash/ShiftCard';
import { ShiftRow } from '@/components/cash/ShiftRow';
import { ChipRow, EmptyState, Screen, Text, VirtualList } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { useRecordsBy, useSyncActions } from '@/sync/hooks';

const LISTS = ['entries', 'shifts'] as const;

export function CashScreen(): ReactElement {
  const { t } = useTranslation();
  const { branch, can } = useSession();
  const { refresh } = useSyncActions();
  const today = useToday();
  const [list, setList] = useState<(typeof LISTS)[number]>('entries');
  const entries = useRecordsBy('cashEntry', 'branchId', branch.id);
  const shifts = useRecordsBy('shift', 'branchId', branch.id);

  const rows = useMemo((): (CashEntry | Shift)[] => {
    if (list === 'entries')
      return [...entries].sort((a, b) => compareStrings(b.createdAt, a.createdAt));
    return shifts
      .filter((shift) => hasCompleteActivity(shift, today))
      .sort((a, b) => compareStrings(b.openedAt, a.openedAt));
  }, [list, entries, shifts, today]);

  const header = (
    <>
      <ShiftCard />
      <CashActions />
      <ChipRow
        label={t('cash.listLabel')}
        options={LISTS.map((value) => ({ value, label: t(`cash.lists.${value}`) }))}
        value={list}
        onChange={setList}
      />
    </>
  );
  const footer = (
    <Text variant="caption" tone="muted" align="center">
      {t(can('viewSalesReports') ? 'cash.olderInReport' : 'cash.recentOnly', {
        days: RETENTION_DAYS,
      })}
    </Text>
  );

  return (
    <Screen title={t('navigation.destinations.Cash')} subtitle={branch.name} scroll={false}>
      <VirtualList
        items={rows}
        getKey={(row) => row.id}
        renderItem={(row) =>
          'openedAt' in row ? <ShiftRow shift={row} /> : <CashEntryRow entry={row} />
        }
        header={header}
        footer={rows.length > 0 ? footer : null}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t(`cash.empty.${list}`)}
            message={t(`cash.emptyHints.${list}`)}
          />
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
