import { toDateString } from '@domain/dates';
import { dateField } from '@domain/fields';
import {
  findPeriodError,
  getIntervalEnd,
  PERIOD_PRESETS,
  type Period,
} from '@domain/reports/periods';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow, DateField, Field, Sheet } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useErrorMessage, useFormat } from '@/i18n';
import { setReportFilters, useFilterStore, type ReportFilters } from '@/reports/filterStore';
import { useReportFilters } from '@/reports/useReportFilters';

const PAST_MONTH_COUNT = 12;

function listPastMonthStarts(today: string): string[] {
  const monthStart = startOfMonth(parseISO(today));
  return Array.from({ length: PAST_MONTH_COUNT }, (_, index) =>
    toDateString(subMonths(monthStart, index + 1)),
  );
}

export function PeriodSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const selection = useFilterStore((filters) => filters.period);
  const { from, to } = useReportFilters();
  const [draft, setDraft] = useState<Period>({ from, to });

  const isComplete = [draft.from, draft.to].every((date) => dateField.safeParse(date).success);
  const periodError = isComplete ? findPeriodError(draft) : null;
  const isMonthSelected = typeof selection !== 'string' && to === getIntervalEnd(from, 'month');

  function selectPeriod(period: ReportFilters['period']): void {
    setReportFilters({ period });
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('reports.filters.period')}
      onClose={onClose}
      footer={
        <Button
          label={t('reports.filters.applyDates')}
          disabled={!isComplete || periodError !== null}
          onPress={() => selectPeriod(draft)}
        />
      }
    >
      <ChipRow
        wrap
        label={t('reports.filters.period')}
        options={PERIOD_PRESETS.map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
        value={typeof selection === 'string' ? selection : null}
        onChange={selectPeriod}
      />
      <Field label={t('reports.filters.month')}>
        <ChipRow
          label={t('reports.filters.month')}
          options={listPastMonthStarts(today).map((value) => ({
            value,
            label: format.date(value, 'shortMonthYear'),
          }))}
          value={isMonthSelected ? from : null}
          onChange={(start) => selectPeriod({ from: start, to: getIntervalEnd(start, 'month') })}
        />
      </Field>
      <DateField
        label={t('reports.filters.from')}
        value={draft.from}
        onChange={(date) => setDraft({ ...draft, from: date })}
      />
      <DateField
        label={t('reports.filters.to')}
        hint={t('reports.filters.toHint')}
        value={draft.to}
        error={periodError ? getErrorMessage(periodError) : undefined}
        onChange={(date) => setDraft({ ...draft, to: date })}
      />
    </Sheet>
  );
}
