import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/types';

export interface LinkedRecord {
  type: Schemas['ReportRecord']['type'] | Schemas['ReconciliationFailure']['type'];
  id: string;
}

/** Returns a function that gives a record's press handler. A device has no screen. */
export function useRecordLink(): (record: LinkedRecord) => (() => void) | undefined {
  const navigation = useNavigation();

  return ({ type, id }) => {
    switch (type) {
      case 'sale':
        return () => navigation.navigate('SaleDetail', { saleId: id });
      case 'movement':
        return () => navigation.navigate('MovementDetail', { movementId: id });
      case 'charge':
        return () => navigation.navigate('ChargeDetail', { chargeId: id });
      case 'cashEntry':
        return () => navigation.navigate('CashEntryDetail', { entryId: id });
      case 'shift':
        return () => navigation.navigate('ShiftDetail', { shiftId: id });
      case 'item':
        return () => navigation.navigate('ItemDetail', { itemId: id });
      case 'rejectedMutation':
        return () => navigation.navigate('RejectedWrites');
      case 'device':
        return undefined;
    }
  };
}
