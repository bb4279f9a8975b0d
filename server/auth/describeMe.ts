import type { Me } from '@installbay/domain/staff/types';
import type { Context } from '../context';

export function describeMe({ staff, role, company, today, now }: Context): Me {
  return { staff, role, company, today, now };
}
