import type { ReactElement, ReactNode } from 'react';

import { Banner, Card, IconTile, Row, Stack, Text } from '@/components/ui';

import { useMutationDescription, type DescribedMutation } from './useMutationDescription';

interface RejectionCardProps {
  mutation: DescribedMutation;
  authorName?: string;
  reason: string;
  /** The buttons. */
  children: ReactNode;
}

export function RejectionCard({
  mutation,
  authorName,
  reason,
  children,
}: RejectionCardProps): ReactElement {
  const { title, caption, icon, amount, details } = useMutationDescription(mutation);

  return (
    <Card aria-label={title}>
      <Row gap="md">
        <IconTile round icon={icon} tone="error" />
        <Stack flex gap="none">
          <Text weight="medium">{title}</Text>
          <Text variant="caption" tone="muted">
            {authorName ? `${caption} · ${authorName}` : caption}
          </Text>
        </Stack>
      </Row>
      {(amount || details.length > 0) && (
        <Stack gap="xs">
          {amount && <Text variant="section">{amount}</Text>}
          {details.map((detail, index) => (
            <Text key={index} selectable variant="label" weight="regular" tone="muted">
              {detail}
            </Text>
          ))}
        </Stack>
      )}
      <Banner tone="warning" message={reason} />
      <Row>{children}</Row>
    </Card>
  );
}
