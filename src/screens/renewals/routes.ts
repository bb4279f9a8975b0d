export type RenewalRoutes = {
  RenewalList: { state?: 'due' | 'overdue' } | undefined;
  Renewal: { vehicleId: string };
};
