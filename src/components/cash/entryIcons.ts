import type { CashClass } from '@domain/enums';

import type { IconName } from '@/components/ui';

export const ENTRY_ICONS: Record<CashClass, IconName> = {
  operating_expense: 'receipt-outline',
  other_income: 'trending-up-outline',
  stock_purchase: 'cube-outline',
  doctor_payout: 'medkit-outline',
  tax_payment: 'document-text-outline',
  equipment: 'construct-outline',
  owner_drawing: 'person-outline',
  owner_contribution: 'person-add-outline',
  opening_balance: 'flag-outline',
  transfer: 'swap-horizontal-outline',
};
