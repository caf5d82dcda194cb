import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useFormat } from '@/i18n';

interface DateLabelProps {
  date: string;
  isToday?: boolean;
  isInverse?: boolean;
}

/** The weekday above the day of the month. */
export function DateLabel({ date, isToday, isInverse }: DateLabelProps): ReactElement {
  const format = useFormat();
  const todayTone = isToday ? 'brand' : undefined;
  const emphasisTone = isInverse ? 'inverse' : todayTone;

  return (
    <>
      <Text
        variant="caption"
        align="center"
        tone={emphasisTone ?? 'muted'}
        weight={isToday ? 'bold' : 'regular'}
        maxFontSizeMultiplier={1.3}
      >
        {format.date(date, 'shortWeekday')}
      </Text>
      <Text variant="card" align="center" tone={emphasisTone} maxFontSizeMultiplier={1.3}>
        {format.date(date, 'day')}
      </Text>
    </>
  );
}
