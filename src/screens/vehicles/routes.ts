import type { Choice } from '@/components';

export type VehicleRoutes = {
  Vehicle: { id: string };
  NewVehicle: { customer: Choice } | undefined;
  EditVehicle: { id: string };
};
