import type { Route } from '../http/route';

export const renewalRoutes: Route[] = [];
