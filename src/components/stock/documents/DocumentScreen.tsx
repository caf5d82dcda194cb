import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { KeyValueRow, Screen, useToast, useUnsavedChangesGuard } from '@/components/ui';

interface DocumentScreenProps<Draft extends FieldValues, Values> {
  form: UseFormReturn<Draft, unknown, Values>;
  title: string;
  branchName: string;
  lineCount: number;
  summary: { label: string; value: string };
  submitLabel: string;
  successMessage: string;
  /** Resolves with false when the user backs out of a confirmation. */
  confirm?: () => Promise<boolean>;
  post: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** The frame of a form that posts stock movements. */
export function DocumentScreen<Draft extends FieldValues, Values>({
  form,
  title,
  branchName,
  lineCount,
  summary,
  submitLabel,
  successMessage,
  confirm,
  post,
  children,
}: DocumentScreenProps<Draft, Values>): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (values) => {
    if (confirm && !(await confirm())) return;
    await post(values);
    toast.show(successMessage);
    allowLeave();
    navigation.goBack();
  });

  const footer = (
    <>
      {lineCount > 0 && <KeyValueRow emphasis="strong" {...summary} />}
      <OnlineSubmitButton label={submitLabel} disabled={lineCount === 0} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} subtitle={branchName} width="form" footer={footer}>
      {children}
    </Screen>
  );
}
