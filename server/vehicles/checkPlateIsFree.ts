import { refusal } from '@installbay/domain/refusals';
import { codeKey } from '@installbay/domain/text';
import type { Context } from '../context';
import { conflict } from '../http/errors';
import { selectVehicles } from './queries';

/** `vehicleId` is the vehicle being edited, or null for a new one. */
export async function checkPlateIsFree(
  context: Context,
  plate: string,
  vehicleId: string | null,
): Promise<void> {
  const holder = await selectVehicles(context)
    .select('vehicles.ownerDeleted')
    .where('vehicles.plateKey', '=', codeKey(plate))
    .executeTakeFirst();
  if (holder && holder.id !== vehicleId) {
    // No search shows a deleted customer's vehicle, so that refusal says where it is.
    const code = holder.ownerDeleted ? 'plateTakenByDeleted' : 'plateTaken';
    const values = { plate: holder.plate, customer: holder.customerName };
    throw conflict(refusal(code, values), 'plate');
  }
}
