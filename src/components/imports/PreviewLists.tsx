import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/imports';
import { Badge, ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';

import { ExpandableList } from './ExpandableList';
import { useFieldLabel } from './useFieldLabel';

const ACTION_TONES = { create: 'success', update: 'info', unchanged: 'neutral' } as const;

export function ProblemRows({ preview }: { preview: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const getFieldLabel = useFieldLabel(preview.kind);

  const rows = preview.errors.map(({ rowNumber, column, code, value }, index) => (
    <ListRow
      key={index}
      icon="alert"
      tone="warning"
      title={joinDetails([t('imports.row', { number: rowNumber }), getFieldLabel(column)])}
      subtitle={t(`imports.problems.${code}`, { value })}
    />
  ));
  return (
    <ExpandableList
      title={t('imports.review.problems')}
      totalCount={preview.errorCount}
      rows={rows}
    />
  );
}

export function PreviewRows({ preview }: { preview: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { money, quantity, date } = useFormat();
  const { create = 0, update = 0, unchanged = 0 } = preview.counts;

  const descriptions =
    preview.kind === 'items'
      ? preview.rows.map((row) => ({
          row,
          value: money(row.price),
          details: [
            row.sku,
            t('imports.review.stock', { qty: quantity(row.qty) }),
            t('imports.review.cost', { cost: money(row.cost) }),
          ],
        }))
      : preview.rows.map((row) => ({
          row,
          value: undefined,
          details: [
            row.phone || row.email,
            ...row.pets.map(({ name, birthDate }) =>
              birthDate ? `${name} (${date(birthDate)})` : name,
            ),
          ],
        }));

  const rows = descriptions.map(({ row, value, details }) => (
    <ListRow
      key={row.rowNumber}
      title={row.name}
      subtitle={joinDetails(details)}
      value={value}
      trailing={
        <Badge tone={ACTION_TONES[row.action]} label={t(`imports.actions.${row.action}`)} />
      }
    />
  ));
  return (
    <ExpandableList
      title={t('imports.review.rows')}
      totalCount={create + update + unchanged}
      rows={rows}
    />
  );
}
