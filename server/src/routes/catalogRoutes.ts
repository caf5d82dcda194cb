import type { Route } from '../http/route';

export const catalogRoutes: Route[] = [];
