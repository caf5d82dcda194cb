import { getSignificantDigits } from '@domain/customers/phoneNumbers';
import { useCallback, useDeferredValue } from 'react';

import type { Customer, Pet } from '@/api/types';
import { useRecords, useTable } from '@/sync/hooks';

import { useSearch } from './useSearch';

const PHONE_QUERY = /^[\s(]*\+?[\d\s().-]+$/;

export function isPhoneQuery(query: string): boolean {
  return PHONE_QUERY.test(query) && /\d/.test(query);
}

function useSearchText(query: string): string {
  const deferredQuery = useDeferredValue(query);
  return isPhoneQuery(deferredQuery) ? getSignificantDigits(deferredQuery) : deferredQuery;
}

/** Matches a customer's name, phone, e-mail and the names of their pets. */
export function useCustomerSearch(query: string): Customer[] {
  const pets = useTable('pet');
  const getFields = useCallback(
    (customer: Customer) => [
      customer.name,
      getSignificantDigits(customer.phone),
      customer.email ?? '',
      ...pets.listBy('customerId', customer.id).map((pet) => pet.name),
    ],
    [pets],
  );
  return useSearch(useRecords('customer'), getFields, useSearchText(query));
}

/** Matches a pet's name and breed, and its owner's name and phone. */
export function usePetSearch(query: string): Pet[] {
  const customers = useTable('customer');
  const getFields = useCallback(
    (pet: Pet) => {
      const owner = customers.get(pet.customerId);
      return [pet.name, owner?.name ?? '', getSignificantDigits(owner?.phone ?? ''), pet.breed];
    },
    [customers],
  );
  return useSearch(useRecords('pet'), getFields, useSearchText(query));
}
