import { toNestErrors } from '@hookform/resolvers';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldError, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { translateCustomIssue, translateIssue } from '@/i18n';

/** A form's values before validation: a number field is null while empty and NaN while malformed. */
export type FormDraft<Values> = {
  [Key in keyof Values]: Values[Key] extends infer Value
    ? Value extends number
      ? number | null
      : Value extends object
        ? FormDraft<Value>
        : Value
    : never;
};

export type ZodForm<Schema extends z.ZodType<FieldValues, FieldValues>> = UseFormReturn<
  FormDraft<z.input<Schema>>,
  unknown,
  z.output<Schema>
>;

function toFieldErrors(issues: z.core.$ZodIssue[]): Record<string, FieldError> {
  const errors: Record<string, FieldError> = {};
  for (const issue of issues) {
    const message = issue.code === 'custom' ? translateCustomIssue(issue) : issue.message;
    errors[issue.path.join('.')] ??= { type: issue.code, message };
  }
  return errors;
}

/** zodResolver is not used: it would show the technical `message` of the domain's custom checks. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<FormDraft<Input>>>,
): UseFormReturn<FormDraft<Input>, unknown, Output> {
  return useForm<FormDraft<Input>, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values, { error: translateIssue });
      if (result.success) {
        return { values: result.data, errors: {} };
      }
      return { values: {}, errors: toNestErrors(toFieldErrors(result.error.issues), options) };
    },
  });
}
