import { addInvoice } from '../../support/billing';
import {
  addCustomer,
  addDevice,
  addSim,
  addVehicle,
  bookInstall,
} from '../../support/records';
import { startCompany } from '../../support/server';

/** One record of each kind, and the technician whose job it is. */
async function addOneOfEach(company) {
  const { id: customerId } = await addCustomer(company, { name: 'José Cargo' });
  await addInvoice(company, { customerId });
  const { technician } = await bookInstall(company, {
    vehicle: await addVehicle(company, { customerId, plate: 'KDA 733B' }),
    device: await addDevice(company, { imei: '356938035643809' }),
    sim: await addSim(company, { iccid: '8992300000000912341' }),
  });
  return technician;
}

async function kindsFound(person, search) {
  const { items } = await person.read(
    `/search?q=${encodeURIComponent(search)}`,
  );
  return items.map(match => match.kind);
}

test.each([
  ['  JOSE ', ['customer', 'job', 'invoice']],
  ['kda-733', ['vehicle', 'job']],
  ['job 1', ['job']],
  ['INV-0001', ['invoice']],
  ['643809', ['device']],
  ['8992 3000 0000 0912 341', ['sim']],
  ['%', []],
])('searching for "%s" finds %j', async (search, kinds) => {
  const company = await startCompany();
  await addOneOfEach(company);

  expect(await kindsFound(company.admin, search)).toEqual(kinds);
});

test('a technician finds their own job but no invoice', async () => {
  const technician = await addOneOfEach(await startCompany());

  expect(await kindsFound(technician, 'jose')).toEqual(['customer', 'job']);
});

test('a technician does not find another technician’s job', async () => {
  const company = await startCompany();
  await addOneOfEach(company);
  const colleague = await company.addStaff('technician');

  expect(await kindsFound(colleague, 'KDA 733B')).toEqual(['vehicle']);
});

test('asking for a kind that the role may not see is not allowed', async () => {
  const storekeeper = await (await startCompany()).addStaff('storekeeper');

  const reply = await storekeeper.get('/search?q=jose&kind=customer');

  expect(reply.status).toBe(403);
});

test('a search gives four of a kind and says that there are more', async () => {
  const company = await startCompany();
  await Promise.all([1, 2, 3, 4, 5].map(() => addCustomer(company)));

  const found = await company.admin.read('/search?q=dairies');

  expect(found.items).toHaveLength(4);
  expect(found.kindsWithMore).toEqual(['customer']);
});

test('the matches of one kind can be paged through', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Coast Cargo' });
  await addCustomer(company, { name: 'Lake Cargo' });
  const path = '/search?q=cargo&kind=customer&limit=1';

  const { nextCursor } = await company.admin.read(path);

  expect(
    await company.admin.read(`${path}&cursor=${nextCursor}`),
  ).toMatchObject({
    items: [{ record: { name: 'Lake Cargo' } }],
    nextCursor: null,
  });
});
