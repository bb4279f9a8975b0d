import { addDays } from '@installbay/domain/days';
import { TODAY, type TestCompany } from './company';
import { addVehicle } from './records';

/** An active vehicle with a fee of 100. Fewer than no days makes it overdue. */
export function addVehicleExpiringIn(
  company: TestCompany,
  days: number,
  vehicle = {},
) {
  return addVehicle(company, {
    renewalExpiry: addDays(TODAY, days),
    renewalFee: '100',
    ...vehicle,
  });
}

export function addFollowUp({ admin }: TestCompany, vehicle, followUp = {}) {
  return admin.save(`/renewals/${vehicle.id}/follow-ups`, {
    outcome: 'promised',
    ...followUp,
  });
}

/** The body that moves a vehicle's expiry to 1 June 2027. */
export function expiryChangeFor(vehicle, change = {}) {
  return {
    expiryBefore: vehicle.renewalExpiry,
    expiryAfter: '2027-06-01',
    reason: 'Entered wrongly',
    ...change,
  };
}
