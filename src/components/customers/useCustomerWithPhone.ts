import { getPhoneSuffix, isSamePhone } from '@domain/customers/phoneNumbers';
import { groupBy } from '@domain/groupBy';
import { useMemo } from 'react';

import type { Customer } from '@/api/types';
import { useRecords } from '@/sync/hooks';

/** Finds a customer other than `ownId` who already has `phone`. */
export function useCustomerWithPhone(phone: string, ownId: string): Customer | undefined {
  const customers = useRecords('customer');
  const customersBySuffix = useMemo(
    () => groupBy(customers, (customer) => getPhoneSuffix(customer.phone)),
    [customers],
  );

  return customersBySuffix
    .get(getPhoneSuffix(phone))
    ?.find((customer) => customer.id !== ownId && isSamePhone(customer.phone, phone));
}
