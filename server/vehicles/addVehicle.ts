import { can } from '@installbay/domain/permissions';
import { refusal } from '@installbay/domain/refusals';
import { codeKey } from '@installbay/domain/text';
import type { NewVehicleInput } from '@installbay/domain/vehicles/schemas';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { Context } from '../context';
import { getCustomer } from '../customers/queries';
import { conflict, notAllowed } from '../http/errors';
import { getVehicle, selectVehicles } from './queries';

export async function addVehicle(
  context: Context,
  input: NewVehicleInput,
): Promise<Vehicle> {
  const setsRenewal = input.renewalFee !== null || input.renewalExpiry !== null;
  if (setsRenewal && !can(context.role, 'renewals.work')) {
    throw notAllowed();
  }
  const customer = await getCustomer(context, input.customerId);
  if (customer.deletedAt) {
    throw conflict(refusal('customerDeleted', { customer: customer.name }));
  }
  await checkPlateIsFree(context, input.plate);

  const { id } = await context.db
    .insertInto('vehicles')
    .values({
      ...input,
      plateKey: codeKey(input.plate),
      renewalFee: input.renewalFee ?? '0',
      status: input.renewalExpiry ? 'active' : 'pending',
      createdAt: context.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getVehicle(context, id);
}

async function checkPlateIsFree(
  context: Context,
  plate: string,
): Promise<void> {
  const holder = await selectVehicles(context)
    .where('vehicles.plateKey', '=', codeKey(plate))
    .executeTakeFirst();
  if (holder) {
    const values = { plate: holder.plate, customer: holder.customerName };
    throw conflict(refusal('plateTaken', values), 'plate');
  }
}
