import {
  getPresetPeriod,
  PERIOD_PRESETS,
  type Period,
  type PeriodPreset,
} from '@domain/reports/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow, DateField, FilterPill, Grid, Sheet } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';

/** A preset moves with the calendar; a `Period` is fixed. */
export type DateSelection = PeriodPreset | Period | 'all';

export function resolveDates(selection: DateSelection, today: string): Partial<Period> {
  if (selection === 'all') return {};
  return typeof selection === 'string' ? getPresetPeriod(selection, today) : selection;
}

interface DateFilterProps {
  value: DateSelection;
  onChange: (selection: DateSelection) => void;
}

export function DateFilter({ value, onChange }: DateFilterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [draft, setDraft] = useState<Period | null>(null);
  const label =
    typeof value === 'string'
      ? t(`transactions.dates.${value}`)
      : format.dateRange(value.from, value.to);

  function applySelection(selection: DateSelection): void {
    setDraft(null);
    onChange(selection);
  }

  return (
    <>
      <FilterPill
        icon="calendar-outline"
        label={label}
        aria-label={`${t('common.date')}: ${label}`}
        active={value !== 'all'}
        onPress={() => setDraft({ from: today, to: today, ...resolveDates(value, today) })}
      />
      {draft && (
        <Sheet
          visible
          title={t('common.date')}
          onClose={() => setDraft(null)}
          footer={
            <Button label={t('transactions.dates.apply')} onPress={() => applySelection(draft)} />
          }
        >
          <ChipRow
            wrap
            label={t('common.date')}
            value={typeof value === 'string' ? value : null}
            options={(['all', ...PERIOD_PRESETS] as const).map((preset) => ({
              value: preset,
              label: t(`transactions.dates.${preset}`),
            }))}
            onChange={applySelection}
          />
          <Grid>
            <DateField
              label={t('transactions.dates.from')}
              value={draft.from}
              onChange={(from) => setDraft({ from, to: from > draft.to ? from : draft.to })}
            />
            <DateField
              label={t('transactions.dates.to')}
              value={draft.to}
              onChange={(to) => setDraft({ from: to < draft.from ? to : draft.from, to })}
            />
          </Grid>
        </Sheet>
      )}
    </>
  );
}
