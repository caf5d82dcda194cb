import { addDaysToDate, toBusinessDate } from '@domain/dates';
import { groupBy } from '@domain/groupBy';
import { sumQuantities } from '@domain/money';
import { parsePayload } from '@domain/mutations';
import { RECORD_TYPES } from '@domain/records';
import { parseSaleNumber } from '@domain/saleNumbers';
import { expect, test } from '@playwright/test';

import type { RecordView } from '@/sync/reducers/reducer';
import type { SyncOptions } from '@/sync/syncOptions';
import { MemoryStorage } from '@test/MemoryStorage';

import { callApi } from '../support/api';
import { openSyncedClient } from './support/devices';
import { generateSteps } from './support/scenario';
import { OPENING_QTY, Simulation, type SavedSale } from './support/Simulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const LEDGER_CHECKS = ['saleLines', 'salePayments', 'saleCosts', 'stockLevels', 'feeEntries'];

async function pullNewCopy(options: SyncOptions): Promise<RecordView> {
  const client = await openSyncedClient({ ...options, storage: new MemoryStorage() });
  return client.replica.records.database.view;
}

function listAllRecords(view: RecordView): object[] {
  return RECORD_TYPES.flatMap((type) =>
    [...view.list(type)].sort((a, b) => a.id.localeCompare(b.id)),
  );
}

/** The recorded sales and those in the Owner's rejected list. */
function listServerSales(ownerView: RecordView): SavedSale[] {
  const rejectedSales = ownerView
    .listBy('rejectedMutation', 'status', 'pending')
    .map(({ payload }) => parsePayload('sale.complete', payload));
  return [...ownerView.list('sale'), ...rejectedSales].map(({ id, number }) => ({ id, number }));
}

function expectEachSaleOnce(savedSales: SavedSale[], serverSales: SavedSale[]): void {
  for (const sale of savedSales) {
    expect(serverSales.filter(({ id }) => id === sale.id)).toEqual([sale]);
  }
}

function expectConsecutiveNumbers(serverSales: SavedSale[]): void {
  const numbers = serverSales.flatMap(({ number }) => parseSaleNumber(number) ?? []);
  for (const series of groupBy(
    numbers,
    (parts) => parts.branchCode + parts.devicePrefix,
  ).values()) {
    const counters = series.map(({ counter }) => counter).sort((a, b) => a - b);
    expect(counters).toEqual(counters.map((_counter, index) => index + 1));
  }
}

function expectStockToMatchSales(ownerView: RecordView): void {
  const soldQuantities = ownerView.list('sale').flatMap(({ lines }) => lines.map(({ qty }) => qty));
  const stockQuantities = ownerView.list('stock').map(({ qty }) => qty);
  expect(sumQuantities([...soldQuantities, ...stockQuantities])).toBe(OPENING_QTY);
}

async function expectConvergence(simulation: Simulation, ownerView: RecordView): Promise<void> {
  const cashierView = await pullNewCopy(simulation.cashierOptions);
  for (const tab of simulation.tabs) {
    const isOwner = tab.options.staffId === simulation.ownerOptions.staffId;
    const expectedRecords = listAllRecords(isOwner ? ownerView : cashierView);

    expect(listAllRecords(tab.client.replica.records.database.view)).toEqual(expectedRecords);
    await tab.restart();
    expect(listAllRecords(tab.client.replica.records.database.view)).toEqual(expectedRecords);
    expect(tab.client.store.getState().waitingMutations).toEqual([]);
  }
}

async function expectLedgersToReconcile({ business }: Simulation): Promise<void> {
  const to = toBusinessDate(new Date(), 'Asia/Jakarta');
  const path = `/reports/reconciliation?from=${addDaysToDate(to, -1)}&to=${to}&branch=all`;
  const { checks } = await callApi<{ checks: { name: string; status: string }[] }>(
    business.owner,
    'GET',
    path,
  );

  const passedNames = checks.filter(({ status }) => status === 'passed').map(({ name }) => name);
  expect(passedNames).toEqual(expect.arrayContaining(LEDGER_CHECKS));
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
  test(`simulation with seed ${seed} loses and doubles no sale`, async () => {
    const simulation = await Simulation.create();

    for (const step of generateSteps(seed)) await simulation.runStep(step);
    await simulation.settle();

    const ownerView = await pullNewCopy(simulation.ownerOptions);
    const serverSales = listServerSales(ownerView);
    expectEachSaleOnce(simulation.savedSales, serverSales);
    expectConsecutiveNumbers(serverSales);
    expectStockToMatchSales(ownerView);
    await expectConvergence(simulation, ownerView);
    await expectLedgersToReconcile(simulation);

    const counts = {
      saved: simulation.savedSales.length,
      recorded: ownerView.list('sale').length,
      rejected: serverSales.length - ownerView.list('sale').length,
      crashes: simulation.tabs.reduce((sum, tab) => sum + tab.crashCount, 0),
    };
    test.info().annotations.push({ type: 'counts', description: JSON.stringify(counts) });
  });
}
