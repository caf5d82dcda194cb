import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';

export interface LinkedRecord {
  type: Schemas['ReportRecord']['type'] | Schemas['ReconciliationFailure']['type'];
  id: string;
}

/** Returns a function that gives a record's press handler, if it has a screen for this user. */
export function useRecordLink(): (record: LinkedRecord) => (() => void) | undefined {
  const navigation = useNavigation();
  const { can } = useSession();

  return ({ type, id }) => {
    switch (type) {
      case 'sale':
        return can('sell') ? () => navigation.navigate('SaleDetail', { saleId: id }) : undefined;
      case 'movement':
        return () => navigation.navigate('MovementDetail', { movementId: id });
      case 'charge':
        return () => navigation.navigate('ChargeDetail', { chargeId: id });
      case 'item':
        return () => navigation.navigate('ItemDetail', { itemId: id });
      case 'rejectedMutation':
        return () => navigation.navigate('RejectedWrites');
      default:
        return undefined;
    }
  };
}
