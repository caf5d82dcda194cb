import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Charge } from '@/api/types';
import { Badge } from '@/components/ui';

const STATUS_TONES = {
  inProgress: 'info',
  unpaid: 'warning',
  paid: 'success',
  cancelled: 'neutral',
  written_off: 'neutral',
} as const;

function getChargeStatus(charge: Charge): keyof typeof STATUS_TONES {
  if (charge.reversal) return charge.reversal;
  if (charge.paid) return 'paid';
  return charge.billable ? 'unpaid' : 'inProgress';
}

export function ChargeStatusBadge({ charge }: { charge: Charge }): ReactElement {
  const { t } = useTranslation();
  const status = getChargeStatus(charge);
  return <Badge label={t(`clinic.charges.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
