import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ReportQuery, ReportRow } from '@/api/reports';
import { useOpenRecords } from '@/components/reports/useOpenRecords';
import { useWording } from '@/components/reports/useWording';
import {
  Avatar,
  Button,
  Card,
  Divider,
  KeyValueRow,
  ListRow,
  Row,
  SegmentedBar,
  Stack,
  Text,
} from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import { spacing, tones } from '@/theme';

export function DoctorCard({ row, query }: { row: ReportRow; query: ReportQuery }): ReactElement {
  const { t, format, getBranchName } = useWording(query);
  const navigation = useNavigation();
  const openRecords = useOpenRecords('doctor-fees', query);
  const { key: doctorId, label: name, branchIds = [] } = row;
  const serviceCount = row.serviceCount ?? 0;
  const shares = [
    { figure: 'clientPaidFees', value: row.clientPaidFees ?? 0, color: tones.clinic.solid },
    { figure: 'awaitingFees', value: row.awaitingFees ?? 0, color: tones.warning.solid },
    { figure: 'sinceReversedFees', value: row.sinceReversedFees ?? 0, color: tones.neutral.solid },
  ] as const;

  const services = t('reports.counts.serviceCount', {
    count: serviceCount,
    countText: format.quantity(serviceCount),
  });
  const branches =
    branchIds.length > 1
      ? t('reports.fees.branches', { count: branchIds.length })
      : getBranchName(branchIds[0]);
  const payoutBranchId = query.branch === 'all' ? undefined : query.branch;

  return (
    <Card grow gap="sm" aria-label={name} style={{ paddingTop: spacing.xs }}>
      <Stack gap="xs" style={{ flexGrow: 1 }}>
        <ListRow
          title={name}
          subtitle={joinDetails([services, branches])}
          leading={<Avatar name={name} tone="clinic" />}
          value={format.amount(row.accruedFees ?? 0)}
          valueCaption={t('reports.fees.earned')}
          chevron={false}
          onPress={() =>
            openRecords({ groupBy: 'doctor', key: doctorId, title: name, figure: 'accruedFees' })
          }
        />
        <SegmentedBar segments={shares} />
        <Row wrap gap="xs" justify="space-between">
          {shares
            .filter(({ figure, value }) => figure !== 'sinceReversedFees' || value !== 0)
            .map(({ figure, value }) => (
              <Text key={figure} variant="caption" tone="muted">
                {`${t(`reports.figures.${figure}`)} ${format.amount(value)}`}
              </Text>
            ))}
        </Row>
      </Stack>
      <Divider />
      <KeyValueRow
        emphasis="strong"
        label={t('reports.fees.owedOn', { date: format.date(query.to, 'dayMonth') })}
        value={format.money(row.closingPayable ?? 0)}
      />
      <Row>
        <Button
          flex
          size="small"
          variant="secondary"
          label={t('reports.views.statement')}
          onPress={() => navigation.navigate('DoctorStatement', { doctorId })}
        />
        <Button
          flex
          size="small"
          label={t('reports.payout.title')}
          onPress={() =>
            navigation.navigate('DoctorPayout', { doctorId, branchId: payoutBranchId })
          }
        />
      </Row>
    </Card>
  );
}
