import { useState, type ReactElement } from 'react';

import { FilterPill } from './FilterPill';
import type { IconName } from './Icon';
import type { Option } from './Option';
import { OptionSheet } from './OptionSheet';

interface SelectPillProps<Value extends string> {
  label: string;
  icon?: IconName;
  active?: boolean;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A FilterPill that shows the selected option and opens a sheet of the others. */
export function SelectPill<Value extends string>({
  label,
  icon,
  active,
  options,
  value,
  onChange,
}: SelectPillProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;

  return (
    <>
      <FilterPill
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        icon={icon}
        active={active}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
