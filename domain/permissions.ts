export const PERMISSIONS = [
  'jobs.work',
  'jobs.assign',
  'stock.view',
  'stock.receive',
  'stock.write',
  'customers.view',
  'customers.write',
  'renewals.work',
  'billing.view',
  'billing.write',
  'reports.view',
  'staff.admin',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

export const JOB_PERMISSIONS: Permission[] = ['jobs.work', 'jobs.assign'];

/** Whether the holder has at least one of the wanted permissions. */
export function can(
  holder: { permissions: readonly Permission[] },
  ...wanted: Permission[]
): boolean {
  return wanted.some(permission => holder.permissions.includes(permission));
}

export const STARTING_ROLE_KEYS = [
  'admin',
  'office',
  'technician',
  'storekeeper',
] as const;

export type StartingRole = (typeof STARTING_ROLE_KEYS)[number];

export const STARTING_ROLES: Record<StartingRole, Permission[]> = {
  admin: [...PERMISSIONS],
  office: [
    'jobs.assign',
    'stock.view',
    'stock.receive',
    'customers.view',
    'customers.write',
    'renewals.work',
    'billing.view',
    'billing.write',
  ],
  technician: ['jobs.work', 'stock.view', 'stock.receive', 'customers.view'],
  storekeeper: ['stock.view', 'stock.receive', 'stock.write'],
};
