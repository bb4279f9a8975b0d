import {
  addDevice,
  addSim,
  addVehicle,
  bookingFor,
  bookInstall,
} from '../../support/records';
import { startCompany } from '../../support/server';

function statusesOf(replies) {
  return replies.map(reply => reply.status).sort();
}

test('twenty completions racing for one device give one install and one commission', async () => {
  const company = await startCompany();
  const device = await addDevice(company);
  const technician = await company.addStaff('technician');
  const installs = await Promise.all(
    Array.from({ length: 20 }, () =>
      bookInstall(company, { device, technician }),
    ),
  );

  const replies = await Promise.all(
    installs.map(({ job, units }) =>
      technician.post(`/jobs/${job.id}/complete`, units),
    ),
  );

  const { units, commissions } = await company.everyRow();
  expect(statusesOf(replies)).toEqual([200, ...Array(19).fill(409)]);
  expect(units.filter(unit => unit.status === 'installed')).toHaveLength(2);
  expect(commissions).toHaveLength(1);
});

test('of two people completing one job, the loser is told who won', async () => {
  const company = await startCompany();
  const { job, technician, units } = await bookInstall(company);

  const replies = await Promise.all(
    [technician, company.admin].map(person =>
      person.post(`/jobs/${job.id}/complete`, units),
    ),
  );

  const winner = replies.find(reply => reply.status === 200).body
    .completedByName;
  expect(replies.find(reply => reply.status === 409).body.message).toBe(
    `JOB-0001 was already completed by ${winner}`,
  );
});

test('two technicians who swapped boxes can both complete at the same moment', async () => {
  const company = await startCompany();
  const box = async () => ({
    deviceId: (await addDevice(company)).id,
    simId: (await addSim(company)).id,
  });
  const [firstBox, secondBox] = [await box(), await box()];
  const first = await bookInstall(company, { booking: firstBox });
  const second = await bookInstall(company, { booking: secondBox });

  const replies = await Promise.all([
    first.technician.post(`/jobs/${first.job.id}/complete`, secondBox),
    second.technician.post(`/jobs/${second.job.id}/complete`, firstBox),
  ]);

  expect(statusesOf(replies)).toEqual([200, 200]);
});

test('bookings racing for one vehicle give one job', async () => {
  const company = await startCompany();
  const booking = bookingFor(await addVehicle(company), company.admin);

  const replies = await Promise.all(
    Array.from({ length: 5 }, () => company.admin.post('/jobs', booking)),
  );

  expect(statusesOf(replies)).toEqual([201, 409, 409, 409, 409]);
});
