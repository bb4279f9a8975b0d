import * as v from 'valibot';
import { day, id } from '../fields';
import { pageSchema } from '../paging';

export const commissionFilterSchema = v.object({
  ...pageSchema.entries,
  staffId: v.optional(id),
  /** Any day of the month. */
  month: v.optional(day),
});

export type CommissionFilter = v.InferOutput<typeof commissionFilterSchema>;
