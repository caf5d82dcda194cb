import { randomUUID } from 'node:crypto';

import { Charge } from '../../src/models/Charge';
import { createDrug, getStock, receiveStock } from '../support/catalogFixtures';
import {
  buildPrescriptionPayload,
  createClinicWithFee,
  createFinishedVisit,
  createTestClinic,
  listFeeEntries,
  startVisit,
  type TestClinic,
} from '../support/clinicFixtures';
import { addPet } from '../support/customerFixtures';
import { completeSale, pushSale, refundSale, voidSale } from '../support/saleFixtures';
import { addStaff } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';

async function findChargeLine(visitId: string) {
  const { id, refId, qty, price } = await Charge.findOne({ where: { visitId } });
  return { chargeId: id, itemId: refId, qty, price };
}

async function createConsultationLine(clinic: TestClinic, visitFields = {}) {
  return findChargeLine(await createFinishedVisit(clinic, visitFields));
}

/** Prescribes 10 of a stock of 30. */
async function createDrugLine(clinic: TestClinic) {
  const itemId = await createDrug(clinic.business);
  await receiveStock(clinic.business, { itemId, qty: 30 });
  const visitId = await startVisit(clinic, { serviceId: null });
  await expectSuccess(
    clinic.doctor.push('prescription.add', buildPrescriptionPayload(visitId, itemId)),
  );
  await expectSuccess(clinic.doctor.push('visit.finish', { id: visitId }));
  return findChargeLine(visitId);
}

async function listFeeAmounts({ business }: TestClinic) {
  return (await listFeeEntries(business)).map((entry) => entry.amount);
}

describe("a visit's charge", () => {
  it('is paid by the sale, which takes its customer', async () => {
    const clinic = await createClinicWithFee();
    const line = await createConsultationLine(clinic);

    const sale = await completeSale(clinic.business, { lines: [line] });

    expect(await Charge.findByPk(line.chargeId)).toMatchObject({
      paid: true,
      customerId: sale.customerId,
      visitId: sale.visitId,
    });
  });

  it('keeps its price when the catalog changes', async () => {
    const clinic = await createClinicWithFee();
    const line = await createConsultationLine(clinic);
    await expectSuccess(
      clinic.owner.patch(`/items/${line.itemId}`, { price: 250_000, archived: true }),
    );

    const sale = await completeSale(
      clinic.business,
      { lines: [line] },
      await addStaff(clinic.business, 'cashier'),
    );

    expect(sale).toMatchObject({ netSales: 200_000, flags: [] });
  });

  it.each([{ price: 150_000 }, { qty: 0.5 }])(
    'answers 403 to a cashier who pays it with %o',
    async (fields) => {
      const clinic = await createClinicWithFee();
      const line = await createConsultationLine(clinic);
      const cashier = await addStaff(clinic.business, 'cashier');

      const response = await pushSale(
        clinic.business,
        { lines: [{ ...line, ...fields }] },
        cashier,
      );

      expect(response).toMatchObject({ status: 403, body: { code: 'sale_price_denied' } });
    },
  );

  it('answers 422 on a line for another item', async () => {
    const clinic = await createClinicWithFee();
    const { chargeId } = await createConsultationLine(clinic);
    const itemId = await createDrug(clinic.business);

    const response = await pushSale(clinic.business, { lines: [{ itemId, chargeId }] });

    expect(response).toMatchObject({ status: 422, body: { code: 'line_mismatch' } });
  });

  it("answers 422 beside another customer's charge", async () => {
    const clinic = await createClinicWithFee();
    const petId = await addPet(clinic.business);
    const lines = [
      await createConsultationLine(clinic),
      await createConsultationLine(clinic, { petId }),
    ];

    const response = await pushSale(clinic.business, { lines });

    expect(response).toMatchObject({ status: 422, body: { code: 'mixed_customers' } });
  });

  it('flags the sale that pays it a second time', async () => {
    const clinic = await createClinicWithFee();
    const lines = [await createConsultationLine(clinic)];
    await completeSale(clinic.business, { lines });

    const sale = await completeSale(clinic.business, { lines });

    expect(sale.flags).toEqual(['charge_paid_twice']);
  });

  it('stays paid when one of its two payments is refunded', async () => {
    const clinic = await createClinicWithFee();
    const line = await createConsultationLine(clinic);
    await completeSale(clinic.business, { lines: [line] });
    const sale = await completeSale(clinic.business, { lines: [line] });

    await refundSale(clinic.business, sale.id, [{ lineId: sale.lines[0].id, qty: 1 }]);

    expect(await Charge.findByPk(line.chargeId)).toMatchObject({ paid: true, reversal: null });
  });

  it('is unpaid again after a void, and keeps its fee', async () => {
    const clinic = await createClinicWithFee();
    const line = await createConsultationLine(clinic);
    const sale = await completeSale(clinic.business, { lines: [line] });

    await voidSale(clinic.business, sale.id);

    expect(await Charge.findByPk(line.chargeId)).toMatchObject({ paid: false, reversal: null });
    expect(await listFeeAmounts(clinic)).toEqual([40_000]);
  });

  it('is written off by a refund, which reverses its fee', async () => {
    const clinic = await createClinicWithFee();
    const line = await createConsultationLine(clinic);
    const sale = await completeSale(clinic.business, { lines: [line] });

    await refundSale(clinic.business, sale.id, [{ lineId: sale.lines[0].id, qty: 1 }]);

    expect(await Charge.findByPk(line.chargeId)).toMatchObject({
      paid: false,
      reversal: 'written_off',
    });
    expect(await listFeeAmounts(clinic)).toEqual([40_000, -40_000]);
  });

  it('stays paid while part of it is not refunded', async () => {
    const clinic = await createTestClinic();
    const line = await createDrugLine(clinic);
    const sale = await completeSale(clinic.business, { lines: [line] });

    await refundSale(clinic.business, sale.id, [{ lineId: sale.lines[0].id, qty: 4 }]);

    expect(await Charge.findByPk(line.chargeId)).toMatchObject({ paid: true, reversal: null });
  });

  it('takes its stock once when it is paid after a write-off', async () => {
    const clinic = await createTestClinic();
    const line = await createDrugLine(clinic);
    await expectSuccess(
      clinic.owner.post(`/charges/${line.chargeId}/write-off`, {
        id: randomUUID(),
        reason: 'Unpaid',
      }),
    );

    await completeSale(clinic.business, { lines: [line] });

    expect(await getStock(clinic.business, line.itemId)).toMatchObject({ qty: 20 });
  });

  it('sells from the catalog, flagged, when it never reached the server', async () => {
    const { business, serviceId } = await createTestClinic();

    const sale = await completeSale(business, {
      lines: [{ itemId: serviceId, chargeId: randomUUID() }],
    });

    expect(sale).toMatchObject({ flags: ['missing_charge'], lines: [{ chargeId: null }] });
  });
});

describe('a service sold directly', () => {
  function sellDirectly({ business, serviceId, doctor }: TestClinic, lineFields = {}) {
    return completeSale(business, {
      lines: [{ itemId: serviceId, doctorId: doctor.staffId, ...lineFields }],
    });
  }

  it("earns the doctor's fee on its price, whatever the discount", async () => {
    const clinic = await createClinicWithFee();

    const sale = await sellDirectly(clinic, { discount: 50_000 });

    expect(await Charge.findByPk(sale.lines[0].chargeId)).toMatchObject({
      paid: true,
      directSaleId: sale.id,
    });
    expect(await listFeeAmounts(clinic)).toEqual([40_000]);
  });

  it('has its charge cancelled by a void', async () => {
    const clinic = await createClinicWithFee();
    const sale = await sellDirectly(clinic);

    await voidSale(clinic.business, sale.id);

    expect(await Charge.findByPk(sale.lines[0].chargeId)).toMatchObject({ reversal: 'cancelled' });
    expect(await listFeeAmounts(clinic)).toEqual([40_000, -40_000]);
  });

  it("answers 404 to another business's doctor", async () => {
    const { business, serviceId } = await createTestClinic();
    const { doctor } = await createTestClinic();

    const response = await pushSale(business, {
      lines: [{ itemId: serviceId, doctorId: doctor.staffId }],
    });

    expect(response.status).toBe(404);
  });
});
