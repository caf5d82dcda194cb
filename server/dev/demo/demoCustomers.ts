import { addDaysToDate } from '../../src/domain/dates';
import { BREEDS, FIRST_NAMES, LAST_NAMES, PET_ALERTS } from './data/people';
import { PET_NAMES } from './data/petNames';
import type { DemoPet } from './demoTypes';
import type { DemoUser, Simulation } from './Simulation';

function getCyclic<Value>(values: readonly Value[], index: number): Value {
  return values[index % values.length] as Value;
}

/** Creates the customer numbered `index`, with one or two pets. */
export async function createCustomer(
  simulation: Simulation,
  cashier: DemoUser,
  index: number,
): Promise<DemoPet[]> {
  const { random } = simulation;
  const customerId = random.nextId();
  const name = `${getCyclic(FIRST_NAMES, index)} ${getCyclic(LAST_NAMES, index)}`;
  await simulation.pushMutation(cashier, 'customer.create', {
    id: customerId,
    name,
    phone: `0812 0000 ${1001 + index}`,
    email: index % 3 === 2 ? null : `${name.toLowerCase().replace(' ', '.')}@example.com`,
    noMarketing: index % 14 === 13,
  });

  const pets: DemoPet[] = [];
  // Every fourth customer has a second pet.
  const firstPetIndex = index + Math.ceil(index / 4);
  const petIndexes = index % 4 === 0 ? [firstPetIndex, firstPetIndex + 1] : [firstPetIndex];
  for (const petIndex of petIndexes) {
    const pet = { id: random.nextId(), customerId, ...getCyclic(BREEDS, petIndex) };
    await simulation.pushMutation(cashier, 'pet.create', {
      ...pet,
      name: getCyclic(PET_NAMES, petIndex),
      sex: petIndex % 2 === 0 ? 'male' : 'female',
      birthDate: addDaysToDate(simulation.getDate(), -random.nextInteger(200, 3_000)),
      alerts: petIndex % 9 === 0 ? getCyclic(PET_ALERTS, petIndex) : '',
    });
    pets.push(pet);
  }
  return pets;
}
