import { whyNotBook } from '@installbay/domain/jobs/rules';
import type { Booking } from '@installbay/domain/jobs/schemas';
import { whyNotHold } from '@installbay/domain/stock/availability';
import type { Context } from '../context';
import { getCustomer } from '../customers/queries';
import { refuseIf } from '../http/errors';
import { getVehicle } from '../vehicles/queries';
import { lockPickedUnits } from './lockPickedUnits';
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
  for (const unit of await lockPickedUnits(context, booking)) {
    refuseIf(whyNotHold(unit, jobId), `${unit.kind}Id`);
  }
  return booking;
}
