import fc from 'fast-check';
import {
  addDevice,
  addSim,
  addVehicle,
  bookingFor,
} from '../../support/records';
import { startCompany } from '../../support/server';

// Few records, so that steps often meet on the same one.
const index = fc.nat(2);
const outcome = fc.constantFrom('good', 'good', 'faulty', 'lost');

const step = fc.record({
  action: fc.constantFrom(
    'receive',
    'book',
    'book',
    'book',
    'complete',
    'complete',
    'complete',
    'cancel',
    'undo',
    'undo',
    'changeStatus',
  ),
  vehicle: fc.nat(1),
  device: index,
  sim: index,
  holdsUnits: fc.boolean(),
  kind: fc.constantFrom('device', 'sim'),
  status: fc.constantFrom(
    'in_stock',
    'in_stock',
    'installed',
    'suspended',
    'faulty',
    'returned',
    'lost',
  ),
  deviceOutcome: outcome,
  simOutcome: outcome,
});

/** Each inner list is sent at the same moment. */
const rounds = fc.noBias(
  fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
    minLength: 25,
    maxLength: 25,
  }),
);

async function openWorkshop() {
  const company = await startCompany();
  const twice = add => Promise.all([add(company), add(company)]);
  return {
    company,
    technician: await company.addStaff('technician', {
      installCommission: '500',
    }),
    vehicles: await twice(addVehicle),
    units: { device: await twice(addDevice), sim: await twice(addSim) },
  };
}

async function take(
  { company, technician, vehicles, units },
  { action, kind, ...chosen },
) {
  const { admin } = company;
  const vehicle = await admin.read(`/vehicles/${vehicles[chosen.vehicle].id}`);
  const idOf = wanted =>
    units[wanted].at(-1 - (chosen[wanted] % units[wanted].length)).id;
  const inHand = { deviceId: idOf('device'), simId: idOf('sim') };
  const scheduled = `/jobs/${vehicle.scheduledJob?.id}`;

  switch (action) {
    case 'receive':
      units[kind].push(await (kind === 'device' ? addDevice : addSim)(company));
      return { status: 201, body: {} };
    case 'book':
      return admin.post(
        '/jobs',
        bookingFor(vehicle, technician, {
          type: vehicle.deviceId ? 'removal' : 'install',
          ...(chosen.holdsUnits && inHand),
        }),
      );
    case 'complete':
      return technician.post(`${scheduled}/complete`, { ...chosen, ...inHand });
    case 'cancel':
      return admin.post(`${scheduled}/cancel`, { reason: 'Postponed' });
    case 'undo': {
      const { items } = await admin.read(
        `/jobs?status=completed&q=${vehicle.plate}`,
      );
      return admin.post(`/jobs/${items[0]?.id}/undo`, { reason: 'A mistake' });
    }
    case 'changeStatus':
      return admin.post(`/${kind}s/${idOf(kind)}/status`, {
        status: chosen.status,
        note: 'Stock take',
      });
  }
}

async function expectLinksToAgree({ admin }) {
  const [vehicles, devices, sims] = await Promise.all(
    ['/vehicles', '/devices', '/sims'].map(
      async path => (await admin.read(path)).items,
    ),
  );
  const fitted = units => units.filter(unit => unit.vehicleId);
  const tracked = vehicles.filter(vehicle => vehicle.status === 'active');

  expect(
    new Set(fitted(devices).map(device => [device.vehicleId, device.id])),
  ).toEqual(new Set(tracked.map(vehicle => [vehicle.id, vehicle.deviceId])));
  expect(
    new Set(fitted(sims).map(sim => [sim.vehicleId, sim.id, sim.deviceId])),
  ).toEqual(
    new Set(
      tracked.map(vehicle => [vehicle.id, vehicle.simId, vehicle.deviceId]),
    ),
  );
}

function expectStatusesToFollowMovements({ units, movements }) {
  for (const unit of units) {
    const history = movements
      .filter(move => move.unitId === unit.id)
      .sort((one, other) => one.position - other.position);
    expect([null, ...history.map(move => move.toStatus)]).toEqual([
      ...history.map(move => move.fromStatus),
      unit.status,
    ]);
  }
}

function expectCommissionToMatchInstalls({ jobs, commissions }) {
  const standing = jobs.filter(
    job => job.type === 'install' && job.status === 'completed',
  );
  expect(commissions.reduce((sum, row) => sum + Number(row.amount), 0)).toBe(
    standing.length * 500,
  );
}

test('stock, vehicles and commission agree after any run of work, some of it at the same moment', async () => {
  const succeeded = new Set();

  await fc.assert(
    fc.asyncProperty(rounds, async plan => {
      const workshop = await openWorkshop();
      for (const steps of plan) {
        const replies = await Promise.all(
          steps.map(next => take(workshop, next)),
        );
        replies.forEach(
          ({ status, body }, at) =>
            status < 300 &&
            succeeded.add(`${steps[at].action} ${body.type ?? 'unit'}`),
        );

        const rows = await workshop.company.everyRow();
        expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
        expectStatusesToFollowMovements(rows);
        expectCommissionToMatchInstalls(rows);
        await expectLinksToAgree(workshop.company);
      }
    }),
    { seed: 20270107, numRuns: 6, endOnFailure: true },
  );

  // Guards the test itself: a run made only of refusals would prove nothing.
  expect([...succeeded]).toEqual(
    expect.arrayContaining([
      'complete install',
      'complete removal',
      'undo install',
      'undo removal',
      'cancel install',
      'changeStatus unit',
    ]),
  );
}, 180_000);
