import { COMMON_SPECIES, findCommonSpecies } from '@domain/customers/species';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipRow, Field, TextField } from '@/components/ui';

const OTHER = 'other';

interface FormSpeciesFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormSpeciesField<Values extends FieldValues, Output>(
  binding: FormSpeciesFieldProps<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(binding);
  const { value, onChange } = field;
  const { t } = useTranslation();
  const [isOther, setIsOther] = useState(value !== '' && !findCommonSpecies(value));
  const label = t('customers.pet.species');
  const options = [...COMMON_SPECIES, OTHER] as const;

  function selectOption(option: string): void {
    setIsOther(option === OTHER);
    onChange(option === OTHER ? '' : option);
  }

  return (
    <>
      <Field label={label}>
        <ChipRow
          wrap
          label={label}
          options={options.map((value) => ({ value, label: t(`customers.species.${value}`) }))}
          value={isOther ? OTHER : findCommonSpecies(value)}
          onChange={selectOption}
        />
      </Field>
      {isOther && (
        <TextField
          label={t('customers.pet.otherSpecies')}
          value={value}
          error={fieldState.error?.message}
          onChange={onChange}
        />
      )}
    </>
  );
}
