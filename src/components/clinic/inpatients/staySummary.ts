import { sumCharges } from '@domain/charges/chargeAmounts';
import type { RoomNight } from '@domain/charges/chargeBuilders';
import { listInpatientNights } from '@domain/clinic/inpatientStay';
import { sumAmounts } from '@domain/money';

import type { Charge, Visit, VisitNote } from '@/api/types';

export interface StaySummary {
  /** What a discharge today would bill. */
  nights: RoomNight[];
  roomTotal: number;
  /** Before tax. */
  runningTotal: number;
  hasNoteToday: boolean;
}

export interface StaySources {
  charges: readonly Charge[];
  notes: readonly VisitNote[];
  today: string;
  getRoomName: (roomId: string) => string;
}

export function summarizeStay(visit: Visit, sources: StaySources): StaySummary {
  const { charges, notes, today, getRoomName } = sources;
  const nights = listInpatientNights(visit, today, getRoomName);
  const roomTotal = sumAmounts(nights.map((night) => night.dailyRate));
  return {
    nights,
    roomTotal,
    runningTotal: roomTotal + sumCharges(charges),
    hasNoteToday: notes.some((note) => note.kind === 'progress' && note.date === today),
  };
}
