import type { ReactElement } from 'react';

import { Chip, Field, Row } from '@/components/ui';

import { useWeekdayFormatter, WEEKDAYS } from './weekdays';

interface WeekdayChipsProps {
  label: string;
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
  excludedWeekday?: number;
  error?: string;
}

export function WeekdayChips({
  label,
  value,
  onChange,
  excludedWeekday,
  error,
}: WeekdayChipsProps): ReactElement {
  const formatWeekday = useWeekdayFormatter('shortWeekday');
  const toggleWeekday = (weekday: number): void =>
    onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday],
    );

  return (
    <Field label={label} error={error}>
      <Row wrap role="group" aria-label={label} style={{ rowGap: 0 }}>
        {WEEKDAYS.filter((weekday) => weekday !== excludedWeekday).map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday)}
            selected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}
