import { whyNotMarkRemoved } from '@installbay/domain/vehicles/rules';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { refuseIf } from '../http/errors';
import { getVehicle } from './queries';
import { recordChange } from './recordChange';

/** For a tracker that was never on record, which no removal job could name. */
export async function markVehicleRemoved(
  context: Context,
  id: string,
): Promise<Vehicle> {
  await lockRows(context.db, 'vehicles', [id]);
  const vehicle = await getVehicle(context, id);
  refuseIf(whyNotMarkRemoved(vehicle));

  await context.db
    .updateTable('vehicles')
    .set({ status: 'removed' })
    .where('id', '=', id)
    .execute();
  await recordChange(context, vehicle, { kind: 'markedRemoved' });
  return getVehicle(context, id);
}
