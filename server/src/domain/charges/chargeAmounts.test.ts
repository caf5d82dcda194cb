import { calculateDoctorFee, sumCharges } from './chargeAmounts';

it('multiplies a fixed fee by the quantity', () => {
  expect(calculateDoctorFee({ feeType: 'fixed', value: 25_000 }, { qty: 3, price: 1 })).toBe(
    75_000,
  );
});

it('rounds a percent fee once, half away from zero', () => {
  expect(calculateDoctorFee({ feeType: 'percent', value: 12.5 }, { qty: 3, price: 1_004 })).toBe(
    377,
  );
});

it('leaves reversed charges out of a total', () => {
  const total = sumCharges([
    { qty: 2.5, price: 10_000, reversal: null },
    { qty: 1, price: 200_000, reversal: 'cancelled' },
  ]);

  expect(total).toBe(25_000);
});
