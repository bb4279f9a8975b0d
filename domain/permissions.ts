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

export const PERMISSION_AREAS = [
  'jobs',
  'stock',
  'customers',
  'renewals',
  'billing',
  'reports',
  'staff',
] as const;

export function permissionsIn(
  area: (typeof PERMISSION_AREAS)[number],
): Permission[] {
  return PERMISSIONS.filter(permission => permission.startsWith(`${area}.`));
}

/** All that each permission's screens read, so that no role reaches one that cannot load. */
const NEEDS: Record<Permission, Permission[]> = {
  'jobs.work': ['customers.view', 'stock.view'],
  'jobs.assign': ['customers.view', 'stock.view'],
  'stock.view': [],
  'stock.receive': ['stock.view'],
  'stock.write': ['stock.view'],
  'customers.view': [],
  'customers.write': ['customers.view'],
  'renewals.work': ['customers.view'],
  'billing.view': ['customers.view'],
  'billing.write': ['billing.view', 'customers.view'],
  'reports.view': [],
  'staff.admin': [],
};

/** The permissions and those that they need, each once, in the order of `PERMISSIONS`. */
export function withNeeded(permissions: Permission[]): Permission[] {
  const wanted = permissions.flatMap(held => [held, ...NEEDS[held]]);
  return PERMISSIONS.filter(permission => wanted.includes(permission));
}

/** Ticking a permission ticks those that it needs. Unticking it unticks those that need it. */
export function togglePermission(
  permissions: Permission[],
  toggled: Permission,
): Permission[] {
  return permissions.includes(toggled)
    ? permissions.filter(held => !withNeeded([held]).includes(toggled))
    : withNeeded([...permissions, toggled]);
}

export type StartingRole = 'admin' | 'office' | 'technician' | 'storekeeper';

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
