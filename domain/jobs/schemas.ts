import * as v from 'valibot';
import { day, id, instant, note, optional } from '../fields';
import { pageSchema } from '../paging';
import { JOB_STATUSES, JOB_TYPES, PART_OUTCOMES } from './types';

export const bookingSchema = v.object({
  type: v.picklist(JOB_TYPES),
  customerId: id,
  vehicleId: id,
  technicianId: id,
  scheduledAt: instant,
  deviceId: optional(id),
  simId: optional(id),
  notes: v.nullish(note, ''),
});

export type Booking = v.InferOutput<typeof bookingSchema>;

/** What is left out stays as it is, so a form that is out of date undoes nobody's change. */
export const jobEditSchema = v.partial(bookingSchema);

export type JobEdit = v.InferOutput<typeof jobEditSchema>;

export const removalOutcomesSchema = v.object({
  deviceOutcome: v.picklist(PART_OUTCOMES),
  simOutcome: v.picklist(PART_OUTCOMES),
});

export type RemovalOutcomes = v.InferOutput<typeof removalOutcomesSchema>;

export const completionSchema = v.object({
  // An install falls back on the units that were booked.
  deviceId: v.nullish(id),
  simId: v.nullish(id),
  alreadyFitted: v.optional(v.boolean()),
  renewalExpiry: v.nullish(day),
  // A removal needs both outcomes.
  ...v.partial(removalOutcomesSchema).entries,
  // The rest of the form, so that completing loses nothing that was typed.
  notes: v.optional(note),
  technicianId: v.optional(id),
  scheduledAt: v.optional(instant),
});

export type Completion = v.InferOutput<typeof completionSchema>;

export const jobFilterSchema = v.object({
  ...pageSchema.entries,
  status: v.optional(v.picklist(JOB_STATUSES)),
  technicianId: v.optional(id),
  /** The day's work: completed on it, or else scheduled for it. Already fitted is not work. */
  day: v.optional(day),
});

export type JobFilter = v.InferOutput<typeof jobFilterSchema>;

export const technicianFilterSchema = v.object({
  ...pageSchema.entries,
  day: v.optional(day),
});

export type TechnicianFilter = v.InferOutput<typeof technicianFilterSchema>;
