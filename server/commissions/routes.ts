import type { Route } from '../http/route';

export const commissionRoutes: Route[] = [];
