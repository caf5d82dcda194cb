import { IMPORT_KINDS, TEMPLATE_HEADERS, type ImportKind } from '@domain/imports/importFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadSheet } from '@/components/download/DownloadSheet';
import { useDownload } from '@/components/download/useDownload';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import {
  Badge,
  Card,
  IconTile,
  ListCard,
  ListRow,
  Row,
  SegmentedControl,
  SelectField,
  Stack,
  Text,
  useToast,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { shareTextFile } from '@/platform/shareTextFile';

import { ImportStep } from './ImportStep';

const mimeType = 'text/csv';
const FORMAT_NAMES = ['Excel', 'CSV', 'Loyverse', 'Square', 'Shopify'];

interface FileStepProps {
  kind: ImportKind;
  branchId: string;
  onKindChange: (kind: ImportKind) => void;
  onBranchChange: (branchId: string) => void;
  onPickFile: () => Promise<void>;
}

export function FileStep({
  kind,
  branchId,
  onKindChange,
  onBranchChange,
  onPickFile,
}: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const download = useDownload();
  const { can, branches } = useSession();

  function shareTemplate(): void {
    const text = `\uFEFF${Object.values(TEMPLATE_HEADERS[kind]).join(',')}\r\n`;
    shareTextFile({ fileName: `pawtally-${kind}-template.csv`, mimeType, text }).catch(
      toast.showError,
    );
  }

  function exportRecords(): void {
    const path = kind === 'items' ? `/exports/items?branch=${branchId}` : '/exports/customers';
    void download.start({ path, fileName: `pawtally-${kind}-${today}.csv`, mimeType });
  }

  return (
    <ImportStep
      step="file"
      heading={t('imports.file.heading')}
      footer={
        <OnlineSubmitButton
          icon="folder-open-outline"
          label={t('imports.file.pick')}
          onPress={onPickFile}
        />
      }
    >
      {can('manageBusiness') && (
        <SegmentedControl
          label={t('imports.file.kind')}
          options={IMPORT_KINDS.map((value) => ({
            value,
            label: t(`imports.kinds.${value}.name`),
          }))}
          value={kind}
          onChange={onKindChange}
        />
      )}
      <Card padding="xl">
        <Stack align="center" gap="sm">
          <IconTile round icon={kind === 'items' ? 'cube-outline' : 'people-outline'} size={64} />
          <Text variant="card" align="center">
            {t(`imports.kinds.${kind}.headline`)}
          </Text>
          <Text variant="label" weight="regular" tone="muted" align="center">
            {t(`imports.kinds.${kind}.explanation`)}
          </Text>
        </Stack>
        <Row wrap gap="xs" justify="center">
          {FORMAT_NAMES.map((name) => (
            <Badge key={name} label={name} />
          ))}
        </Row>
        <Text variant="caption" tone="muted" align="center">
          {t('imports.file.limits')}
        </Text>
      </Card>
      {kind === 'items' && branches.length > 1 && (
        <SelectField
          label={t('imports.file.branch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={branchId}
          onChange={onBranchChange}
        />
      )}
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('imports.file.template')}
          subtitle={t('imports.file.templateHint')}
          onPress={shareTemplate}
        />
        <ListRow
          icon="download-outline"
          title={t(`imports.kinds.${kind}.export`)}
          subtitle={t('imports.file.exportHint')}
          onPress={exportRecords}
        />
      </ListCard>
      <DownloadSheet download={download} />
    </ImportStep>
  );
}
