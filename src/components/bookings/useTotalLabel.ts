import { useTranslation } from 'react-i18next';

import { useSession } from '@/contexts/SessionContext';

/** Names a sum of catalog prices, to which the POS may still add tax. */
export function useTotalLabel(): string {
  const { t } = useTranslation();
  const { taxRate, pricesIncludeTax } = useSession().business;
  return taxRate > 0 && !pricesIncludeTax ? t('bookings.totalBeforeTax') : t('common.total');
}
