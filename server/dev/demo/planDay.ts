import { addMinutes, max, min, subHours } from 'date-fns';

import { addDaysToDate, countDaysBetween, getWeekday } from '../../src/domain/dates';
import { OUTPATIENT_CASES } from './data/clinicCases';
import type { Demo, DemoBranch } from './demoTypes';
import { bookClinic, bookGrooming, bookStay, GROOMING_SERVICES } from './simulateBookings';
import { closeShift, depositTakings, openShift, payDoctors, payMonthlyCosts } from './simulateCash';
import { admitPet, openWalkIn, scheduleOutpatientCare } from './simulateClinic';
import { sellProducts, sellItem } from './simulateSales';
import { auditStock, reorderStock } from './simulateStock';
import { toInstant } from './Simulation';

const SALES_PER_DAY = 12.4;
const WEEKDAY_FACTORS = [1.4, 0.8, 0.75, 0.8, 0.85, 1, 1.5];
const MONTH_FACTORS = [0.95, 0.9, 1, 1.1, 0.95, 1.1, 1.1, 0.95, 0.9, 0.95, 1, 1.25];
const OPENING_HOURS = [9, 10, 10, 11, 11, 11, 12, 13, 14, 15, 16, 16, 17, 17, 17, 18, 18, 19];

/** Appointments are booked from this many days before today; earlier clients walked in. */
const BOOKING_HISTORY_DAYS = 14;
/** Drawers are counted from this many days before today. */
const SHIFT_HISTORY_DAYS = 45;
const BOOKING_LEAD_DAYS = 8;
/** A room takes at most one stay in each period, so stays never overlap. */
const STAY_PERIOD_DAYS = 5;

function getExpectedSaleCount({ simulation }: Demo, branch: DemoBranch, date: string): number {
  const growthFactor = 1 - countDaysBetween(date, simulation.today) / 1_600;
  const weekdayFactor = WEEKDAY_FACTORS[getWeekday(date)] ?? 1;
  const monthFactor = MONTH_FACTORS[Number(date.slice(5, 7)) - 1] ?? 1;
  return SALES_PER_DAY * branch.salesShare * growthFactor * weekdayFactor * monthFactor;
}

/** The shop opens early when the demo is seeded before noon, so that today has sales. */
function getOpeningTime({ simulation }: Demo, date: string): Date {
  return max([
    toInstant(date, '00:00'),
    min([toInstant(date, '08:30'), subHours(simulation.endTime, 3)]),
  ]);
}

function pickTime(demo: Demo, date: string): Date {
  const { random, today, endTime } = demo.simulation;
  if (date !== today) {
    return addMinutes(
      toInstant(date, '00:00'),
      random.pickOne(OPENING_HOURS) * 60 + random.nextInteger(0, 59),
    );
  }
  const openingTime = getOpeningTime(demo, date).getTime();
  const latestTime = min([endTime, toInstant(date, '20:00')]).getTime();
  return new Date(random.nextInteger(openingTime, latestTime));
}

function planWalkIns(demo: Demo, branch: DemoBranch, date: string): void {
  const { simulation } = demo;
  const { random } = simulation;
  const saleCount = getExpectedSaleCount(demo, branch, date);
  const scheduleMany = (mean: number, run: () => Promise<void>): void => {
    for (let count = random.nextCount(mean); count > 0; count--)
      simulation.scheduleAt(pickTime(demo, date), run);
  };

  scheduleMany(saleCount * 0.68, () => sellProducts(demo, branch));
  scheduleMany(saleCount * 0.01, () => sellItem(demo, branch, 'Five baths'));
  if (countDaysBetween(date, simulation.today) <= BOOKING_HISTORY_DAYS) return;

  scheduleMany(saleCount * 0.15, () => sellItem(demo, branch, random.pickOne(GROOMING_SERVICES)));
  scheduleMany(saleCount * 0.1, () =>
    sellItem(demo, branch, random.pickWeighted(OUTPATIENT_CASES).service),
  );
  scheduleMany(saleCount * 0.003, () =>
    admitPet(demo, branch, random.pickOne(branch.pets), random.nextInteger(1, 3)),
  );
  scheduleMany(saleCount * 0.035, async () => {
    // Regular patients come more often, and so have long records.
    const pet = random.pickOne(random.nextBoolean(0.6) ? branch.pets.slice(0, 8) : branch.pets);
    scheduleOutpatientCare(
      demo,
      await openWalkIn(demo, branch, pet, random.pickWeighted(OUTPATIENT_CASES)),
    );
  });
}

async function bookAppointments(demo: Demo, branch: DemoBranch, date: string): Promise<void> {
  const { random, today } = demo.simulation;
  const daysBeforeToday = countDaysBetween(date, today);
  if (daysBeforeToday > BOOKING_HISTORY_DAYS) return;

  const mean = daysBeforeToday <= 0 ? 3 : getExpectedSaleCount(demo, branch, date) * 0.15;
  const pets = random.pickMany(branch.pets, 20);
  await bookGrooming(demo, branch, date, pets.splice(0, random.nextCount(mean)));
  for (const doctor of branch.doctors) {
    const doctorMean = daysBeforeToday <= 0 ? mean : mean / branch.doctors.length;
    await bookClinic(demo, branch, doctor, date, pets.splice(0, random.nextCount(doctorMean)));
  }
}

async function bookStays(demo: Demo, branch: DemoBranch, date: string): Promise<void> {
  const { random, today } = demo.simulation;
  const daysBeforeToday = countDaysBetween(date, today);
  const isAroundToday = Math.abs(daysBeforeToday) < STAY_PERIOD_DAYS;
  const probability = isAroundToday ? 1 : branch.salesShare * 0.4;

  for (const [index, room] of branch.rooms.entries()) {
    const isPeriodStart = (daysBeforeToday - index) % STAY_PERIOD_DAYS === 0;
    if (room.type === 'Ward' || !isPeriodStart || !random.nextBoolean(probability)) continue;
    const pet = random.pickOne(branch.pets.filter(({ species }) => species === room.type));
    // The first room's guest arrives today, and the one who came two days ago leaves.
    const nightCount = daysBeforeToday === 2 ? 2 : random.nextInteger(2, 4);
    await bookStay(demo, branch, { room, pet, date, nightCount });
  }
}

/** Schedules one branch's day, and takes the bookings for a later one. */
export async function planDay(demo: Demo, branch: DemoBranch, date: string): Promise<void> {
  const { simulation } = demo;
  const dayOfMonth = Number(date.slice(-2));
  const scheduleTask = (
    timeOfDay: string,
    task: (demo: Demo, branch: DemoBranch) => Promise<void>,
  ): void => simulation.scheduleAt(toInstant(date, timeOfDay), () => task(demo, branch));

  if (countDaysBetween(date, simulation.today) <= SHIFT_HISTORY_DAYS) {
    simulation.scheduleAt(getOpeningTime(demo, date), () => openShift(demo, branch));
    scheduleTask('21:00', closeShift);
  }
  if (getWeekday(date) === 1) scheduleTask('09:30', depositTakings);
  if (getWeekday(date) === 2) scheduleTask('08:45', reorderStock);
  if (dayOfMonth === 3) scheduleTask('10:00', payDoctors);
  if (dayOfMonth === 15) scheduleTask('08:00', auditStock);
  if (dayOfMonth === 25) scheduleTask('11:00', payMonthlyCosts);
  planWalkIns(demo, branch, date);

  const bookedDate = addDaysToDate(date, BOOKING_LEAD_DAYS);
  await bookAppointments(demo, branch, bookedDate);
  await bookStays(demo, branch, bookedDate);
}
