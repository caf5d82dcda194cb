import type { IconName } from './Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}
