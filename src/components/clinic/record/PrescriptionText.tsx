import type { ReactElement } from 'react';

import type { Prescription } from '@/api/types';
import { ITEM_TYPE_ICONS } from '@/components/catalog/ItemIcon';
import { IconTile, Row, Stack, Text } from '@/components/ui';

import { useRecordWording } from './useRecordWording';

export function PrescriptionText({ prescription }: { prescription: Prescription }): ReactElement {
  const wording = useRecordWording();

  return (
    <Row align="flex-start">
      <IconTile icon={ITEM_TYPE_ICONS[prescription.itemType]} tone="clinic" size={32} />
      <Stack flex gap="none">
        <Text variant="label">{wording.getPrescriptionTitle(prescription)}</Text>
        <Text variant="caption" tone="muted">
          {prescription.dosage}
        </Text>
      </Stack>
    </Row>
  );
}
