import type { ReactElement } from 'react';

import { useIsWideLayout } from '@/theme';

import { Chip } from './Chip';
import type { Option } from './Option';
import { Row } from './Row';
import { ScrollRow } from './ScrollRow';

export interface ChipRowProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
}

export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipRowProps<Value>): ReactElement {
  // A mouse cannot drag a scroller, so the wide layout always wraps.
  const shouldWrap = useIsWideLayout() || wrap;
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={shouldWrap} style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );

  return shouldWrap ? chips : <ScrollRow>{chips}</ScrollRow>;
}
