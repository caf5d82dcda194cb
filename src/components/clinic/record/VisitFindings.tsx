import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Grid, Row, Stack, Text } from '@/components/ui';

import { PrescriptionText } from './PrescriptionText';
import type { VisitContent } from './timeline';
import { useRecordWording } from './useRecordWording';
import { VisitStatusBadge } from './VisitStatusBadge';

export function VisitFindings({ content }: { content: VisitContent }): ReactElement {
  const { t } = useTranslation();
  const wording = useRecordWording();
  const { visit, prescriptions } = content;
  const vitals = wording.listVitals(visit.vitals);

  return (
    <Card>
      <Stack gap="none">
        <Row align="flex-start">
          <Text flex variant="card" numberOfLines={2}>
            {wording.getVisitTitle(visit)}
          </Text>
          <VisitStatusBadge visit={visit} />
        </Row>
        <Text variant="caption" tone="muted">
          {wording.getVisitByline(visit)}
        </Text>
      </Stack>
      {vitals.length > 0 && (
        <>
          <Divider />
          <Grid columns={2} wideColumns={4}>
            {vitals.map(({ label, value }) => (
              <Stack key={label} gap="none">
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
                <Text variant="card">{value}</Text>
              </Stack>
            ))}
          </Grid>
          <Divider />
        </>
      )}
      {wording.listSections(content).map(({ title, lines }) => (
        <Stack key={title} gap="none">
          <Text variant="caption" tone="muted">
            {title}
          </Text>
          <Text>{lines.join('\n')}</Text>
        </Stack>
      ))}
      {prescriptions.length > 0 && (
        <Stack gap="sm">
          <Text variant="caption" tone="muted">
            {t('clinic.record.prescriptions')}
          </Text>
          {prescriptions.map((prescription) => (
            <PrescriptionText key={prescription.id} prescription={prescription} />
          ))}
        </Stack>
      )}
    </Card>
  );
}
