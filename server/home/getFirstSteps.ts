import type { FirstStep } from '@installbay/domain/home/types';
import { can, type Permission } from '@installbay/domain/permissions';
import type { Context } from '../context';

const STEPS: { name: FirstStep['name']; permission: Permission }[] = [
  { name: 'stock', permission: 'stock.receive' },
  { name: 'customer', permission: 'customers.write' },
  { name: 'staff', permission: 'staff.admin' },
  { name: 'job', permission: 'jobs.assign' },
];

/** The steps that this person may take. A first job or payment ends the guide, so any can be skipped. */
export async function getFirstSteps({
  db,
  staff,
  role,
}: Context): Promise<FirstStep[] | undefined> {
  const has = await db
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(selectFrom('units').select('id')).as('stock'),
      exists(selectFrom('customers').select('id')).as('customer'),
      exists(selectFrom('staff').select('id').where('id', '<>', staff.id)).as(
        'staff',
      ),
      exists(selectFrom('jobs').select('id')).as('job'),
      exists(selectFrom('payments').select('id')).as('payment'),
    ])
    .executeTakeFirstOrThrow();
  const steps = STEPS.filter(step => can(role, step.permission)).map(
    ({ name }) => ({ name, isDone: Boolean(has[name]) }),
  );
  const isOver = has.job || has.payment || steps.every(step => step.isDone);
  return isOver ? undefined : steps;
}
