import type { VitalSign } from '@domain/clinic/examination';

import type { VitalsReading } from '../record/useVitalsHistory';

/** A change since the last visit that is worth a second look, as a share of the earlier value. */
const NOTABLE_CHANGE_RATIOS: Record<VitalSign, number> = {
  weightKg: 0.1,
  tempC: 0.025,
  heartRate: 0.3,
  respRate: 0.5,
};

/** `readings` are oldest first. A visit that skipped `sign` does not hide an earlier value. */
export function findPreviousValue(
  readings: readonly VitalsReading[],
  visitCreatedAt: string,
  sign: VitalSign,
): number | null {
  const values = readings
    .filter((reading) => reading.createdAt < visitCreatedAt)
    .flatMap((reading) => reading.vitals[sign] ?? []);
  return values.pop() ?? null;
}

export function findSignificantChange(
  sign: VitalSign,
  previousValue: number,
  value: number,
): 'rise' | 'fall' | null {
  if (Math.abs(value - previousValue) < previousValue * NOTABLE_CHANGE_RATIOS[sign]) return null;
  return value > previousValue ? 'rise' : 'fall';
}
