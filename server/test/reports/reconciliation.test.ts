import { executeStatement } from '../../src/database/queries';
import { formatSaleNumber } from '../../src/domain/saleNumbers';
import { Device } from '../../src/models/Device';
import { openShift } from '../support/cashFixtures';
import { createProduct, receiveStock } from '../support/catalogFixtures';
import { createFinishedVisit, createTestClinic, setDoctorFee } from '../support/clinicFixtures';
import { APRIL, getReport } from '../support/reportFixtures';
import { buildSalePayload, completeSale, refundSale, voidSale } from '../support/saleFixtures';
import { addBranch, addStaff } from '../support/testBusiness';
import { expectSuccess, type StaffClient } from '../support/testClient';
import { appContext, setTime } from '../support/testServer';

async function markSynced(client: StaffClient) {
  const { cursor } = await expectSuccess(client.get('/sync'));
  return expectSuccess(
    client.get('/sync', { since: cursor, deviceId: client.deviceId, isQueueEmpty: true }),
  );
}

/** One sale of a product and of a consultation with a fee, and every device up to date. */
async function createReconciledClinic() {
  const clinic = await createTestClinic();
  const { business, owner, doctor, serviceId } = clinic;
  const { prefix } = await Device.findByPk(owner.deviceId);
  const formatNumber = (counter: number) =>
    formatSaleNumber({ branchCode: 'KMG', devicePrefix: prefix, counter });
  const itemId = await createProduct(business);
  await receiveStock(business, { itemId, qty: 50 });
  await setDoctorFee(business, doctor, serviceId);
  const sale = await completeSale(business, {
    number: formatNumber(1),
    lines: [{ itemId }, { itemId: serviceId, doctorId: doctor.staffId }],
  });
  await markSynced(owner);
  await markSynced(doctor);

  return {
    ...clinic,
    itemId,
    sale,
    prefix,
    sell: (counter: number) =>
      completeSale(business, { number: formatNumber(counter), lines: [{ itemId }] }),
    corrupt: (statement: string, condition = 'true') =>
      executeStatement(appContext, `${statement} WHERE business_id = $id AND ${condition}`, {
        id: business.id,
      }),
    listFailures: async (check: string, query: object = {}) =>
      (await getReport(owner, 'reconciliation/failures', { check, ...query })).failures,
  };
}

describe('ledger checks', () => {
  it('passes a history with a void and a refund', async () => {
    const { business, owner, sale, sell } = await createReconciledClinic();
    await voidSale(business, sale.id);
    const refundedSale = await sell(2);
    await refundSale(business, refundedSale.id, [{ lineId: refundedSale.lines[0].id, qty: 1 }]);

    expect(await getReport(owner, 'reconciliation')).toMatchObject({
      status: 'passed',
      receiptCount: 4,
      deviceCount: 2,
    });
  });

  it.each([
    ['saleLines', 'UPDATE sale_lines SET tax = tax + 1', 333_000, 333_002],
    ['saleLines', `UPDATE sale_lines SET business_date = '2026-03-17'`, 333_000, 0],
    ['salePayments', 'UPDATE payments SET amount = 5, net_amount = 5', 333_000, 5],
    ['salePayments', 'DELETE FROM payments', 333_000, 0],
    ['saleCosts', 'UPDATE stock_movements SET value = value - 1', 60_000, 60_001],
  ])('links %s to the sale after: %s', async (check, statement, expected, actual) => {
    const { sale, corrupt, listFailures } = await createReconciledClinic();

    await corrupt(statement);

    expect(await listFailures(check)).toMatchObject([
      { type: 'sale', id: sale.id, label: sale.number, expected, actual },
    ]);
  });

  it('finds two errors that cancel each other on one day', async () => {
    const { corrupt, sell, listFailures } = await createReconciledClinic();
    await sell(2);

    await corrupt('UPDATE payments SET amount = 222000, net_amount = 222000');

    expect(await listFailures('salePayments')).toHaveLength(2);
  });

  it.each(['qty', 'value'])('links stockLevels to the item whose %s is wrong', async (column) => {
    const { itemId, corrupt, listFailures } = await createReconciledClinic();

    await corrupt(`UPDATE stock_levels SET ${column} = ${column} + 1`);

    expect(await listFailures('stockLevels')).toMatchObject([{ type: 'item', id: itemId }]);
  });

  it.each([
    ['UPDATE fee_entries SET amount = 45000', 40_000, 45_000],
    [`UPDATE charges SET paid = false, reversal = 'written_off'`, 0, 40_000],
  ])('links feeEntries to the charge after: %s', async (statement, expected, actual) => {
    const { sale, corrupt, listFailures } = await createReconciledClinic();

    await corrupt(statement);

    expect(await listFailures('feeEntries')).toMatchObject([
      { type: 'charge', id: sale.lines[1].chargeId, expected, actual },
    ]);
  });

  it('fails only the reports that a check concerns', async () => {
    const { owner, corrupt } = await createReconciledClinic();

    await corrupt('DELETE FROM payments');

    expect((await getReport(owner, 'reconciliation', { report: 'sales' })).status).toBe('failed');
    expect((await getReport(owner, 'reconciliation', { report: 'stock' })).status).toBe('passed');
  });
});

describe('review checks', () => {
  it('names a device that has not synced since the period ended', async () => {
    const { owner, doctor, listFailures } = await createReconciledClinic();
    setTime('2026-03-31T17:00:00Z');
    await markSynced(owner);
    setTime('2026-04-03T03:00:00Z');

    expect(await listFailures('unsyncedDevices')).toMatchObject([
      { id: doctor.deviceId, detail: 'Dr Sari', businessDate: '2026-03-16' },
    ]);
  });

  it("does not name a device of another branch's staff", async () => {
    const { business, listFailures } = await createReconciledClinic();
    await addStaff(business, 'cashier', { branchIds: [await addBranch(business)] });

    expect(await listFailures('unsyncedDevices', { branch: business.branchId })).toEqual([]);
  });

  it('lists a rejected sale', async () => {
    const { business, owner, itemId, listFailures } = await createReconciledClinic();
    const payload = await buildSalePayload(business, { lines: [{ itemId }], total: 5 });

    await owner.push('sale.complete', payload, { offlineCreated: true });

    expect(await listFailures('rejectedSales')).toMatchObject([
      { label: payload.number, actual: 5 },
    ]);
  });

  it('lists a rejected sale whose payload is malformed', async () => {
    const { owner, listFailures } = await createReconciledClinic();

    await owner.push(
      'sale.complete',
      { number: 'A\0\uD800', total: 'x' },
      { offlineCreated: true },
    );

    expect(await listFailures('rejectedSales')).toMatchObject([{ branchId: null, actual: null }]);
  });

  it('lists a flagged sale', async () => {
    const { sell, listFailures } = await createReconciledClinic();

    const { id } = await sell(1);

    expect(await listFailures('flaggedSales')).toMatchObject([{ id, detail: 'duplicate_number' }]);
  });

  it('names the first and last number of a gap', async () => {
    const { prefix, sell, listFailures } = await createReconciledClinic();

    const { id } = await sell(10_002);

    expect(await listFailures('numberGaps')).toMatchObject([
      { id, label: `KMG-${prefix}-0002`, detail: `KMG-${prefix}-10001` },
    ]);
  });

  it('finds a gap that starts before the period', async () => {
    const { prefix, sell, listFailures } = await createReconciledClinic();
    setTime('2026-04-02T03:00:00Z');

    await sell(4);

    expect(await listFailures('numberGaps', APRIL)).toMatchObject([
      { label: `KMG-${prefix}-0002`, detail: `KMG-${prefix}-0003` },
    ]);
  });

  it('sees no gap where the numbers continue from before the period', async () => {
    const { sell, listFailures } = await createReconciledClinic();
    setTime('2026-04-02T03:00:00Z');

    await sell(2);

    expect(await listFailures('numberGaps', APRIL)).toEqual([]);
  });

  it('ignores numbers in another format', async () => {
    const { business, itemId, prefix, listFailures } = await createReconciledClinic();
    const endings = ['7', 'x007', '00009', '99999999999999999999'];

    for (const number of ['750-67-8428', ...endings.map((ending) => `KMG-${prefix}-${ending}`)]) {
      await completeSale(business, { number, lines: [{ itemId }] });
    }

    expect(await listFailures('numberGaps')).toEqual([]);
  });

  it('lists an open shift', async () => {
    const { business, owner, listFailures } = await createReconciledClinic();

    const id = await openShift(owner, business.branchId);

    expect(await listFailures('openShifts')).toMatchObject([{ id, businessDate: '2026-03-16' }]);
  });

  it('lists an unbilled charge, as a warning', async () => {
    const clinic = await createReconciledClinic();

    await createFinishedVisit(clinic);

    expect(await clinic.listFailures('unbilledCharges')).toMatchObject([{ actual: 200_000 }]);
    expect((await getReport(clinic.owner, 'reconciliation')).status).toBe('warning');
  });
});
