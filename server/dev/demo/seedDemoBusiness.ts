import { parseISO, startOfMonth, subHours, subMinutes, subMonths } from 'date-fns';

import { executeStatement } from '../../src/database/queries';
import { listDates, toBusinessDate, toDateString } from '../../src/domain/dates';
import { Business } from '../../src/models/Business';
import { Device } from '../../src/models/Device';
import { Item } from '../../src/models/Item';
import { User } from '../../src/models/User';
import { registerUser } from '../../src/services/account/accountService';
import { authenticate, toStaffContext } from '../../src/services/account/authentication';
import { createSession, endSession } from '../../src/services/account/sessionService';
import { createBusiness } from '../../src/services/business/createBusiness';
import type { AppContext, StaffContext, WriteContext } from '../../src/services/context';
import { runWriteTransaction } from '../../src/services/transactions';
import { OUTPATIENT_CASES } from './data/clinicCases';
import { BRANCHES } from './data/people';
import { getDemoLogin } from './demoStaff';
import type { Demo, DemoBranch } from './demoTypes';
import { planDay } from './planDay';
import { setUpDemo } from './setUpDemo';
import { addOpeningBalances } from './simulateCash';
import { admitPet, examinePet, openWalkIn, scheduleOutpatientCare } from './simulateClinic';
import { scheduleExceptions } from './simulateExceptions';
import { TAX_SETTINGS } from './simulateSales';
import { refreshShelf } from './simulateStock';
import { Simulation, TIME_ZONE, toInstant } from './Simulation';

const HISTORY_MONTHS = 14;

/** Creates the Owner and the empty business if they are missing. */
async function signInOwner(context: AppContext): Promise<StaffContext> {
  const login = getDemoLogin('owner');
  const user = await User.findOne({ where: { email: login.email } });
  const token = user ? await createSession(context, user.id) : await registerUser(context, login);

  const session = await authenticate(context, token);
  if (!session.actor) {
    const [{ name, code, address }] = BRANCHES;
    await createBusiness(session, {
      name: 'Happy Tails',
      currency: 'IDR',
      ...TAX_SETTINGS,
      branch: { name, code, address, timeZone: TIME_ZONE },
    });
  }
  const ownerContext = toStaffContext(await authenticate(context, token));
  await endSession(ownerContext, ownerContext.sessionId);
  return ownerContext;
}

/** Whatever the time of day, the clinic has patients in every state. */
function scheduleCurrentPatients(demo: Demo, branch: DemoBranch): void {
  const { simulation } = demo;
  const { random, endTime } = simulation;
  const steps = [
    { time: subMinutes(endTime, 20), next: examinePet },
    { time: subMinutes(endTime, 45), next: scheduleOutpatientCare },
    { time: subMinutes(endTime, 12), next: null },
    { time: subMinutes(endTime, 4), next: null },
  ];

  branch.pets.slice(0, 6).forEach((pet, index) => {
    const step = steps[index];
    if (!step) {
      simulation.scheduleAt(subHours(endTime, 24 * (index - 3)), () =>
        admitPet(demo, branch, pet, 4),
      );
      return;
    }
    simulation.scheduleAt(step.time, async () => {
      const visit = await openWalkIn(demo, branch, pet, random.pickWeighted(OUTPATIENT_CASES));
      await step.next?.(demo, visit);
    });
  });
}

async function simulateHistory(context: WriteContext): Promise<void> {
  const today = toBusinessDate(context.now, TIME_ZONE);
  const firstDate = toDateString(startOfMonth(subMonths(parseISO(today), HISTORY_MONTHS)));
  const startTime = toInstant(firstDate, '00:00');
  // Home reads createdAt to decide whether a device holds the business's whole history.
  await Business.update(
    { createdAt: startTime },
    { where: { id: context.business.id }, transaction: context.transaction },
  );
  const simulation = new Simulation(context, startTime);
  const demo = await setUpDemo(simulation, context.actor);

  for (const branch of demo.branches) {
    await addOpeningBalances(demo, branch);
    await refreshShelf(demo, branch);
    scheduleCurrentPatients(demo, branch);
    if (branch === demo.branches[0]) scheduleExceptions(demo, branch);
  }
  listDates(firstDate, today).forEach((date, index) => {
    simulation.scheduleAt(toInstant(date, '00:00'), async () => {
      // Autovacuum cannot see this transaction's rows, so the planner would assume empty tables.
      if (index % 100 === 20) await executeStatement(context, 'ANALYZE', {});
      for (const branch of demo.branches) await planDay(demo, branch, date);
    });
  });
  await simulation.runEvents();

  await Device.update(
    { lastSyncedAt: context.now },
    { where: { businessId: context.business.id }, transaction: context.transaction },
  );
}

/** Seeds once. The history is one transaction, so an interrupted run starts again cleanly. */
export async function seedDemoBusiness(context: AppContext): Promise<void> {
  const ownerContext = await signInOwner(context);
  if ((await Item.count({ where: { businessId: ownerContext.actor.businessId } })) > 0) return;

  console.log('Creating the demo business. This takes a minute or two, once.');
  await runWriteTransaction(ownerContext, simulateHistory);
  await context.database.query('VACUUM ANALYZE');
}
