import { addMinutes, differenceInDays } from 'date-fns';

import { getBookingVisitId } from '../../src/domain/clinic/visitOpening';
import { addDaysToDate, toWallClockTime } from '../../src/domain/dates';
import type { BookingStatus } from '../../src/domain/enums';
import type { PayloadOf } from '../../src/domain/mutations';
import type { Room } from '../../src/models/Room';
import { OUTPATIENT_CASES } from './data/clinicCases';
import { getItem } from './demoCatalog';
import type { Demo, DemoBranch, DemoPet } from './demoTypes';
import { scheduleOutpatientCare } from './simulateClinic';
import { billCharges } from './simulateSales';
import { TIME_ZONE, toInstant, type DemoUser } from './Simulation';

// Far enough apart for the longest service of each kind.
const DOCTOR_TIMES = ['09:00', '10:00', '11:00', '13:00', '14:00', '15:00', '16:00'];
const GROOMER_TIMES = ['09:30', '11:00', '13:00', '14:30', '16:00'];

export const GROOMING_SERVICES = [
  'Full groom, small dog',
  'Full groom, large dog',
  'Bath and dry',
  'Bath and dry',
];

type BookingFields = Pick<PayloadOf<'booking.create'>, 'type' | 'petId'> &
  Partial<PayloadOf<'booking.create'>>;

async function createBooking(
  { simulation }: Demo,
  branch: DemoBranch,
  start: Date,
  end: Date,
  fields: BookingFields,
): Promise<string> {
  const id = simulation.random.nextId();
  await simulation.pushMutation(branch.cashier, 'booking.create', {
    id,
    branchId: branch.id,
    serviceId: null,
    staffId: null,
    roomId: null,
    note: '',
    start: toWallClockTime(start, TIME_ZONE),
    end: toWallClockTime(end, TIME_ZONE),
    ...fields,
  });
  return id;
}

function setStatus(
  { simulation }: Demo,
  user: DemoUser,
  id: string,
  status: Exclude<BookingStatus, 'booked'>,
): Promise<void> {
  return simulation.pushMutation(user, 'booking.setStatus', { id, status });
}

/** Checks the pet in and calls `onArrival`, except for the few older bookings that fall through. */
function scheduleArrival(
  demo: Demo,
  branch: DemoBranch,
  bookingId: string,
  start: Date,
  onArrival: () => void,
): void {
  const { simulation } = demo;
  const isRecent = differenceInDays(simulation.endTime, start) < 4;
  if (!isRecent && simulation.random.nextBoolean(0.07)) {
    const status = simulation.random.pickOne(['cancelled', 'no_show'] as const);
    simulation.scheduleAt(addMinutes(start, 20), () =>
      setStatus(demo, branch.cashier, bookingId, status),
    );
    return;
  }
  simulation.scheduleAt(addMinutes(start, -8), async () => {
    await setStatus(demo, branch.cashier, bookingId, 'checked_in');
    onArrival();
  });
}

function scheduleCompletion(
  demo: Demo,
  branch: DemoBranch,
  bookingId: string,
  pet: DemoPet,
  end: Date,
): void {
  demo.simulation.scheduleAt(end, async () => {
    await setStatus(demo, branch.groomer, bookingId, 'done');
    await billCharges(demo, branch, pet, { bookingId });
  });
}

export async function bookClinic(
  demo: Demo,
  branch: DemoBranch,
  doctor: DemoUser,
  date: string,
  pets: DemoPet[],
): Promise<void> {
  const { random } = demo.simulation;
  for (const [index, time] of random.pickMany(DOCTOR_TIMES, pets.length).entries()) {
    const pet = pets[index] as DemoPet;
    const clinicCase = random.pickWeighted(OUTPATIENT_CASES);
    const service = getItem(demo.items, clinicCase.service);
    const start = toInstant(date, time);
    const bookingId = await createBooking(
      demo,
      branch,
      start,
      addMinutes(start, service.durationMin),
      { type: 'clinic', petId: pet.id, serviceId: service.id, staffId: doctor.actor.staffId },
    );
    scheduleArrival(demo, branch, bookingId, start, () =>
      scheduleOutpatientCare(demo, {
        id: getBookingVisitId(bookingId),
        branch,
        doctor,
        pet,
        clinicCase,
      }),
    );
  }
}

export async function bookGrooming(
  demo: Demo,
  branch: DemoBranch,
  date: string,
  pets: DemoPet[],
): Promise<void> {
  const { simulation } = demo;
  for (const [index, time] of simulation.random.pickMany(GROOMER_TIMES, pets.length).entries()) {
    const pet = pets[index] as DemoPet;
    const service = getItem(
      demo.items,
      pet.species === 'Dog' ? simulation.random.pickOne(GROOMING_SERVICES) : 'Bath and dry',
    );
    const start = toInstant(date, time);
    const end = addMinutes(start, service.durationMin);
    const bookingId = await createBooking(demo, branch, start, end, {
      type: 'groom',
      petId: pet.id,
      serviceId: service.id,
      staffId: branch.groomer.actor.staffId,
    });
    scheduleArrival(demo, branch, bookingId, start, () => {
      simulation.scheduleAt(start, () => setStatus(demo, branch.groomer, bookingId, 'in_service'));
      scheduleCompletion(demo, branch, bookingId, pet, end);
    });
  }
}

export async function bookStay(
  demo: Demo,
  branch: DemoBranch,
  stay: { room: Room; pet: DemoPet; date: string; nightCount: number },
): Promise<void> {
  const { room, pet, date, nightCount } = stay;
  const start = toInstant(date, '14:00');
  const end = toInstant(addDaysToDate(date, nightCount), '12:00');
  const bookingId = await createBooking(demo, branch, start, end, {
    type: 'hotel',
    petId: pet.id,
    roomId: room.id,
  });
  scheduleArrival(demo, branch, bookingId, start, () =>
    scheduleCompletion(demo, branch, bookingId, pet, end),
  );
}
