import { can } from '@installbay/domain/permissions';
import { codeKey } from '@installbay/domain/text';
import type { VehicleInput } from '@installbay/domain/vehicles/schemas';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { Context } from '../context';
import { notAllowed } from '../http/errors';
import { checkPlateIsFree } from './checkPlateIsFree';
import { getVehicle } from './queries';

/** A fee that is left out stays as it is. */
export async function editVehicle(
  context: Context,
  id: string,
  input: VehicleInput,
): Promise<Vehicle> {
  if (input.renewalFee !== null && !can(context.role, 'renewals.work')) {
    throw notAllowed();
  }
  await checkPlateIsFree(context, input.plate, id);

  await context.db
    .updateTable('vehicles')
    .set({
      ...input,
      plateKey: codeKey(input.plate),
      renewalFee: input.renewalFee ?? undefined,
    })
    .where('id', '=', id)
    .execute();
  return getVehicle(context, id);
}
