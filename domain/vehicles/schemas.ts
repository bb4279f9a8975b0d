import * as v from 'valibot';
import { day, id, money, name, optional, shortText } from '../fields';
import { pageSchema } from '../paging';
import { because } from '../refusals';
import { codeKey } from '../text';

export const newVehicleSchema = v.object({
  customerId: id,
  plate: v.pipe(
    name,
    v.toUpperCase(),
    v.check(plate => codeKey(plate) !== '', because('required')),
  ),
  make: v.optional(shortText, ''),
  model: v.optional(shortText, ''),
  renewalFee: optional(money),
  renewalExpiry: optional(day),
});

export type NewVehicleInput = v.InferOutput<typeof newVehicleSchema>;

export const vehicleFilterSchema = v.object({
  ...pageSchema.entries,
  customerId: v.optional(id),
});

export type VehicleFilter = v.InferOutput<typeof vehicleFilterSchema>;
