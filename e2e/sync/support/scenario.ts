import fc from 'fast-check';

import type { Faults, NetworkFault } from './SimulatedTab';

/** The cashier's two tabs on one device, the cashier's phone, and the Owner's phone. */
const TAB_COUNT = 4;
const STEP_COUNT = 36;

export type Step =
  | {
      kind: 'sell';
      tabIndex: number;
      faults: Faults;
      qty: number;
      discount: number;
      branchIndex: number;
    }
  | { kind: 'push' | 'pull' | 'restart' | 'signOutAndIn'; tabIndex: number; faults: Faults }
  | { kind: 'changePrice'; price: number }
  | { kind: 'changeAccess'; active: boolean; giveDiscounts: boolean; hasSecondBranch: boolean };

const networkFault = fc.constantFrom<NetworkFault>(
  'none',
  'none',
  'lostRequest',
  'lostReply',
  'duplicate',
  'lateDuplicate',
);

function createTabFields(maxWritesBeforeCrash: number) {
  return {
    tabIndex: fc.nat(TAB_COUNT - 1),
    faults: fc.record({
      network: fc.array(networkFault, { maxLength: 2 }),
      writesBeforeCrash: fc.oneof(
        { weight: 3, arbitrary: fc.constant(Infinity) },
        { weight: 1, arbitrary: fc.nat(maxWritesBeforeCrash) },
      ),
    }),
  };
}

const sellStep = fc.record({
  kind: fc.constant('sell' as const),
  ...createTabFields(2),
  qty: fc.integer({ min: 1, max: 3 }),
  discount: fc.constantFrom(0, 0, 1_000),
  branchIndex: fc.nat(1),
});

const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 14, arbitrary: sellStep },
  {
    weight: 8,
    arbitrary: fc.record({ kind: fc.constant('push' as const), ...createTabFields(3) }),
  },
  {
    weight: 7,
    arbitrary: fc.record({ kind: fc.constant('pull' as const), ...createTabFields(12) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constantFrom('restart' as const, 'signOutAndIn' as const),
      ...createTabFields(12),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('changePrice' as const),
      price: fc.integer({ min: 5_000, max: 200_000 }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('changeAccess' as const),
      active: fc.constantFrom(true, true, false),
      giveDiscounts: fc.boolean(),
      hasSecondBranch: fc.boolean(),
    }),
  },
);

export function generateSteps(seed: number): Step[] {
  return fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true });
}
