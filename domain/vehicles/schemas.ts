import * as v from 'valibot';
import { day, id, money, name, optional, shortText } from '../fields';
import { pageSchema } from '../paging';
import { because } from '../refusals';
import { codeKey } from '../text';

/** It has no expiry, as a renewal may be paid while the form is open. */
export const vehicleSchema = v.object({
  plate: v.pipe(
    name,
    v.toUpperCase(),
    v.check(plate => codeKey(plate) !== '', because('required')),
  ),
  make: v.optional(shortText, ''),
  model: v.optional(shortText, ''),
  renewalFee: optional(money),
});

export type VehicleInput = v.InferOutput<typeof vehicleSchema>;

export const ownerSchema = v.object({ customerId: id });

export type OwnerInput = v.InferOutput<typeof ownerSchema>;

export const newVehicleSchema = v.object({
  ...ownerSchema.entries,
  ...vehicleSchema.entries,
  renewalExpiry: optional(day),
});

export type NewVehicleInput = v.InferOutput<typeof newVehicleSchema>;

export const vehicleFilterSchema = v.object({
  ...pageSchema.entries,
  customerId: v.optional(id),
});

export type VehicleFilter = v.InferOutput<typeof vehicleFilterSchema>;
