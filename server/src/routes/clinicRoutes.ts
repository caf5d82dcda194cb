import type { Route } from '../http/route';

export const clinicRoutes: Route[] = [];
