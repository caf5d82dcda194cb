import type { ReactElement, ReactNode } from 'react';

import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A value that is unusual but allowed. */
  warning?: string;
  error?: string;
}

/** The label above a control and the message below it. */
export function Field({
  label,
  hint,
  warning,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const note = warning || hint;

  return (
    <Stack gap="xs">
      <Text variant="label" weight="regular" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" tone="error" role="alert">
          {error}
        </Text>
      ) : null}
      {!error && note ? (
        <Text variant="caption" tone={warning ? 'warning' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}
