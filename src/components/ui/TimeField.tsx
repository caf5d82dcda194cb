import type { ReactElement } from 'react';

import type { DateTimeFieldProps } from './DateTimeFieldProps';
import { DateTimeInput } from './DateTimeInput';

export function TimeField(props: DateTimeFieldProps): ReactElement {
  return <DateTimeInput {...props} mode="time" />;
}
