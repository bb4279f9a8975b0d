import { can } from '@installbay/domain/permissions';
import type { Unit } from '@installbay/domain/stock/types';
import type { VehicleDetail } from '@installbay/domain/vehicles/types';
import type { Context } from '../context';
import { getCustomer } from '../customers/queries';
import { selectUnits, toUnit } from '../stock/unitRows';
import { hasHistory } from '../timeline/queries';
import { getVehicle } from './queries';

export async function getVehicleDetail(
  context: Context,
  id: string,
): Promise<VehicleDetail> {
  const vehicle = await getVehicle(context, id);
  return {
    ...vehicle,
    customer: await getCustomer(context, vehicle.customerId),
    units: can(context.role, 'stock.view')
      ? await listFittedUnits(context, id)
      : undefined,
    hasHistory: await hasHistory(context, { kind: 'vehicle', id }),
  };
}

async function listFittedUnits(
  { db }: Context,
  vehicleId: string,
): Promise<Unit[]> {
  const rows = await selectUnits(db)
    .where('units.vehicleId', '=', vehicleId)
    .orderBy('units.kind')
    .execute();
  return rows.map(toUnit);
}
