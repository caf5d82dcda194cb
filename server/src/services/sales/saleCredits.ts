import Big from 'big.js';

import { toBusinessDate } from '../../domain/dates';
import { sumQuantities } from '../../domain/money';
import type { SaleRecord } from '../../domain/sales/buildSale';
import {
  buildPackageCredits,
  getRemainingQty,
  redeemCredits,
} from '../../domain/sales/packageCredits';
import type { ResolvedLine, UsedCredit } from '../../domain/sales/resolveLines';
import type { ReversedRange } from '../../domain/sales/reversal';
import { ItemComponent } from '../../models/ItemComponent';
import { PackageCredit } from '../../models/PackageCredit';
import type { WriteContext } from '../context';
import { getOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';

const CREDIT_DECIMALS = 6;

/** Devices keep a credit for as long as some of it is left. */
function trackCredit(context: WriteContext, credit: UsedCredit): void {
  trackChange(context, {
    type: 'packageCredit',
    id: credit.id,
    closedOn: getRemainingQty(credit) > 0 ? null : toBusinessDate(context.now, 'UTC'),
  });
}

export async function grantCredits(context: WriteContext, sale: SaleRecord): Promise<void> {
  const { business, transaction } = context;
  const packageLines = sale.lines.filter((line) => line.itemType === 'package');
  if (packageLines.length === 0) return;

  const components = await ItemComponent.findAll({
    where: { parentId: packageLines.map((line) => line.itemId) },
    transaction,
  });
  const credits = buildPackageCredits(sale, (packageId) =>
    components.filter((component) => component.parentId === packageId),
  );
  await PackageCredit.bulkCreate(
    credits.map((credit) => ({
      ...credit,
      businessId: business.id,
      createdAt: new Date(credit.createdAt),
    })),
    { transaction },
  );
  for (const credit of credits) trackCredit(context, credit);
}

export async function consumeCredits(
  context: WriteContext,
  lines: readonly ResolvedLine[],
): Promise<void> {
  for (const credit of redeemCredits(lines)) {
    await PackageCredit.update(
      { usedQty: credit.usedQty },
      { where: { id: credit.id }, transaction: context.transaction },
    );
    trackCredit(context, credit);
  }
}

async function returnCredit(
  context: WriteContext,
  creditId: string,
  { fromQty, toQty }: ReversedRange,
): Promise<void> {
  const credit = await getOwnedRow(context, PackageCredit, creditId);
  const usedQty = sumQuantities([credit.usedQty, fromQty, -toQty]);
  await credit.update({ usedQty }, { transaction: context.transaction });
  trackCredit(context, credit);
}

async function withdrawCredits(
  context: WriteContext,
  { line, fromQty, toQty }: ReversedRange,
): Promise<void> {
  const { transaction } = context;
  const credits = await PackageCredit.findAll({ where: { saleLineId: line.id }, transaction });
  for (const credit of credits) {
    const totalQty = new Big(credit.totalQty)
      .times(sumQuantities([line.qty, -toQty]))
      .div(sumQuantities([line.qty, -fromQty]))
      .round(CREDIT_DECIMALS)
      .toNumber();
    await credit.update({ totalQty }, { transaction });
    trackCredit(context, credit);
  }
}

/** Gives back the credits that the reversed lines used, and withdraws those that they gave. */
export async function reverseCredits(
  context: WriteContext,
  ranges: readonly ReversedRange[],
): Promise<void> {
  for (const range of ranges) {
    const { packageCreditId, itemType } = range.line;
    if (packageCreditId) await returnCredit(context, packageCreditId, range);
    if (itemType === 'package') await withdrawCredits(context, range);
  }
}
