import { RecordTable } from './RecordTable';

const bruno = { id: 'bruno', customerId: 'dewi' };
const luna = { id: 'luna', customerId: 'budi' };

function createPetTable() {
  const table = new RecordTable();
  table.set(bruno.id, bruno);
  table.set(luna.id, luna);
  return table;
}

it('moves a row to another group when its field changes', () => {
  const table = createPetTable();
  table.getReader().listBy('customerId', 'dewi');

  table.set('bruno', { id: 'bruno', customerId: 'budi' });

  expect(table.getReader().listBy('customerId', 'dewi')).toEqual([]);
  expect(table.getReader().listBy('customerId', 'budi')).toHaveLength(2);
});

it('takes a removed row out of its group', () => {
  const table = createPetTable();
  table.getReader().listBy('customerId', 'dewi');

  table.set('bruno', null);

  expect(table.getReader().listBy('customerId', 'dewi')).toEqual([]);
});

it('keeps the identity of a group that did not change', () => {
  const table = createPetTable();
  const group = table.getReader().listBy('customerId', 'dewi');

  table.set('luna', { ...luna });

  expect(table.getReader().listBy('customerId', 'dewi')).toBe(group);
});
