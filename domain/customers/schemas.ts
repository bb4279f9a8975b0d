import * as v from 'valibot';
import { email, name, note, optional, phone } from '../fields';

export const customerSchema = v.object({
  name,
  phone,
  email: optional(email),
  address: optional(note),
});

export type CustomerInput = v.InferOutput<typeof customerSchema>;
