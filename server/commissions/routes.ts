import { commissionFilterSchema } from '@installbay/domain/commissions/schemas';
import { route, type Route } from '../http/route';
import { listCommissionMonths, listCommissions } from './queries';

export const commissionRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/commissions',
    allow: 'staff',
    input: commissionFilterSchema,
    handle: (context, { input }) => listCommissions(context, input),
  }),
  route({
    method: 'GET',
    path: '/commissions/months',
    allow: 'staff',
    input: commissionFilterSchema,
    handle: async (context, { input }) => ({
      items: await listCommissionMonths(
        context,
        input.staffId ?? context.staff.id,
      ),
      nextCursor: null,
    }),
  }),
];
