import { createProduct, receiveStock } from '../../support/catalogFixtures';
import { createTestClinic, setDoctorFee } from '../../support/clinicFixtures';
import { addCustomer } from '../../support/customerFixtures';
import { addBranch, addStaff, type TestBusiness } from '../../support/testBusiness';
import { expectSuccess, type StaffClient } from '../../support/testClient';
import { appContext, setTime } from '../../support/testServer';

// A business on the real server, beside a model of its books that shares no code with the server.

export type Figures = Record<string, number>;

export interface Posting {
  date: string;
  branchId: string;
  figures: Figures;
}

export interface SimulatedBranch {
  id: string;
  utcOffsetHours: number;
  cashier: StaffClient;
  shift: { id: string; expectedCash: number } | null;
  /** In the order of `products`. */
  stocks: { qty: number; value: number }[];
}

export const ROUNDING_INCREMENT = 500;
export const SERVICE_PRICE = 200_000;
export const DOCTOR_FEE = 40_000;

const HOUR_MS = 3_600_000;
const OPENING_STOCK = { qty: 1_000, value: 7_000_001 };
// Whole thousands, so that 11% of any line is exact.
const PRODUCTS = [
  { name: 'Kibble', category: 'Food', price: 87_000 },
  { name: 'Treats', category: 'Food', price: 13_000 },
  { name: 'Leash', category: '', price: 41_000 },
];

export function advanceClock(hourCount: number) {
  setTime(new Date(appContext.clock.now().getTime() + hourCount * HOUR_MS));
}

async function createBranch(business: TestBusiness, id: string, utcOffsetHours: number) {
  const cashier = await addStaff(business, 'cashier', { branchIds: [id] });
  const stocks = PRODUCTS.map(() => ({ ...OPENING_STOCK }));
  return { id, utcOffsetHours, cashier, shift: null, stocks } as SimulatedBranch;
}

export async function createSimulation() {
  const clinic = await createTestClinic();
  const { business, owner, doctor } = clinic;
  await expectSuccess(owner.patch('/business', { roundingIncrement: ROUNDING_INCREMENT }));
  await setDoctorFee(business, doctor, clinic.serviceId);
  const baliId = await addBranch(business, { name: 'Bali', timeZone: 'Asia/Makassar' });
  const branchIds = [business.branchId, baliId];
  await expectSuccess(owner.patch(`/staff/${doctor.staffId}`, { branchIds }));
  const branches = [
    await createBranch(business, business.branchId, 7),
    await createBranch(business, baliId, 8),
  ];

  const postings: Posting[] = [];
  /** Returns the stored figures, which a later action may move between fee states. */
  function post(branch: SimulatedBranch, figures: Figures) {
    const localTime = new Date(appContext.clock.now().getTime() + branch.utcOffsetHours * HOUR_MS);
    postings.push({ date: localTime.toISOString().slice(0, 10), branchId: branch.id, figures });
    return figures;
  }

  const products = [];
  for (const product of PRODUCTS) {
    const itemId = await createProduct(business, product);
    products.push({ itemId, price: product.price });
    for (const branch of branches) {
      const { qty, value } = OPENING_STOCK;
      await receiveStock(business, { itemId, branchId: branch.id, qty, totalCost: value });
      post(branch, { receivedValue: value });
    }
  }

  const customerId = await addCustomer(business);
  const reversibleSales = [];
  const unpaidCharges = [];
  return {
    ...clinic,
    branches,
    products,
    customerId,
    postings,
    post,
    reversibleSales,
    unpaidCharges,
  };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;
