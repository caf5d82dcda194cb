import { useState } from 'react';

import type { Sale } from '@/api/types';
import { useDeviceShift, useOpenShifts } from '@/contexts/useOpenShifts';

/** Starts on the sale's own shift while it is open, or else on this device's. */
export function useReversalShift(sale: Sale): [string | null, (shiftId: string | null) => void] {
  const saleShift = useOpenShifts(sale.branchId).find((shift) => shift.id === sale.shiftId);
  const deviceShift = useDeviceShift(sale.branchId);
  return useState(saleShift?.id ?? deviceShift?.id ?? null);
}
