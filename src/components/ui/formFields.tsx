import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { AmountField } from './AmountField';
import { ChipRow, type ChipRowProps } from './ChipRow';
import { DateField } from './DateField';
import type { DateTimeFieldProps } from './DateTimeFieldProps';
import { DecimalField, type DecimalFieldProps } from './DecimalField';
import { Field, type FieldProps } from './Field';
import type { NumberFieldProps } from './NumberInput';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField } from './TimeField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onBlur' | 'onClear' | 'error' | 'ref'>;

/** `clearable` adds a button that sets the value to null. */
type Clearable<Props> = Props & { clearable?: boolean };

function useBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  const valueProps = {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
  const textProps = { ...valueProps, onBlur: field.onBlur, ref: field.ref };
  const numberProps = {
    ...textProps,
    // NaN fails validation, whereas null would save an optional field as empty.
    onChange: (value: number | null, isMalformed: boolean) =>
      field.onChange(isMalformed ? NaN : value),
  };
  return { valueProps, textProps, numberProps, clearValue: () => field.onChange(null) };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const { textProps } = useBinding({ control, name });
  return <TextField {...props} {...textProps} />;
}

export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberFieldProps, Values, Output>): ReactElement {
  const { numberProps } = useBinding({ control, name });
  return <AmountField {...props} {...numberProps} />;
}

export function FormDecimalField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DecimalFieldProps, Values, Output>): ReactElement {
  const { numberProps } = useBinding({ control, name });
  return <DecimalField {...props} {...numberProps} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...props
}: BoundProps<Clearable<SelectFieldProps<string>>, Values, Output>): ReactElement {
  const { valueProps, clearValue } = useBinding({ control, name });
  return (
    <SelectField<string> {...props} {...valueProps} onClear={clearable ? clearValue : undefined} />
  );
}

export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: BoundProps<FieldProps & Pick<ChipRowProps<string>, 'options'>, Values, Output>): ReactElement {
  const { error, ...chipProps } = useBinding({ control, name }).valueProps;
  return (
    <Field {...props} error={error}>
      <ChipRow<string> wrap label={props.label} options={options} {...chipProps} />
    </Field>
  );
}

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchFieldProps, Values, Output>): ReactElement {
  const { value, onChange } = useBinding({ control, name }).valueProps;
  return <SwitchField {...props} value={value} onChange={onChange} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...props
}: BoundProps<Clearable<DateTimeFieldProps>, Values, Output>): ReactElement {
  const { valueProps, clearValue } = useBinding({ control, name });
  return <DateField {...props} {...valueProps} onClear={clearable ? clearValue : undefined} />;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateTimeFieldProps, Values, Output>): ReactElement {
  const { valueProps } = useBinding({ control, name });
  return <TimeField {...props} {...valueProps} />;
}
