import { useTranslation } from 'react-i18next';

import { useSession } from '@/contexts/SessionContext';

/** Says that the POS will add tax to charges, where it will. */
export function useTaxCaption(): string | undefined {
  const { t } = useTranslation();
  const { taxRate, pricesIncludeTax } = useSession().business;
  return taxRate > 0 && !pricesIncludeTax ? t('clinic.charges.beforeTax') : undefined;
}
