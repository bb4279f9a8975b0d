import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import { commissionRoutes } from './commissions/routes';
import { customerRoutes } from './customers/routes';
import { homeRoutes } from './home/routes';
import type { Route } from './http/route';
import { jobRoutes } from './jobs/routes';
import { renewalRoutes } from './renewals/routes';
import { reportRoutes } from './reports/routes';
import { staffRoutes } from './staff/routes';
import { stockRoutes } from './stock/routes';
import { vehicleRoutes } from './vehicles/routes';

export const companyRoutes: Route[] = [
  ...authRoutes,
  ...billingRoutes,
  ...commissionRoutes,
  ...customerRoutes,
  ...homeRoutes,
  ...jobRoutes,
  ...renewalRoutes,
  ...reportRoutes,
  ...staffRoutes,
  ...stockRoutes,
  ...vehicleRoutes,
];
