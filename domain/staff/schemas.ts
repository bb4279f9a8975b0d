import * as v from 'valibot';
import { email, id, money, name, percent } from '../fields';
import { LIMITS } from '../limits';
import { pageSchema } from '../paging';
import { PERMISSIONS, withNeeded } from '../permissions';
import { because } from '../refusals';

export const SHORTEST_PASSWORD = 8;

const password = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxLength(LIMITS.nameLength, because('tooLong')),
);

export const newPassword = v.pipe(
  password,
  v.minLength(SHORTEST_PASSWORD, because('tooShort')),
);

export const signInSchema = v.object({ email, password });

export type SignInInput = v.InferOutput<typeof signInSchema>;

export const passwordChangeSchema = v.pipe(
  v.object({
    // Someone who signed in with a one-time password need not type it again.
    currentPassword: v.optional(password),
    newPassword,
  }),
  v.forward(
    v.check(
      change => change.newPassword !== change.currentPassword,
      because('passwordUnchanged'),
    ),
    ['newPassword'],
  ),
);

export type PasswordChange = v.InferOutput<typeof passwordChangeSchema>;

/** What is left out stays as it is. A new person starts active, with rates of zero. */
export const staffSchema = v.object({
  name,
  email,
  roleId: id,
  active: v.optional(v.boolean()),
  installCommission: v.optional(money),
  renewalCommissionPct: v.optional(percent),
});

export type StaffInput = v.InferOutput<typeof staffSchema>;

export const STAFF_STATUSES = ['active', 'inactive'] as const;

export type StaffStatus = (typeof STAFF_STATUSES)[number];

export const staffFilterSchema = v.object({
  ...pageSchema.entries,
  status: v.optional(v.picklist(STAFF_STATUSES)),
});

export type StaffFilter = v.InferOutput<typeof staffFilterSchema>;

export const roleSchema = v.object({
  name,
  permissions: v.pipe(
    v.array(v.unknown()),
    v.transform(listed => [...new Set(listed)]),
    v.maxLength(PERMISSIONS.length, because('tooLarge')),
    v.array(v.picklist(PERMISSIONS)),
    v.transform(withNeeded),
  ),
});

export type RoleInput = v.InferOutput<typeof roleSchema>;
