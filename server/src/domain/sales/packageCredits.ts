import Big from 'big.js';

import { deriveId } from '../ids';
import { sumQuantities } from '../money';
import type { RecordOf } from '../records';
import type { SaleRecord } from './buildSale';
import type { ResolvedLine, UsedCredit } from './resolveLines';

type Components = RecordOf<'item'>['components'];

/** Negative when two devices used the same credit, or its package was reversed after a use. */
export function getRemainingQty(credit: { totalQty: number; usedQty: number }): number {
  return sumQuantities([credit.totalQty, -credit.usedQty]);
}

/** Returns the credits that the sale's packages give its customer; none without a customer. */
export function buildPackageCredits(
  sale: SaleRecord,
  getComponents: (packageId: string) => Components,
): (RecordOf<'packageCredit'> & { saleLineId: string })[] {
  const { customerId, createdAt } = sale;
  if (!customerId) return [];

  const packageLines = sale.lines.filter((line) => line.itemType === 'package');
  return packageLines.flatMap((line) =>
    getComponents(line.itemId).map((component) => ({
      id: getPackageCreditId(line.id, component.itemId),
      customerId,
      saleLineId: line.id,
      packageName: line.name,
      serviceId: component.itemId,
      totalQty: new Big(component.qty).times(line.qty).toNumber(),
      usedQty: 0,
      createdAt,
    })),
  );
}

function getPackageCreditId(saleLineId: string, serviceId: string): string {
  return deriveId('packageCredit', saleLineId, serviceId);
}

/** Returns each credit that `lines` use, with its `usedQty` after the sale. */
export function redeemCredits(lines: readonly ResolvedLine[]): UsedCredit[] {
  const credits = new Map<string, UsedCredit>();
  for (const { credit, input } of lines) {
    if (!credit) continue;
    const { usedQty } = credits.get(credit.id) ?? credit;
    credits.set(credit.id, { ...credit, usedQty: sumQuantities([usedQty, input.qty]) });
  }
  return [...credits.values()];
}
