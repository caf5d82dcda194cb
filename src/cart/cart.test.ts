import { buildRecord } from '@test/records';

import { addCharges, addItem, createCart, setCustomer } from './cart';

const kibble = buildRecord('item');
const charge = buildRecord('charge', { customerId: 'dewi', petId: 'bruno' });

it('adds a second unit of an item to its line', () => {
  const cart = addItem(addItem(createCart(), kibble), kibble);

  expect(cart.lines).toMatchObject([{ qty: 2 }]);
});

it('keeps a line for each doctor of a service', () => {
  const service = buildRecord('item', { type: 'service' });

  const cart = addItem(addItem(createCart(), service, 'sari'), service, 'bima');

  expect(cart.lines).toMatchObject([{ doctorId: 'sari' }, { doctorId: 'bima' }]);
});

it('imports a charge once', () => {
  const cart = addCharges(addCharges(createCart(), [charge]), [charge]);

  expect(cart).toMatchObject({
    customerId: 'dewi',
    petId: 'bruno',
    lines: [{ chargeId: charge.id }],
  });
});

it("removes a customer's charges together with the customer", () => {
  const cart = addCharges(addItem(createCart(), kibble), [charge]);

  expect(setCustomer(cart, null, null).lines).toMatchObject([{ itemId: kibble.id }]);
});

it('refuses a line beyond the limit of a sale', () => {
  const charges = Array.from({ length: 200 }, () => buildRecord('charge'));
  const cart = addCharges(createCart(), charges);

  expect(() => addItem(cart, kibble)).toThrow(expect.objectContaining({ code: 'cart_full' }));
});
