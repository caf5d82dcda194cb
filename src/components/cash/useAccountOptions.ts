import { CASH_ACCOUNTS, type CashAccount } from '@domain/enums';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui';

export function useAccountOptions(): Option<CashAccount>[] {
  const { t } = useTranslation();
  return CASH_ACCOUNTS.map((value) => ({ value, label: t(`common.accounts.${value}`) }));
}
