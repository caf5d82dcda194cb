import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';

interface FilterPillProps {
  label: string;
  icon?: IconName;
  /** Fills the pill, for a filter that differs from its default. */
  active?: boolean;
  onPress: () => void;
  'aria-label'?: string;
}

export function FilterPill({
  label,
  icon,
  active,
  onPress,
  'aria-label': ariaLabel = label,
}: FilterPillProps): ReactElement {
  const textTone = active ? 'inverse' : 'default';

  return (
    <Pill aria-label={ariaLabel} filled={active} onPress={() => onPress()}>
      {icon && <Icon name={icon} size={16} tone={active ? 'inverse' : 'brand'} />}
      <Text
        variant="label"
        tone={textTone}
        numberOfLines={1}
        style={{ flexShrink: 1, maxWidth: 220 }}
      >
        {label}
      </Text>
      <Icon name="chevron-down" size={14} tone={textTone} />
    </Pill>
  );
}
