import { useTranslation } from 'react-i18next';

import type { DoctorFee } from '@/api/types';
import { useFormat } from '@/i18n';

export function useFeeRuleText(): (rule: Pick<DoctorFee, 'feeType' | 'value'>) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ feeType, value }) =>
    feeType === 'fixed' ? t('clinic.fees.types.fixed') : `${format.quantity(value)}%`;
}
