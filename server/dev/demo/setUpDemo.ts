import { CashCategory } from '../../src/models/CashCategory';
import { createDoctorSlots } from '../../src/services/bookings/doctorSlotService';
import { createRoom } from '../../src/services/bookings/roomService';
import { createBranch } from '../../src/services/business/branchService';
import { updateBusiness } from '../../src/services/business/settingsService';
import { setDoctorFees } from '../../src/services/charges/doctorFeeService';
import type { Actor, ActorBranch } from '../../src/services/context';
import { SERVICES } from './data/catalog';
import { BRANCHES, ROOMS } from './data/people';
import { createCatalog, getItem } from './demoCatalog';
import { createCustomer } from './demoCustomers';
import { addDevice, addStaff, getDemoLogin } from './demoStaff';
import type { Demo, DemoBranch } from './demoTypes';
import { TIME_ZONE, type DemoUser, type Simulation } from './Simulation';

const CUSTOMER_COUNT = 180;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const SLOT_HOURS = [
  { start: '09:00', end: '12:00' },
  { start: '13:00', end: '17:00' },
];

async function addDoctor(demo: Demo, branch: ActorBranch, name: string): Promise<DemoUser> {
  const { simulation, owner, items } = demo;
  const context = simulation.getContext(owner);
  const doctor = await addStaff(simulation, owner, { name, role: 'doctor', branches: [branch] });
  const { staffId } = doctor.actor;

  const slots = WEEKDAYS.flatMap((weekday) =>
    SLOT_HOURS.map((hours) => ({ ...hours, branchId: branch.id, weekday, slotMin: 30 })),
  );
  await createDoctorSlots(context, { staffId, slots });

  const serviceIds = SERVICES.filter(([, category]) => category === 'clinic').map(
    ([serviceName]) => getItem(items, serviceName).id,
  );
  await setDoctorFees(context, staffId, { serviceIds, rule: { feeType: 'percent', value: 20 } });
  await setDoctorFees(context, staffId, {
    serviceIds: [getItem(items, 'Vaccination').id],
    rule: { feeType: 'fixed', value: 35_000 },
  });
  return doctor;
}

async function setUpBranch(
  demo: Demo,
  branch: ActorBranch,
  definition: (typeof BRANCHES)[number],
): Promise<DemoBranch> {
  const { simulation, owner } = demo;
  const demoBranch: DemoBranch = {
    id: branch.id,
    code: branch.code,
    salesShare: definition.salesShare,
    cashier: await addStaff(simulation, owner, {
      name: definition.cashier,
      role: 'cashier',
      branches: [branch],
    }),
    groomer: await addStaff(simulation, owner, {
      name: definition.groomer,
      role: 'groomer',
      branches: [branch],
    }),
    doctors: [],
    rooms: [],
    pets: [],
    shelfQtys: new Map(),
    shiftId: null,
    drawerDifference: 0,
    saleCount: 0,
  };
  for (const name of definition.doctors)
    demoBranch.doctors.push(await addDoctor(demo, branch, name));
  for (const room of ROOMS) {
    demoBranch.rooms.push(
      await createRoom(simulation.getContext(owner), { ...room, branchId: branch.id }),
    );
  }
  return demoBranch;
}

/** Creates everything that exists before the first sale. `ownerActor` has the first branch only. */
export async function setUpDemo(simulation: Simulation, ownerActor: Actor): Promise<Demo> {
  const context = simulation.getContext({ actor: ownerActor });
  await updateBusiness(context, {
    phone: '021 5550 0100',
    receiptText: 'Thank you! Unopened items can be returned within 7 days.',
  });

  const branches = [...ownerActor.branches];
  for (const { name, code, address } of BRANCHES.slice(1)) {
    branches.push(await createBranch(context, { name, code, address, timeZone: TIME_ZONE }));
  }

  const owner = await addDevice(simulation, { ...ownerActor, branches }, "Owner's phone");
  const categories = await CashCategory.findAll({
    where: { businessId: context.business.id },
    transaction: context.transaction,
  });
  const demo: Demo = {
    simulation,
    owner,
    inventory: await addStaff(simulation, owner, {
      name: getDemoLogin('inventory').name,
      role: 'inventory',
      branches,
    }),
    items: await createCatalog(simulation, owner),
    categoryIds: new Map(categories.map(({ name, id }) => [name, id])),
    branches: [],
  };

  let customerIndex = 0;
  for (const definition of BRANCHES) {
    const branch = branches.find(({ code }) => code === definition.code);
    if (!branch) throw new Error(`the demo business has no branch ${definition.code}`);
    const demoBranch = await setUpBranch(demo, branch, definition);
    for (let count = 0; count < CUSTOMER_COUNT * definition.salesShare; count++) {
      demoBranch.pets.push(
        ...(await createCustomer(simulation, demoBranch.cashier, customerIndex++)),
      );
    }
    demo.branches.push(demoBranch);
  }
  return demo;
}
