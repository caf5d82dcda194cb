import { addMonths } from 'date-fns/addMonths';

import type { Billing, Entitlement, PlanId } from '@/billing/Billing';

export type BillingOutcome = 'success' | 'cancel' | 'failure';

const PLAN_MONTHS: Record<PlanId, number> = { monthly: 1, yearly: 12 };

function buildEntitlement(planId: PlanId): Entitlement {
  return { planId, renewsAt: addMonths(new Date(), PLAN_MONTHS[planId]).toISOString() };
}

/** Starts on the monthly plan. Each purchase or restore ends with the next of `outcomes`, in a cycle. */
export function createFakeBilling(outcomes: readonly BillingOutcome[]): Billing {
  let entitlement = buildEntitlement('monthly');
  let callCount = 0;

  function takeOutcome(): BillingOutcome | undefined {
    const outcome = outcomes[callCount++ % outcomes.length];
    if (outcome === 'failure') throw new Error('fakeBilling simulated a store failure');
    return outcome;
  }

  return {
    getEntitlement: async () => entitlement,
    async purchase(planId) {
      if (takeOutcome() === 'cancel') return 'cancelled';
      entitlement = buildEntitlement(planId);
      return 'purchased';
    },
    async restore() {
      takeOutcome();
      return entitlement;
    },
  };
}
