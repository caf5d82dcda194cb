import { randomUUID } from 'node:crypto';

import { worksInBranch } from '@domain/permissions';
import { calculateSaleTotals } from '@domain/sales/saleTotals';

import { createMutex } from '@/platform/mutex';
import type { SyncClient } from '@/sync/SyncClient';
import type { SyncOptions } from '@/sync/syncOptions';
import { SAVED_OFFLINE } from '@test/mutations';

import {
  callApi,
  createBranch,
  createBusiness,
  createItem,
  inviteStaff,
  receiveStock,
  type TestBusiness,
} from '../../support/api';
import { createDeviceOptions } from './devices';
import type { Step } from './scenario';
import { NO_FAULTS, sendAndDiscard, SimulatedTab } from './SimulatedTab';

export const OPENING_QTY = 20;

type StepOf<Kind> = Extract<Step, { kind: Kind }>;

export interface SavedSale {
  id: string;
  number: string;
}

function createDeviceTabs(options: SyncOptions, tabCount: number): SimulatedTab[] {
  const deviceOptions = { ...options, runExclusive: createMutex() };
  const storedValues = new Map<string, string>();
  return Array.from({ length: tabCount }, () => new SimulatedTab(deviceOptions, storedValues));
}

/** A business with two branches and one product, whose devices run the app's own sync code. */
export class Simulation {
  /** The sales that a user saw as saved. */
  readonly savedSales: SavedSale[] = [];
  readonly tabs: SimulatedTab[];

  private constructor(
    readonly business: TestBusiness,
    readonly branchIds: [string, string],
    readonly itemId: string,
    readonly ownerOptions: SyncOptions,
    readonly cashierOptions: SyncOptions,
  ) {
    this.tabs = [
      ...createDeviceTabs(cashierOptions, 2),
      ...createDeviceTabs(cashierOptions, 1),
      ...createDeviceTabs(ownerOptions, 1),
    ];
  }

  static async create(): Promise<Simulation> {
    const business = await createBusiness();
    const branchIds: [string, string] = [business.branchId, await createBranch(business)];
    const itemId = await createItem(business, { cost: 60_000 });
    await receiveStock(business, { itemId, qty: OPENING_QTY, totalCost: 1_000_000 });
    const cashier = await inviteStaff(business, { role: 'cashier', name: 'Citra', branchIds });

    const ownerOptions = await createDeviceOptions(business.owner);
    const cashierOptions = await createDeviceOptions(cashier);
    const simulation = new Simulation(business, branchIds, itemId, ownerOptions, cashierOptions);
    for (const tab of simulation.tabs) await tab.client.pull();
    return simulation;
  }

  async runStep(step: Step): Promise<void> {
    if (step.kind === 'changeAccess') return this.changeAccess(step);
    if (step.kind === 'changePrice') {
      await callApi(this.business.owner, 'PATCH', `/items/${this.itemId}`, { price: step.price });
      return;
    }

    const tab = this.tabs[step.tabIndex];
    if (!tab) throw new Error(`tabIndex ${step.tabIndex} is out of range`);
    if (step.kind === 'sell') {
      const sale = await tab.runStep(step.faults, (client) => this.sell(tab, client, step));
      if (sale) this.savedSales.push(sale);
    }
    if (step.kind === 'push') await tab.runStep(step.faults, (client) => client.push());
    if (step.kind === 'pull') await tab.runStep(step.faults, (client) => client.pull());
    if (step.kind === 'restart') await tab.restart();
    if (step.kind === 'signOutAndIn') {
      await tab.runStep(step.faults, (client) => client.eraseCopy());
      await tab.restart();
      await tab.runStep(step.faults, (client) => client.pull());
    }
  }

  /** Ends the faults, and lets every device send and receive everything. */
  async settle(): Promise<void> {
    for (const tab of this.tabs) await tab.runStep(NO_FAULTS, (client) => client.push());
    for (const request of this.tabs.flatMap((tab) => tab.delayedRequests)) {
      await sendAndDiscard(request);
    }
    await callApi(this.business.owner, 'PATCH', `/staff/${this.cashierOptions.staffId}`, {
      active: true,
    });
    for (const { client } of this.tabs) {
      await client.pull();
      await client.push();
    }
    for (const { client } of this.tabs) await client.pull();
  }

  private async changeAccess(step: StepOf<'changeAccess'>): Promise<void> {
    await callApi(this.business.owner, 'PATCH', `/staff/${this.cashierOptions.staffId}`, {
      active: step.active,
      permissionOverrides: { giveDiscounts: step.giveDiscounts },
      branchIds: step.hasSecondBranch ? this.branchIds : [this.business.branchId],
    });
  }

  /** Sells at the price that the device knows. Returns null when its screen would offer no sale. */
  private async sell(
    tab: SimulatedTab,
    client: SyncClient,
    { qty, discount, branchIndex }: StepOf<'sell'>,
  ): Promise<SavedSale | null> {
    const { view } = client.replica.records.database;
    const item = view.get('item', this.itemId);
    const staff = view.get('staff', tab.options.staffId);
    const branchId = this.branchIds[branchIndex];
    if (!item || !staff || !branchId || !worksInBranch(staff, branchId)) return null;

    const cart = {
      lines: [{ itemType: item.type, itemId: item.id, qty, price: item.price, discount }],
      orderDiscount: 0,
      taxRate: 11,
      pricesIncludeTax: false,
      roundingIncrement: 1,
    };
    const id = randomUUID();
    const { total } = calculateSaleTotals(cart);
    const payments = [{ method: 'cash' as const, amount: total }];
    const number = await client.writer.addSale(
      { ...cart, id, branchId, total, payments },
      SAVED_OFFLINE,
    );
    return { id, number };
  }
}
