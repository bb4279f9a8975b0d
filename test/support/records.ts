import { withCheckDigit } from '../../dev/demo/sampleUnits';
import type { TestCompany, TestPerson } from './company';

// Each maker goes through the API as the admin, and makes up whatever it is not given.

let lastNumber = 0;

function nextDigits(length: number) {
  lastNumber += 1;
  return String(lastNumber).padStart(length, '0');
}

export function addCustomer({ admin }: TestCompany, customer = {}) {
  return admin.save('/customers', {
    name: 'Rift Valley Dairies',
    phone: `+254 700 ${nextDigits(6)}`,
    ...customer,
  });
}

export async function addVehicle(company: TestCompany, vehicle = {}) {
  return company.admin.save('/vehicles', {
    customerId: vehicle.customerId ?? (await addCustomer(company)).id,
    plate: `KAA ${nextDigits(3)}A`,
    make: 'Toyota',
    model: 'Hilux',
    ...vehicle,
  });
}

export function addDevice({ admin }: TestCompany, device = {}) {
  return admin.save('/devices', {
    imei: withCheckDigit(`86000000${nextDigits(6)}`),
    model: 'Teltonika FMB920',
    ...device,
  });
}

export function addSim({ admin }: TestCompany, sim = {}) {
  return admin.save('/sims', {
    iccid: `8925400000000${nextDigits(6)}`,
    operator: 'Safaricom',
    ...sim,
  });
}

/** The body that books an install for 10:30 today. */
export function bookingFor(vehicle, technician: TestPerson, booking = {}) {
  return {
    type: 'install',
    customerId: vehicle.customerId,
    vehicleId: vehicle.id,
    technicianId: technician.id,
    scheduledAt: '2027-01-07T07:30:00.000Z',
    ...booking,
  };
}

/** A scheduled install, with a device and a SIM in stock but not held for it. */
export async function bookInstall(company: TestCompany, given = {}) {
  const technician: TestPerson =
    given.technician ??
    (await company.addStaff('technician', { installCommission: '500' }));
  const vehicle = given.vehicle ?? (await addVehicle(company));
  const device = given.device ?? (await addDevice(company));
  const sim = given.sim ?? (await addSim(company));
  const job = await company.admin.save(
    '/jobs',
    bookingFor(vehicle, technician, given.booking),
  );
  return {
    job,
    technician,
    vehicle,
    device,
    sim,
    units: { deviceId: device.id, simId: sim.id },
  };
}

/** A completed install. */
export async function fitTracker(company: TestCompany, given = {}) {
  const install = await bookInstall(company, given);
  const job = await install.technician.save(
    `/jobs/${install.job.id}/complete`,
    install.units,
  );
  return { ...install, job };
}

/** A scheduled removal of a tracker that has just been fitted. */
export async function bookRemoval(company: TestCompany, given = {}) {
  const fitted = await fitTracker(company, given);
  const job = await company.admin.save(
    '/jobs',
    bookingFor(fitted.vehicle, fitted.technician, { type: 'removal' }),
  );
  return { ...fitted, job, install: fitted.job };
}
