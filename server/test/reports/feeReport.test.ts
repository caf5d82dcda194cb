import { randomUUID } from 'node:crypto';

import { getServiceChargeId } from '../../src/domain/charges/chargeBuilders';
import { createFinishedVisit, createTestClinic, setDoctorFee } from '../support/clinicFixtures';
import { APRIL, getReport, requestReport } from '../support/reportFixtures';
import { completeSale, voidSale } from '../support/saleFixtures';
import { createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

/** A doctor has earned 20% of a 200,000 consultation. */
async function earnFee() {
  const clinic = await createTestClinic();
  const { business, owner, doctor, serviceId } = clinic;
  await setDoctorFee(business, doctor, serviceId);
  const chargeId = getServiceChargeId(await createFinishedVisit(clinic));
  const payout = { branchId: business.branchId, doctorId: doctor.staffId, account: 'bank' };
  return {
    ...clinic,
    payCharge: () => completeSale(business, { lines: [{ itemId: serviceId, chargeId }] }),
    writeOffCharge: () =>
      expectSuccess(owner.post(`/charges/${chargeId}/write-off`, { reason: 'Goodwill' })),
    payDoctor: (amount: number) =>
      expectSuccess(owner.post('/doctor-payouts', { id: randomUUID(), ...payout, amount })),
    getTotals: async (query: object = {}) => (await getReport(owner, 'doctor-fees', query)).totals,
  };
}

describe('doctor fee report', () => {
  it('acceptance check 11: shows 40,000 for 20% of a 200,000 consultation', async () => {
    const { business, owner } = await earnFee();

    expect((await getReport(owner, 'doctor-fees')).rows).toMatchObject([
      { label: 'Dr Sari', accruedFees: 40_000, serviceCount: 1, branchIds: [business.branchId] },
    ]);
  });

  it('shows the fee of a paid charge as paid by the client', async () => {
    const { payCharge, getTotals } = await earnFee();

    await payCharge();

    expect(await getTotals()).toMatchObject({ clientPaidFees: 40_000, awaitingFees: 0 });
  });

  it('keeps the fee awaiting payment after its sale is voided', async () => {
    const { business, payCharge, getTotals } = await earnFee();

    await voidSale(business, (await payCharge()).id);

    expect(await getTotals()).toMatchObject({ awaitingFees: 40_000, closingPayable: 40_000 });
  });

  it('owes nothing after the charge is then written off', async () => {
    const { business, payCharge, writeOffCharge, getTotals } = await earnFee();
    await voidSale(business, (await payCharge()).id);

    await writeOffCharge();

    expect(await getTotals()).toMatchObject({ sinceReversedFees: 40_000, closingPayable: 0 });
  });

  it('keeps an earned fee when the rate is raised', async () => {
    const { business, doctor, serviceId, getTotals } = await earnFee();

    await setDoctorFee(business, doctor, serviceId, { feeType: 'percent', value: 25 });

    expect((await getTotals()).accruedFees).toBe(40_000);
  });

  it('reverses a fee in the month of its write-off', async () => {
    const { writeOffCharge, getTotals } = await earnFee();
    setTime('2026-04-02T03:00:00Z');

    await writeOffCharge();

    expect(await getTotals()).toMatchObject({ reversedFees: 0, closingPayable: 40_000 });
    expect(await getTotals(APRIL)).toMatchObject({ openingPayable: 40_000, reversedFees: 40_000 });
  });

  it('lists a doctor who is still owed in a month without services', async () => {
    const { owner } = await earnFee();

    expect((await getReport(owner, 'doctor-fees', APRIL)).rows).toMatchObject([
      { label: 'Dr Sari', accruedFees: 0, closingPayable: 40_000 },
    ]);
  });
});

describe('doctor statement', () => {
  it('lists each charge with its rule, and each payout', async () => {
    const { owner, doctor, payDoctor } = await earnFee();
    await payDoctor(30_000);

    const statement = await getReport(owner, 'doctor-fees/statement', { doctorId: doctor.staffId });

    expect(statement).toMatchObject({
      totals: { paidFees: 30_000, closingPayable: 10_000 },
      entries: [
        { kind: 'accrual', petName: 'Bruno', price: 200_000, feeValue: 20, amount: 40_000 },
        { kind: 'payout', amount: -30_000 },
      ],
    });
  });

  it("leaves out other doctors' fees", async () => {
    const { owner } = await earnFee();

    const statement = await getReport(owner, 'doctor-fees/statement', { doctorId: owner.staffId });

    expect(statement).toMatchObject({ totals: { accruedFees: 0 }, entries: [] });
  });

  it("answers 404 for another business's doctor", async () => {
    const { doctor } = await earnFee();
    const { owner } = await createTestBusiness();

    const response = await requestReport(owner, 'doctor-fees/statement', {
      doctorId: doctor.staffId,
    });

    expect(response.status).toBe(404);
  });
});
