import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface SelectFieldProps<Value extends string>
  extends
    Omit<PickerFieldProps, 'valueText' | 'onPress'>,
    Pick<OptionSheetProps<Value>, 'options' | 'action'> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  action,
  value,
  onChange,
  ...pickerProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <View>
      <PickerField
        {...pickerProps}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={pickerProps.label}
        options={options}
        action={action}
        selectedValues={selectedOption ? [selectedOption.value] : []}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
