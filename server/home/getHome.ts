import type { Home } from '@installbay/domain/home/types';
import { can } from '@installbay/domain/permissions';
import type { Context } from '../context';
import { getWorkDay } from '../jobs/getWorkDay';

export async function getHome(context: Context): Promise<Home> {
  return {
    work: can(context.role, 'jobs.work')
      ? await getWorkDay(context)
      : undefined,
  };
}
