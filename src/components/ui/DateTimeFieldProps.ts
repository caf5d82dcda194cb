import type { FieldProps } from './Field';

/** Values are `yyyy-MM-dd` in a date field and `HH:mm` in a time field. */
export interface DateTimeFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
  min?: string;
  max?: string;
  disabled?: boolean;
}

export interface DateTimeInputProps extends DateTimeFieldProps {
  mode: 'date' | 'time';
}
