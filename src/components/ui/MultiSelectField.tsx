import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import type { SelectFieldProps } from './SelectField';

export interface MultiSelectFieldProps<Value extends string> extends Omit<
  SelectFieldProps<Value>,
  'value' | 'onChange'
> {
  value: readonly Value[] | undefined;
  onChange: (values: Value[]) => void;
}

export function MultiSelectField<Value extends string>({
  options,
  action,
  value: values = [],
  onChange,
  ...pickerProps
}: MultiSelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label)
    .join(', ');

  function toggleValue(toggledValue: Value): void {
    const otherValues = values.filter((value) => value !== toggledValue);
    onChange(values.includes(toggledValue) ? otherValues : [...values, toggledValue]);
  }

  return (
    <View>
      <PickerField {...pickerProps} valueText={valueText} onPress={() => setIsOpen(true)} />
      <OptionSheet
        multiple
        visible={isOpen}
        title={pickerProps.label}
        options={options}
        action={action}
        selectedValues={values}
        onSelect={toggleValue}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
