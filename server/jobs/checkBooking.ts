import { whyNotBook } from '@installbay/domain/jobs/rules';
import type { Booking } from '@installbay/domain/jobs/schemas';
import { refusal } from '@installbay/domain/refusals';
import { whyNotHold } from '@installbay/domain/stock/availability';
import { UNIT_KINDS } from '@installbay/domain/stock/types';
import type { Job } from '@installbay/domain/jobs/types';
import type { Context } from '../context';
import { getCustomer } from '../customers/queries';
import { lockRows } from '../database/locks';
import { conflict, refuseIf } from '../http/errors';
import { getUnit } from '../stock/queries';
import { getVehicle } from '../vehicles/queries';
import { checkTechnician } from './technicians';

/** Checks a new or edited booking, and returns it as it should be stored. Lock its vehicle first. */
export async function checkBooking(
  context: Context,
  booking: Booking,
  edited: Job | null,
): Promise<Booking> {
  const vehicle = await getVehicle(context, booking.vehicleId);
  if (vehicle.customerId !== booking.customerId) {
    throw conflict(
      refusal('vehicleOfAnotherCustomer', { plate: vehicle.plate }),
      'vehicleId',
    );
  }
  await checkTechnician(context, booking.technicianId);
  refuseIf(whyNotBook(vehicle, booking.type, edited?.id ?? null), 'vehicleId');

  if (booking.type === 'removal') {
    return { ...booking, deviceId: vehicle.deviceId, simId: vehicle.simId };
  }
  await checkCustomerIsListed(context, booking.customerId);
  await checkHolds(context, booking, edited);
  return booking;
}

async function checkCustomerIsListed(
  context: Context,
  id: string,
): Promise<void> {
  const customer = await getCustomer(context, id);
  if (customer.deletedAt) {
    throw conflict(
      refusal('customerDeleted', { customer: customer.name }),
      'customerId',
    );
  }
}

async function checkHolds(
  context: Context,
  booking: Booking,
  edited: Job | null,
): Promise<void> {
  await lockRows(context.db, 'units', [booking.deviceId, booking.simId]);
  for (const kind of UNIT_KINDS) {
    const id = booking[`${kind}Id`];
    if (id) {
      const unit = await getUnit(context, kind, id);
      refuseIf(whyNotHold(unit, edited?.id ?? null), `${kind}Id`);
    }
  }
}
