import type { ReactElement } from 'react';

import { Badge, Card, Divider, KeyValueRow, Row, Stack, Text } from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';

import type { Receipt } from './buildReceipt';
import type { AmountRow } from './totalRows';

function renderRow(row: AmountRow, index: number): ReactElement {
  return <KeyValueRow key={index} {...row} />;
}

export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactElement {
  return (
    <Card>
      <Stack gap="none" align="center">
        <Text variant="section" align="center">
          {receipt.businessName}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {joinDetails(receipt.headerLines)}
        </Text>
      </Stack>
      {receipt.stamp && (
        <Row justify="center">
          <Badge tone="error" label={receipt.stamp} />
        </Row>
      )}
      <Divider />
      <Stack gap="xs">{receipt.details.map(renderRow)}</Stack>
      <Divider />
      {receipt.lines.map((line) => (
        <Row key={line.id} gap="md" align="flex-start">
          <Stack flex gap="none">
            <Text weight="medium">{line.label}</Text>
            <Text variant="caption" tone="muted">
              {line.caption}
            </Text>
          </Stack>
          <Text weight="medium">{line.value}</Text>
        </Row>
      ))}
      <Divider />
      <Stack gap="xs">
        {receipt.totals.map(renderRow)}
        <KeyValueRow emphasis="total" {...receipt.total} />
        {receipt.payments.map(renderRow)}
      </Stack>
      <Divider />
      <Text variant="caption" tone="muted" align="center">
        {receipt.footer}
      </Text>
    </Card>
  );
}
