export interface SaleNumberParts {
  branchCode: string;
  devicePrefix: string;
  /** Counts from 1 for each branch and device. */
  counter: number;
}

export function formatSaleNumber({ branchCode, devicePrefix, counter }: SaleNumberParts): string {
  return `${branchCode}-${devicePrefix}-${String(counter).padStart(4, '0')}`;
}

/** Returns null for a number that another client formatted differently. */
export function parseSaleNumber(saleNumber: string): SaleNumberParts | null {
  const [, branchCode, devicePrefix, counter] = /^(\w+)-(\w+)-(\d+)$/.exec(saleNumber) ?? [];
  if (!branchCode || !devicePrefix) return null;
  return { branchCode, devicePrefix, counter: Number(counter) };
}
