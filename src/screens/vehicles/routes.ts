export type VehicleRoutes = {
  Vehicle: { id: string };
};
