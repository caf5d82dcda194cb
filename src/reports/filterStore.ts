import type { Comparison, Period, PeriodPreset } from '@domain/reports/periods';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { storage } from '@/platform/storage';

export interface ReportFilters {
  /** A preset follows the calendar; a custom period stays as chosen. */
  period: PeriodPreset | Period;
  branch: string;
  comparison: Comparison;
}

export const DEFAULT_FILTERS: ReportFilters = {
  period: 'thisMonth',
  branch: 'all',
  comparison: 'previousPeriod',
};

/** Shared by all reports, and kept on the device. */
export const useFilterStore = create<ReportFilters>()(
  persist(() => DEFAULT_FILTERS, {
    name: 'reportFilters',
    storage: createJSONStorage<ReportFilters>(() => ({
      getItem: (key) => storage.get(key),
      // If this write fails, the filters only return to their defaults at the next start.
      setItem: (key, value) => Promise.allSettled([storage.set(key, value)]),
      removeItem: (key) => storage.remove(key),
    })),
  }),
);

export function setReportFilters(changes: Partial<ReportFilters>): void {
  useFilterStore.setState(changes);
}
