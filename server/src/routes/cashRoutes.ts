import type { Route } from '../http/route';

export const cashRoutes: Route[] = [];
