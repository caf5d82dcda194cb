import { useTranslation } from 'react-i18next';

import type { Sale } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';
import { useRecord } from '@/sync/hooks';

import { buildReceipt, type Receipt } from './buildReceipt';
import { useBranchFormat } from './useBranchFormat';

export function useReceipt(sale: Sale): Receipt {
  const { t } = useTranslation();
  const format = useBranchFormat(sale.branchId);
  const sources = {
    sale,
    business: useSession().business,
    branch: useRecord('branch', sale.branchId),
    cashierName: useRecord('staff', sale.cashierId)?.name,
    customerName: useRecord('customer', sale.customerId)?.name,
    petName: useRecord('pet', sale.petId)?.name,
  };
  return buildReceipt(sources, t, format);
}
