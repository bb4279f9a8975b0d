import { whyNotGiveVehicleTo } from '@installbay/domain/customers/rules';
import { can } from '@installbay/domain/permissions';
import { codeKey } from '@installbay/domain/text';
import type { NewVehicleInput } from '@installbay/domain/vehicles/schemas';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { Context } from '../context';
import { getCustomer } from '../customers/queries';
import { lockRows } from '../database/locks';
import { notAllowed, refuseIf } from '../http/errors';
import { checkPlateIsFree } from './checkPlateIsFree';
import { getVehicle } from './queries';

export async function addVehicle(
  context: Context,
  input: NewVehicleInput,
): Promise<Vehicle> {
  const { db, role, now } = context;
  const setsRenewal = input.renewalFee !== null || input.renewalExpiry !== null;
  if (setsRenewal && !can(role, 'renewals.work')) {
    throw notAllowed();
  }
  await lockRows(db, 'customers', [input.customerId]);
  const customer = await getCustomer(context, input.customerId);
  refuseIf(whyNotGiveVehicleTo(customer), 'customerId');
  await checkPlateIsFree(context, input.plate, null);

  const { id } = await db
    .insertInto('vehicles')
    .values({
      ...input,
      plateKey: codeKey(input.plate),
      renewalFee: input.renewalFee ?? '0',
      status: input.renewalExpiry ? 'active' : 'pending',
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getVehicle(context, id);
}
