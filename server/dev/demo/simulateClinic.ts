import { BODY_SYSTEMS } from '../../src/domain/clinic/examination';
import { addDaysToDate } from '../../src/domain/dates';
import { INPATIENT_CASE, PROGRESS_NOTES, type ClinicCase } from './data/clinicCases';
import { getItem } from './demoCatalog';
import type { Demo, DemoBranch, DemoPet } from './demoTypes';
import { billCharges } from './simulateSales';
import { toInstant, type DemoUser } from './Simulation';

export interface DemoVisit {
  id: string;
  branch: DemoBranch;
  doctor: DemoUser;
  pet: DemoPet;
  clinicCase: ClinicCase;
}

export async function openWalkIn(
  demo: Demo,
  branch: DemoBranch,
  pet: DemoPet,
  clinicCase: ClinicCase,
): Promise<DemoVisit> {
  const { simulation } = demo;
  const visit = {
    id: simulation.random.nextId(),
    branch,
    pet,
    clinicCase,
    doctor: simulation.random.pickOne(branch.doctors),
  };
  await simulation.pushMutation(branch.cashier, 'visit.open', {
    id: visit.id,
    branchId: branch.id,
    petId: pet.id,
    doctorId: visit.doctor.actor.staffId,
    serviceId: getItem(demo.items, clinicCase.service).id,
  });
  return visit;
}

export async function examinePet(
  { simulation, items }: Demo,
  { id, doctor, pet, clinicCase }: DemoVisit,
): Promise<void> {
  const { random } = simulation;
  const doctorId = doctor.actor.staffId;
  const toEdit = (text = ''): { base: string; text: string } => ({ base: '', text });
  pet.weightKg = Math.round(pet.weightKg * random.nextInteger(98, 104)) / 100;

  await simulation.pushMutation(doctor, 'visit.start', { id, doctorId });
  await simulation.pushMutation(doctor, 'visit.update', {
    id,
    texts: {
      anamnesis: toEdit(clinicCase.anamnesis),
      diagnosis: toEdit(clinicCase.diagnosis),
      treatment: toEdit(clinicCase.treatment),
    },
    vitals: {
      weightKg: pet.weightKg,
      tempC: random.nextInteger(381, 393) / 10,
      heartRate: random.nextInteger(88, 140),
      respRate: random.nextInteger(20, 32),
    },
    exam: Object.fromEntries(
      BODY_SYSTEMS.map((system) => [system, toEdit(clinicCase.findings[system])]),
    ),
  });

  const { item, qty, dosage } = clinicCase.prescription;
  const medicine = getItem(items, item);
  await simulation.pushMutation(doctor, 'prescription.add', {
    id: random.nextId(),
    visitId: id,
    itemId: medicine.id,
    price: medicine.price,
    qty,
    dosage,
  });
  if (!clinicCase.extraService) return;

  const service = getItem(items, clinicCase.extraService);
  await simulation.pushMutation(doctor, 'charge.add', {
    id: random.nextId(),
    visitId: id,
    itemId: service.id,
    price: service.price,
    qty: 1,
    doctorId,
  });
}

export function scheduleOutpatientCare(demo: Demo, visit: DemoVisit): void {
  const { simulation } = demo;
  simulation.scheduleIn(8, () => examinePet(demo, visit));
  simulation.scheduleIn(28, () =>
    simulation.pushMutation(visit.doctor, 'visit.finish', { id: visit.id }),
  );
  simulation.scheduleIn(33, () =>
    billCharges(demo, visit.branch, visit.pet, { visitId: visit.id }),
  );
}

export async function admitPet(
  demo: Demo,
  branch: DemoBranch,
  pet: DemoPet,
  nightCount: number,
): Promise<void> {
  const { simulation } = demo;
  const ward = simulation.random.pickOne(branch.rooms.filter(({ type }) => type === 'Ward'));
  const visit = await openWalkIn(demo, branch, pet, INPATIENT_CASE);
  const { id, doctor } = visit;
  await examinePet(demo, visit);
  await simulation.pushMutation(doctor, 'visit.admit', {
    id,
    roomId: ward.id,
    dailyRate: ward.dailyRate,
    admittedAt: simulation.time.toISOString(),
  });

  const admissionDate = simulation.getDate();
  PROGRESS_NOTES.slice(0, nightCount).forEach((text, index) => {
    const date = addDaysToDate(admissionDate, index + 1);
    if (date === simulation.today) return;
    simulation.scheduleAt(toInstant(date, '09:10'), () =>
      simulation.pushMutation(doctor, 'note.add', {
        id: simulation.random.nextId(),
        petId: pet.id,
        visitId: id,
        kind: 'progress',
        date,
        text,
      }),
    );
  });
  simulation.scheduleAt(toInstant(addDaysToDate(admissionDate, nightCount), '16:00'), async () => {
    await simulation.pushMutation(doctor, 'visit.discharge', { id });
    await billCharges(demo, branch, pet, { visitId: id });
  });
}
