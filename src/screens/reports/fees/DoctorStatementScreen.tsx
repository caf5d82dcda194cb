import type { ReactElement } from 'react';

import { useDoctorStatement } from '@/api/reports';
import type { Schemas } from '@/api/types';
import { FilterBar } from '@/components/reports/FilterBar';
import { OfflineNotice } from '@/components/reports/ResultView';
import { useRecordLink } from '@/components/reports/useRecordLink';
import { useWording } from '@/components/reports/useWording';
import {
  Avatar,
  Button,
  Card,
  Divider,
  EmptyState,
  KeyValueRow,
  ListRow,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
  VirtualList,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { renderDoctorStatement } from '@/documents/doctorStatement';
import { joinDetails } from '@/i18n/joinDetails';
import type { ScreenProps } from '@/navigation/types';
import { printDocument, shareDocument } from '@/platform/print';
import { formatPeriod } from '@/reports/periodLabels';
import { getEntryRule, getEntryState, getEntryTitle } from '@/reports/statementEntries';
import { FEE_STATEMENT, isLevel, listStatementAmounts } from '@/reports/statements';
import { useReportFilters } from '@/reports/useReportFilters';

type Statement = Schemas['DoctorStatement'];

export function DoctorStatementScreen({
  navigation,
  route,
}: ScreenProps<'DoctorStatement'>): ReactElement {
  const { from, to, branch } = useReportFilters();
  const { business } = useSession();
  const getRecordLink = useRecordLink();
  const { doctorId } = route.params;
  const result = useDoctorStatement({ from, to, branch, doctorId });
  // An earlier period's entries must not appear, or print, under this period's heading.
  const statement = result.isPlaceholderData ? undefined : result.data;
  const wording = useWording(statement?.period ?? { from, to });
  const { t, format, period, getBranchName } = wording;
  const branchName = getBranchName(branch);

  function openPayout(): void {
    navigation.navigate('DoctorPayout', {
      doctorId,
      branchId: branch === 'all' ? undefined : branch,
    });
  }

  function renderActions(data: Statement): ReactElement {
    const buildDocument = () => ({
      html: renderDoctorStatement(data, { businessName: business.name, branchName }, wording),
    });
    const baseName = `${t('reports.fees.statementOf', { name: data.doctorName })} ${period.from} ${period.to}`;
    return (
      <Row>
        <Button
          flex
          variant="secondary"
          icon="print-outline"
          label={t('common.print')}
          onPress={() => printDocument(buildDocument())}
        />
        <Button
          flex
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareDocument(buildDocument(), baseName)}
        />
      </Row>
    );
  }

  function renderSummary({ doctorName, totals, entryCount }: Statement): ReactElement {
    return (
      <>
        <OfflineNotice result={result} />
        <Card gap="sm">
          <Row gap="md">
            <Avatar name={doctorName} tone="clinic" />
            <Stack flex gap="none">
              <Text variant="card">{doctorName}</Text>
              <Text variant="caption" tone="muted">
                {`${formatPeriod(format, period)} · ${branchName}`}
              </Text>
            </Stack>
          </Row>
          <Divider />
          {listStatementAmounts(FEE_STATEMENT, totals).map((line) => (
            <KeyValueRow
              key={line.figure}
              label={t(`reports.figures.${line.figure}`)}
              value={format.money(line.amount, { signed: !isLevel(line) })}
              emphasis={line.role === 'total' ? 'strong' : 'normal'}
            />
          ))}
          {totals.closingPayable > 0 && (
            <Button
              variant="secondary"
              size="small"
              label={t('reports.payout.title')}
              onPress={openPayout}
            />
          )}
        </Card>
        <SectionHeader title={t('reports.fees.entries')} caption={format.quantity(entryCount)} />
      </>
    );
  }

  function renderEntry(entry: Schemas['DoctorStatementEntry']): ReactElement {
    const details = [format.date(entry.businessDate, 'dayMonth'), getEntryRule(entry, wording)];
    return (
      <ListRow
        title={getEntryTitle(entry, wording)}
        subtitle={joinDetails(details)}
        value={format.amount(entry.amount)}
        valueTone={entry.amount < 0 ? 'error' : 'default'}
        valueCaption={getEntryState(entry, wording)}
        onPress={getRecordLink(
          entry.chargeId
            ? { type: 'charge', id: entry.chargeId }
            : { type: 'cashEntry', id: entry.id },
        )}
      />
    );
  }

  return (
    <Screen
      title={t('reports.fees.statement')}
      width="form"
      scroll={false}
      toolbar={<FilterBar hasComparison={false} />}
      footer={statement && renderActions(statement)}
    >
      <QueryView query={{ ...result, data: statement }}>
        {(data) => (
          <VirtualList
            items={data.entries}
            getKey={(entry) => `${entry.kind}:${entry.id}`}
            renderItem={renderEntry}
            header={renderSummary(data)}
            empty={<EmptyState icon="medkit-outline" title={t('reports.fees.noEntries')} />}
            onRefresh={result.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
