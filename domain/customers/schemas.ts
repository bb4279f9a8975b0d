import * as v from 'valibot';
import { email, flag, name, note, optional, phone } from '../fields';
import { pageSchema } from '../paging';

export const customerSchema = v.object({
  name,
  phone,
  email: optional(email),
  address: optional(note),
});

export type CustomerInput = v.InferOutput<typeof customerSchema>;

export const customerFilterSchema = v.object({
  ...pageSchema.entries,
  deleted: flag,
  /** Finds whoever has this number, deleted or not. */
  phone: v.optional(phone),
});

export type CustomerFilter = Partial<
  v.InferOutput<typeof customerFilterSchema>
>;
