export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Entitlement {
  planId: PlanId;
  /** An ISO instant. */
  renewsAt: string;
}

/** A store's subscription service. A failure rejects and leaves the entitlement as it was. */
export interface Billing {
  /** Null without a subscription. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Shows the store's own price and payment sheet. */
  purchase(planId: PlanId): Promise<'purchased' | 'cancelled'>;
  /** Recovers a subscription that the store account bought earlier. */
  restore(): Promise<Entitlement | null>;
}
