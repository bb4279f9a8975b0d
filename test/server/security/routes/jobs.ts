import { NOW, TODAY } from '../../../support/company';
import {
  addVehicle,
  bookingFor,
  bookInstall,
  fitTracker,
} from '../../../support/records';
import { on, only, PAGE, REASON } from './examples';
import { ADMIN, ALL_STAFF, FITTERS, OFFICE, OFFICE_AND_FITTERS } from './who';

/** A technician sees only their own jobs. */
function technicianFor(company, caller) {
  return caller.role.permissions.includes('jobs.work') ? caller : company.admin;
}

function onInstall(inputFor) {
  return async (company, caller) => {
    const install = await bookInstall(company, {
      technician: technicianFor(company, caller),
    });
    return { id: install.job.id, input: inputFor(install) };
  };
}

export const jobRows = [
  ['GET /home', ALL_STAFF, only()],
  ['GET /search', ALL_STAFF, only({ ...PAGE, kind: '' })],
  ['GET /technicians', OFFICE, only({ ...PAGE, day: TODAY })],
  [
    'GET /jobs',
    OFFICE_AND_FITTERS,
    only({ ...PAGE, status: 'scheduled', technicianId: '', day: TODAY }),
  ],
  ['GET /jobs/ahead', FITTERS, only()],
  ['GET /jobs/:id', OFFICE_AND_FITTERS, onInstall(() => ({}))],
  [
    'POST /jobs',
    OFFICE_AND_FITTERS,
    async (company, caller) => ({
      input: bookingFor(
        await addVehicle(company),
        technicianFor(company, caller),
        { deviceId: null, simId: null, notes: 'Gate B' },
      ),
    }),
  ],
  [
    'PUT /jobs/:id',
    OFFICE_AND_FITTERS,
    onInstall(({ vehicle, technician, units }) =>
      bookingFor(vehicle, technician, units),
    ),
  ],
  [
    'POST /jobs/:id/complete',
    OFFICE_AND_FITTERS,
    onInstall(({ technician, units }) => ({
      ...units,
      alreadyFitted: false,
      renewalExpiry: null,
      notes: 'Under the dashboard',
      technicianId: technician.id,
      scheduledAt: NOW,
    })),
  ],
  ['POST /jobs/:id/cancel', OFFICE_AND_FITTERS, onInstall(() => REASON)],
  [
    'POST /jobs/:id/undo',
    ADMIN,
    on(
      async company =>
        (await fitTracker(company, { technician: company.admin })).job,
      REASON,
    ),
  ],
];
