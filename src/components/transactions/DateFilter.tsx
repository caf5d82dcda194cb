import { dateField } from '@domain/fields';
import {
  findPeriodError,
  getPresetPeriod,
  PERIOD_PRESETS,
  type Period,
  type PeriodPreset,
} from '@domain/reports/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow, DateField, FilterPill, Sheet } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useErrorMessage, useFormat } from '@/i18n';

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
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const [draft, setDraft] = useState<Period | null>(null);
  const describePreset = (preset: PeriodPreset | 'all'): string =>
    preset === 'all' ? t('transactions.filters.anyDate') : t(`reports.presets.${preset}`);
  const label =
    typeof value === 'string' ? describePreset(value) : format.dateRange(value.from, value.to);
  const isComplete = [draft?.from, draft?.to].every((date) => dateField.safeParse(date).success);
  const periodError = draft && isComplete ? findPeriodError(draft) : null;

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
            <Button
              label={t('reports.filters.applyDates')}
              disabled={!isComplete || periodError !== null}
              onPress={() => applySelection(draft)}
            />
          }
        >
          <ChipRow
            wrap
            label={t('common.date')}
            value={typeof value === 'string' ? value : null}
            options={(['all', ...PERIOD_PRESETS] as const).map((preset) => ({
              value: preset,
              label: describePreset(preset),
            }))}
            onChange={applySelection}
          />
          <DateField
            label={t('reports.filters.from')}
            value={draft.from}
            onChange={(from) => setDraft({ ...draft, from })}
          />
          <DateField
            label={t('reports.filters.to')}
            value={draft.to}
            error={periodError ? getErrorMessage(periodError) : undefined}
            onChange={(to) => setDraft({ ...draft, to })}
          />
        </Sheet>
      )}
    </>
  );
}
