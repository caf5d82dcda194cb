import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. Without it the chip is a button. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  role = 'checkbox',
  icon,
  disabled,
}: ChipProps): ReactElement {
  return (
    <Pill
      role={selected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      filled={selected}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? 'inverse' : 'brand'} />}
      <Text
        variant="label"
        tone={selected ? 'inverse' : 'default'}
        numberOfLines={1}
        style={{ flexShrink: 1 }}
      >
        {label}
      </Text>
    </Pill>
  );
}
