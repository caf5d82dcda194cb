import type { Route } from '../http/route';

export const staffRoutes: Route[] = [];
