import type { Route } from '../http/route';

export const chargeRoutes: Route[] = [];
