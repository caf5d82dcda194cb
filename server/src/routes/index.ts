import type { Route } from '../http/route';
import { accountRoutes } from './accountRoutes';
import { bookingRoutes } from './bookingRoutes';
import { businessRoutes } from './businessRoutes';
import { cashRoutes } from './cashRoutes';
import { catalogRoutes } from './catalogRoutes';
import { chargeRoutes } from './chargeRoutes';
import { clinicRoutes } from './clinicRoutes';
import { customerRoutes } from './customerRoutes';
import { dashboardRoutes } from './dashboardRoutes';
import { healthRoutes } from './healthRoutes';
import { importRoutes } from './importRoutes';
import { reportRoutes } from './reportRoutes';
import { saleRoutes } from './saleRoutes';
import { staffRoutes } from './staffRoutes';
import { stockRoutes } from './stockRoutes';
import { syncRoutes } from './syncRoutes';

export const routes: Route[] = [
  ...accountRoutes,
  ...bookingRoutes,
  ...businessRoutes,
  ...cashRoutes,
  ...catalogRoutes,
  ...chargeRoutes,
  ...clinicRoutes,
  ...customerRoutes,
  ...dashboardRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...reportRoutes,
  ...saleRoutes,
  ...staffRoutes,
  ...stockRoutes,
  ...syncRoutes,
];
