import { isStockedType } from '../../domain/catalog/itemRules';
import { toBusinessDate } from '../../domain/dates';
import type { MovementReason } from '../../domain/enums';
import { NotFoundError, ValidationError } from '../../domain/errors';
import { getStockId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import { multiplyAmount } from '../../domain/money';
import {
  calculateIssue,
  calculateReceipt,
  calculateRevaluation,
  calculateValueAtAverageCost,
} from '../../domain/stock/costing';
import type { WriteContext } from '../context';
import { getBranch } from '../scope';
import { trackChange } from '../sync/changeLog';
import { insertMovements, selectBalances, type BalanceRow, type MovementRow } from './ledgerRows';

/** What the movements of one batch have in common. */
export interface MovementSource {
  branchId: string;
  /** Defaults to now. */
  occurredAt?: Date;
  saleId?: string;
  documentId?: string;
  supplier?: string;
  note?: string;
}

export interface MovementEntry {
  itemId: string;
  reason: MovementReason;
  /** Overrides the source's time. */
  occurredAt?: Date;
  saleLineId?: string;
  chargeId?: string;
}

export function trackStock(context: WriteContext, branchId: string, itemId: string): void {
  trackChange(context, { type: 'stock', id: getStockId(branchId, itemId), branchId });
}

/**
 * Costs any number of movements of one branch in memory, between one read and one write.
 * The business lock of `WriteContext` keeps the balances that it read current.
 */
export class MovementBatch {
  private readonly movements: MovementRow[] = [];
  /** By instant: time zone conversion is slow, and most movements share one instant. */
  private readonly businessDates = new Map<number, string>();

  private constructor(
    private readonly context: WriteContext,
    private readonly source: MovementSource & { occurredAt: Date },
    private readonly timeZone: string,
    private readonly balances: Map<string, BalanceRow>,
  ) {}

  static async open(
    context: WriteContext,
    source: MovementSource,
    lines: readonly { itemId: string }[],
  ): Promise<MovementBatch> {
    const { branchId, occurredAt = context.now } = source;
    const { timeZone } = await getBranch(context, branchId);
    const itemIds = lines.map((line) => line.itemId);
    const rows =
      lines.length > 0 ? await selectBalances(context, { branchId, itemIds, occurredAt }) : [];
    const balances = new Map(rows.map((row) => [row.itemId, row]));
    const batch = new MovementBatch(context, { ...source, occurredAt }, timeZone, balances);
    itemIds.forEach((itemId) => batch.getBalance(itemId));
    return batch;
  }

  getBalance(itemId: string): BalanceRow {
    const balance = this.balances.get(itemId);
    if (!balance) throw new NotFoundError('Item', itemId);
    if (!isStockedType(balance.type)) {
      throw new ValidationError(
        'item_not_stocked',
        `item ${itemId} has type ${balance.type}; only a product or drug has stock`,
        { name: balance.name },
      );
    }
    return balance;
  }

  /** Removes a positive `qty` and returns its cost. */
  issue(entry: MovementEntry, qty: number): number {
    const current = this.getBalance(entry.itemId);
    const { balance, cost } = calculateIssue(current, qty, current.defaultUnitCost);
    Object.assign(current, balance);
    this.append(entry, -qty, -cost);
    return cost;
  }

  /** Adds a positive `qty`, by default at the item's cost. */
  receive(entry: MovementEntry, qty: number, totalCost?: number): void {
    const current = this.getBalance(entry.itemId);
    const cost = totalCost ?? multiplyAmount(current.defaultUnitCost, qty);
    const { balance, costCorrection } = calculateReceipt(current, qty, cost);
    Object.assign(current, balance);
    this.append(entry, qty, cost);
    if (costCorrection !== 0) {
      this.append({ ...entry, reason: 'cost_correction' }, 0, costCorrection);
    }
  }

  /** Posts a signed `difference` at the average cost. A zero is posted too. */
  adjust(entry: MovementEntry, difference: number): void {
    if (difference > 0) {
      const current = this.getBalance(entry.itemId);
      const cost = calculateValueAtAverageCost(current, difference, current.defaultUnitCost);
      this.receive(entry, difference, cost);
    } else {
      this.issue(entry, -difference);
    }
  }

  /** Sets the value of the quantity on hand. */
  revalue(itemId: string, value: number): void {
    const current = this.getBalance(itemId);
    if (current.qty <= 0) {
      throw new ValidationError(
        'nothing_to_revalue',
        `item ${itemId} has qty ${current.qty}; a revaluation needs a positive qty`,
        { name: current.name },
      );
    }
    const difference = value - current.value;
    if (difference === 0) return;

    Object.assign(current, calculateRevaluation(current, value));
    this.append({ itemId, reason: 'revaluation' }, 0, difference);
  }

  async save(): Promise<void> {
    if (this.movements.length === 0) return;

    const { branchId } = this.source;
    const balances = [...this.balances.values()].map(({ itemId, qty, value, lastUnitCost }) => {
      return { id: getStockId(branchId, itemId), itemId, qty, value, lastUnitCost };
    });
    await insertMovements(this.context, branchId, this.movements, balances);
    balances.forEach(({ itemId }) => trackStock(this.context, branchId, itemId));
  }

  private append(entry: MovementEntry, qty: number, value: number): void {
    const balance = this.getBalance(entry.itemId);
    if (Math.abs(value) > LIMITS.amount || !Number.isSafeInteger(balance.value)) {
      throw new ValidationError(
        'stock_value_too_large',
        `value ${value} of item ${entry.itemId} exceeds the limit of ${LIMITS.amount}`,
        { name: balance.name, limit: LIMITS.amount },
      );
    }
    const { saleId, documentId, supplier = '', note = '' } = this.source;
    const occurredAt = entry.occurredAt ?? this.source.occurredAt;
    this.movements.push({
      ...entry,
      qty,
      value,
      occurredAt,
      businessDate: this.getBusinessDate(occurredAt),
      saleId,
      documentId,
      supplier,
      note,
    });
  }

  private getBusinessDate(instant: Date): string {
    const businessDate =
      this.businessDates.get(instant.getTime()) ?? toBusinessDate(instant, this.timeZone);
    this.businessDates.set(instant.getTime(), businessDate);
    return businessDate;
  }
}
