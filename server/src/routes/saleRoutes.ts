import type { Route } from '../http/route';

export const saleRoutes: Route[] = [];
