import { whyNotGiveVehicleTo } from '@installbay/domain/customers/rules';
import { whyNotMove, whyNotMoveTo } from '@installbay/domain/vehicles/rules';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { Context } from '../context';
import { getCustomer } from '../customers/queries';
import { lockRows } from '../database/locks';
import { refuseIf } from '../http/errors';
import { getVehicle } from './queries';
import { recordChange } from './recordChange';

/** Past jobs and payments name their own customer, so they stay with the seller. */
export async function moveVehicle(
  context: Context,
  id: string,
  newCustomerId: string,
): Promise<Vehicle> {
  const { db } = context;
  await lockRows(db, 'customers', [newCustomerId]);
  await lockRows(db, 'vehicles', [id]);
  const vehicle = await getVehicle(context, id);
  const buyer = await getCustomer(context, newCustomerId);
  refuseIf(whyNotMove(vehicle));
  refuseIf(whyNotMoveTo(vehicle, buyer.id), 'customerId');
  refuseIf(whyNotGiveVehicleTo(buyer), 'customerId');

  await db
    .updateTable('vehicles')
    .set({ customerId: newCustomerId, ownerDeleted: false })
    .where('id', '=', id)
    .execute();
  await recordChange(context, vehicle, { kind: 'move', newCustomerId });
  return getVehicle(context, id);
}
