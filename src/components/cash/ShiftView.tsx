import { summarizeShift, type ShiftActivity } from '@domain/cash/shiftSummary';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, KeyValueRow, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync/hooks';

import { CashEntryRow } from './CashEntryRow';
import { DifferenceBadge } from './DifferenceBadge';
import { ShiftFollowUp } from './ShiftFollowUp';
import { useShiftPeriod } from './useShiftPeriod';

export function ShiftView({ activity }: { activity: ShiftActivity }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = useSession();
  const { shift, entries } = activity;
  const name = useRecord('staff', shift.staffId)?.name ?? '';
  const branch = useRecord('branch', shift.branchId);
  const summary = summarizeShift(activity);
  const period = useShiftPeriod(shift);
  // The cashier counts before seeing what the drawer should hold.
  const showsTakings = shift.closedAt !== null || can('manageCash');

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={[branch?.name, period].join('\n')}
          trailing={<DifferenceBadge difference={summary.difference} />}
        />
      </ListCard>
      {shift.note ? <Banner icon="chatbox-outline" message={shift.note} /> : null}
      <ShiftFollowUp shift={shift} difference={summary.difference} />

      <SectionHeader title={t('cash.shift.drawer')} />
      <ListCard>
        <KeyValueRow label={t('cash.shift.openingCash')} value={format.amount(shift.openingCash)} />
        {showsTakings && (
          <KeyValueRow
            label={t('cash.shift.cashSales')}
            value={format.amount(summary.takings.get('cash') ?? 0, { signed: true })}
          />
        )}
        <KeyValueRow
          label={t('cash.shift.entriesTotal')}
          value={format.amount(summary.entriesTotal, { signed: true })}
        />
        <KeyValueRow
          emphasis="strong"
          label={t('cash.shift.expected')}
          value={showsTakings ? format.money(summary.expectedCash) : t('cash.shift.afterCount')}
        />
        {shift.countedCash !== null && (
          <KeyValueRow
            emphasis="strong"
            label={t('cash.shift.counted')}
            value={format.money(shift.countedCash)}
          />
        )}
      </ListCard>

      <SectionHeader
        title={t('cash.shift.sales', { count: summary.transactionCount })}
        action={{
          label: t('navigation.destinations.Transactions'),
          onPress: () => navigation.navigate('Transactions', { shiftId: shift.id }),
        }}
      />
      <ListCard>
        {showsTakings &&
          [...summary.takings].map(([method, amount]) => (
            <KeyValueRow
              key={method}
              label={t(`common.paymentMethods.${method}`)}
              value={format.amount(amount)}
            />
          ))}
        <KeyValueRow
          emphasis="strong"
          label={t('common.total')}
          value={format.money(summary.salesTotal)}
        />
      </ListCard>

      {entries.length > 0 && (
        <>
          <SectionHeader title={t('cash.lists.entries')} />
          <ListCard>
            {entries.map((entry) => (
              <CashEntryRow key={entry.id} entry={entry} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
