import type { QueueState, Renewal } from '@installbay/domain/renewals/types';

export type RenewalRoutes = {
  RenewalList: { state?: QueueState } | undefined;
  Renewal: { vehicleId: string };
  NewFollowUp: Pick<Renewal, 'id' | 'plate' | 'customerName'>;
};
