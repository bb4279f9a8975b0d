import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { addInvoice, invoiceFor, paymentFor } from '../../support/billing';
import {
  addProcess,
  cutConnections,
  startHostedCompany,
  untilHeld,
  withInstallsHeld,
} from '../../support/hosted';
import { bookInstall } from '../../support/records';

const EACH_KIND = 8;
const MOST_TRIES = 40;

async function planLoad(company) {
  const invoice = await addInvoice(company, { total: '1000' });
  const writes = [];
  for (let round = 0; round < EACH_KIND; round += 1) {
    const { job, units } = await bookInstall(company, {
      technician: company.admin,
    });
    writes.push(
      { path: `/jobs/${job.id}/complete`, body: units },
      { path: '/payments', body: paymentFor(invoice, { amount: '10' }) },
      { path: '/invoices', body: invoiceFor(job.customerId) },
    );
  }
  return { invoice, writes };
}

/** As a phone does behind a proxy: the same key, to each process in turn, until it hears back. */
async function sendUntilAnswered(
  servers,
  { path, body },
  firstTurn,
  repliesToLose,
) {
  const key = { 'Idempotency-Key': randomUUID() };
  const answers = [];
  for (let turn = firstTurn; turn < firstTurn + MOST_TRIES; turn += 1) {
    const { admin } = servers[turn % servers.length];
    const [write] = await Promise.allSettled([
      admin.post(path, body, key),
      admin.get('/jobs'),
    ]);
    if (write.value?.status < 500) {
      answers.push(write.value);
    }
    if (answers.length > repliesToLose) {
      return answers.at(-1);
    }
  }
  throw new Error(`${path} was never answered`);
}

function sendAll(servers, { writes }) {
  const losses = fc.sample(fc.nat(2), { seed: 7, numRuns: writes.length });
  return Promise.all(
    writes.map((write, index) =>
      sendUntilAnswered(servers, write, index, losses[index]),
    ),
  );
}

async function expectEachWriteOnce({ db }, { invoice }, replies) {
  const [jobs, payments, invoices, commissions, movements, units, vehicles] =
    await Promise.all(
      [
        'jobs',
        'payments',
        'invoices',
        'commissions',
        'movements',
        'units',
        'vehicles',
      ].map(table => db.selectFrom(table).selectAll().execute()),
    );
  const idsOf = records => records.map(record => record.id).sort();

  expect(replies.filter(reply => reply.status >= 300)).toEqual([]);
  expect(idsOf([...jobs, ...payments, ...invoices])).toEqual(
    idsOf([invoice, ...replies.map(reply => reply.body)]),
  );
  expect(invoices.find(({ id }) => id === invoice.id).paid).toBe('80.00');
  expect(
    invoices
      .map(({ number }) => number)
      .sort()
      .at(-1),
  ).toBe('INV-0009');
  for (const job of jobs) {
    expect({
      job: job.status,
      vehicle: vehicles.find(({ id }) => id === job.vehicleId).status,
      fitted: units.filter(unit => unit.vehicleId === job.vehicleId).length,
      movements: movements.filter(({ jobId }) => jobId === job.id).length,
      commissions: commissions.filter(row => row.sourceId === job.id).length,
    }).toEqual({
      job: 'completed',
      vehicle: 'active',
      fitted: 2,
      movements: 2,
      commissions: 1,
    });
  }
}

test('with replies lost and retried at another process, each write is there once', async () => {
  const company = await startHostedCompany();
  const [load, ...servers] = await Promise.all([
    planLoad(company),
    addProcess(company),
    addProcess(company),
  ]);

  const replies = await sendAll(servers, load);

  await expectEachWriteOnce(company, load, replies);
});

test('with one process killed and the other cut off, both mid-install, each write is there once', async () => {
  const company = await startHostedCompany();
  const [load, killed, cutOff] = await Promise.all([
    planLoad(company),
    addProcess(company),
    addProcess(company),
  ]);

  let replies;
  await withInstallsHeld(company, async () => {
    replies = sendAll([killed, cutOff], load);
    await untilHeld(company, killed);
    await untilHeld(company, cutOff);
    killed.kill('SIGKILL');
    await cutConnections(company, cutOff);
  });

  await expectEachWriteOnce(company, load, await replies);
});
