import { createRoom } from '../support/bookingFixtures';
import {
  admitPet,
  createFinishedVisit,
  createTestClinic,
  setDoctorFee,
  type TestClinic,
} from '../support/clinicFixtures';
import { addPet } from '../support/customerFixtures';
import { completeSale, voidSale } from '../support/saleFixtures';

async function payCharges({ business, owner }: TestClinic) {
  const charges = await owner.pullRecords('charge');
  const lines = charges.map(({ id, kind, refId, qty, price }) => ({
    chargeId: id,
    itemType: kind,
    itemId: refId,
    qty,
    price,
  }));
  return completeSale(business, { customerId: charges[0].customerId, lines });
}

async function getFeeTotals({ owner }: TestClinic) {
  const period = { from: '2026-03-01', to: '2026-03-31', branch: 'all' };
  return (await owner.get('/reports/doctor-fees', period)).body.totals;
}

it('pays the visit and the stay of two pets of one customer with one receipt', async () => {
  const clinic = await createTestClinic();
  const { customerId } = await clinic.owner.pullRecord('pet', clinic.petId);
  await createFinishedVisit(clinic, { petId: await addPet(clinic.business, { customerId }) });
  const stayId = await admitPet(clinic, await createRoom(clinic.business));
  await clinic.doctor.push('visit.discharge', { id: stayId });

  const sale = await payCharges(clinic);

  expect(sale.total).toBe(388_500);
  expect(await clinic.owner.pullRecords('charge')).toMatchObject([{ paid: true }, { paid: true }]);
});

describe('a voided consultation', () => {
  async function voidPaidConsultation() {
    const clinic = await createTestClinic();
    await setDoctorFee(clinic.business, clinic.doctor, clinic.serviceId);
    await createFinishedVisit(clinic);
    await voidSale(clinic.business, (await payCharges(clinic)).id);
    return clinic;
  }

  it('leaves the fee awaiting payment after a void', async () => {
    const clinic = await voidPaidConsultation();

    expect(await getFeeTotals(clinic)).toMatchObject({ accruedFees: 40_000, awaitingFees: 40_000 });
  });

  it('leaves nothing payable once the charge is also written off', async () => {
    const clinic = await voidPaidConsultation();
    const [charge] = await clinic.owner.pullRecords('charge');

    await clinic.owner.post(`/charges/${charge.id}/write-off`, { reason: 'Goodwill' });

    expect(await getFeeTotals(clinic)).toMatchObject({ awaitingFees: 0, closingPayable: 0 });
  });
});
