import { COMMON_SPECIES, normalizeSpecies } from '@domain/customers/species';
import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentFilter } from '@/api/customers';
import { usePetText } from '@/components/pets/usePetText';
import { AmountField, Card, ChipRow, DateField, SelectField, Stack } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useRecords } from '@/sync/hooks';

const MONTH_PRESETS = [3, 6, 12];

interface SegmentFiltersProps {
  filter: SegmentFilter;
  spendError: string | undefined;
  onChange: (changes: SegmentFilter) => void;
}

export function SegmentFilters({
  filter,
  spendError,
  onChange,
}: SegmentFiltersProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatSpecies } = usePetText();
  const pets = useRecords('pet');
  const speciesNames = useMemo(() => {
    const names = new Set(pets.map((pet) => pet.species).filter(Boolean));
    return [...new Set([...COMMON_SPECIES, ...[...names].map(normalizeSpecies).sort()])];
  }, [pets]);
  const datePresets = MONTH_PRESETS.map((count) => ({
    value: formatDate(subMonths(parseISO(today), count), 'yyyy-MM-dd'),
    label: t('customers.marketing.monthsAgo', { count }),
  }));
  const setDate = (lastVisitBefore?: string): void => onChange({ lastVisitBefore });

  return (
    <Card>
      <Stack gap="xs">
        <DateField
          label={t('customers.marketing.lastVisitBefore')}
          value={filter.lastVisitBefore}
          onChange={setDate}
          onClear={() => setDate()}
        />
        <ChipRow
          wrap
          label={t('customers.marketing.datePresets')}
          options={datePresets}
          value={filter.lastVisitBefore}
          onChange={setDate}
        />
      </Stack>
      <AmountField
        label={t('customers.marketing.spendAbove')}
        value={filter.spendAbove ?? null}
        error={spendError}
        onChange={(amount, isMalformed) =>
          onChange({ spendAbove: isMalformed ? NaN : (amount ?? undefined) })
        }
      />
      <SelectField
        label={t('customers.pet.species')}
        placeholder={t('customers.marketing.anySpecies')}
        options={speciesNames.map((value) => ({ value, label: formatSpecies(value) }))}
        value={filter.species}
        onChange={(species) => onChange({ species })}
        onClear={() => onChange({ species: undefined })}
      />
    </Card>
  );
}
