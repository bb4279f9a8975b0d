import { whyNotBook } from '@installbay/domain/jobs/rules';
import type { Booking } from '@installbay/domain/jobs/schemas';
import { whyNotHold } from '@installbay/domain/stock/availability';
import { UNIT_KINDS } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { getCustomer } from '../customers/queries';
import { lockRows } from '../database/locks';
import { refuseIf } from '../http/errors';
import { getVehicle } from '../vehicles/queries';
import { getPickedUnit } from './getPickedUnit';
import { checkTechnician } from './technicians';

/**
 * Checks a booking, and returns it as it should be stored. Lock its vehicle first.
 * `jobId` is the job being edited, or null for a new one.
 */
export async function checkBooking(
  context: Context,
  booking: Booking,
  jobId: string | null,
): Promise<Booking> {
  const vehicle = await getVehicle(context, booking.vehicleId);
  const customer = await getCustomer(context, vehicle.customerId);
  await checkTechnician(context, booking.technicianId);
  refuseIf(whyNotBook({ ...vehicle, customer }, booking, jobId), 'vehicleId');

  if (booking.type === 'removal') {
    return { ...booking, deviceId: vehicle.deviceId, simId: vehicle.simId };
  }
  await checkHolds(context, booking, jobId);
  return booking;
}

async function checkHolds(
  context: Context,
  booking: Booking,
  jobId: string | null,
): Promise<void> {
  await lockRows(context.db, 'units', [booking.deviceId, booking.simId]);
  for (const kind of UNIT_KINDS) {
    const id = booking[`${kind}Id`];
    if (id) {
      const unit = await getPickedUnit(context, kind, id);
      refuseIf(whyNotHold(unit, jobId), `${kind}Id`);
    }
  }
}
