import { z } from 'zod';

import { takeSnapshot } from '../support/databaseSnapshot';
import { buildRequest, replaceField, sendRequest } from '../support/operations';
import { createScenario, isGeneratedId } from '../support/operations/scenario';
import { expectSuccess } from '../support/testClient';
import { ACCESS_TABLE } from './accessTable';

/**
 * Money that was taken is recorded even when the server does not know these records, so another
 * business's id is dropped like any unknown one.
 */
const DROPPED_FIELDS = {
  'sale.complete': ['customerId', 'petId', 'shiftId'],
  'sale.complete of a charge': ['chargeId'],
  'cashEntry.create': ['shiftId'],
  'cashEntry.transfer': ['shiftId'],
};

let scenario;
let otherScenario;

beforeAll(async () => {
  scenario = await createScenario();
  otherScenario = await createScenario();
});

/** Lists the ids in `value` that refer to a stored record. */
function listReferences(value, path = []) {
  if (z.guid().safeParse(value).success) return isGeneratedId(value) ? [] : [{ path, id: value }];
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  const entries = Array.isArray(value) ? [...value.entries()] : Object.entries(value);
  return entries.flatMap(([key, child]) => listReferences(child, [...path, key]));
}

function isDropped(operation: string, { path }) {
  return DROPPED_FIELDS[operation]?.includes(path.at(-1));
}

const operations = ACCESS_TABLE.filter(([, , scope]) => scope !== 'caller').map(([name]) => name);

it.each([...operations, 'DELETE /me/sessions/{id}'])(
  "%s answers 404 when any one of its ids is another business's",
  async (operation) => {
    const request = await buildRequest(operation, scenario);
    const references = listReferences(await buildRequest(operation, otherScenario)).filter(
      (reference) => !isDropped(operation, reference),
    );

    const otherAnswers = [];
    for (const { path, id } of references) {
      const { status } = await sendRequest(
        operation,
        scenario.owner,
        replaceField(request, path, id),
      );
      if (status !== 404) otherAnswers.push(`${path.join('.')}: status ${status}`);
    }

    expect(otherAnswers).toEqual([]);
  },
);

it.each(Object.keys(DROPPED_FIELDS))(
  "%s is recorded without its optional links to another business's records",
  async (operation) => {
    const references = listReferences(await buildRequest(operation, otherScenario)).filter(
      (reference) => isDropped(operation, reference),
    );
    let request = await buildRequest(operation, scenario);
    for (const { path, id } of references) request = replaceField(request, path, id);
    const otherSnapshot = await takeSnapshot(otherScenario.business.id);

    await expectSuccess(sendRequest(operation, scenario.owner, request));

    const { text } = await scenario.owner.get('/sync');
    expect(text).toContain(request.mutation.payload.id);
    expect(references.filter(({ id }) => text.includes(id))).toEqual([]);
    expect(await takeSnapshot(otherScenario.business.id)).toEqual(otherSnapshot);
  },
);

// A filter may name a record that the device has not pushed yet, so an unknown id is no error.
it.each(['customerId', 'shiftId'])("lists no sale for another business's %s", async (filter) => {
  const { body } = await scenario.owner.get('/sales', { [filter]: otherScenario[filter] });

  expect(body.sales).toEqual([]);
});

it.each([
  ['sale.complete', ['mutation', 'payload', 'id'], 'saleId'],
  ['shift.open', ['mutation', 'payload', 'id'], 'shiftId'],
  ['cashEntry.create', ['mutation', 'payload', 'id'], 'cashEntryId'],
  ['customer.create', ['mutation', 'payload', 'id'], 'customerId'],
  ['pet.create', ['mutation', 'payload', 'id'], 'petId'],
  ['booking.create', ['mutation', 'payload', 'id'], 'bookingId'],
  ['visit.open', ['mutation', 'payload', 'id'], 'visitId'],
  ['charge.add', ['mutation', 'payload', 'id'], 'chargeId'],
  ['POST /items product', ['body', 'id'], 'productId'],
  ['POST /rooms', ['body', 'id'], 'roomId'],
])("%s cannot give a new record the id of another business's", async (operation, path, idName) => {
  const request = replaceField(
    await buildRequest(operation, scenario),
    path,
    otherScenario[idName],
  );

  const response = await sendRequest(operation, scenario.owner, request);

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_value' } });
});
