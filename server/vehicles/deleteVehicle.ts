import { whyNotDelete } from '@installbay/domain/vehicles/rules';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { refuseIf } from '../http/errors';
import { getVehicleDetail } from './getVehicleDetail';

export async function deleteVehicle(
  context: Context,
  id: string,
): Promise<void> {
  await lockRows(context.db, 'vehicles', [id]);
  refuseIf(whyNotDelete(await getVehicleDetail(context, id)));

  await context.db.deleteFrom('vehicles').where('id', '=', id).execute();
}
