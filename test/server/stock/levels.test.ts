import { addDevice, addSim, bookInstall } from '../../support/records';
import { startCompany } from '../../support/server';
import { batchOf, manyImeis, markAs, pathOf } from '../../support/stock';

async function editProduct({ admin }, name, changes) {
  const [product] = (await admin.read(`/products?q=${name}`)).items;
  return admin.put(`/products/${product.id}`, { ...product, ...changes });
}

async function lowProducts({ admin }) {
  return (await admin.read('/products?low=true')).items;
}

test('nine in stock is below the usual minimum', async () => {
  const company = await startCompany();
  await company.admin.save('/devices/batch', batchOf(manyImeis(9)));

  expect(await lowProducts(company)).toMatchObject([
    { inStock: 9, minimum: 10 },
  ]);
});

test('a model at its minimum is not low', async () => {
  const company = await startCompany();
  await company.admin.save('/devices/batch', batchOf(manyImeis(10)));

  expect(await lowProducts(company)).toEqual([]);
});

test('a model with none in stock is low', async () => {
  const company = await startCompany();
  await markAs(company, await addDevice(company), 'faulty');

  expect(await lowProducts(company)).toMatchObject([{ inStock: 0 }]);
});

test('a minimum of 0 turns the alert off', async () => {
  const company = await startCompany();
  await markAs(company, await addDevice(company), 'faulty');

  await editProduct(company, 'FMB920', { minimum: 0 });

  expect(await lowProducts(company)).toEqual([]);
});

test.each([-1, 2.5, 'ten'])('%s is refused as a minimum', async minimum => {
  const company = await startCompany();
  await addDevice(company);

  const reply = await editProduct(company, 'FMB920', { minimum });

  expect(reply).toMatchObject({ status: 422, body: { code: 'notAMinimum' } });
});

test('a model whose only unit was deleted is no longer listed', async () => {
  const company = await startCompany();
  await company.admin.delete(pathOf(await addDevice(company)));

  expect((await company.admin.read('/products')).items).toEqual([]);
});

test('a model can take the name of one that is no longer in use', async () => {
  const company = await startCompany();
  await company.admin.delete(
    pathOf(await addDevice(company, { model: 'GT06N' })),
  );
  await addDevice(company, { model: 'GT60N' });

  const reply = await editProduct(company, 'GT60N', { name: 'GT06N' });

  expect(reply.body).toMatchObject({ name: 'GT06N', inStock: 1 });
});

test('a model is not merged into another unasked', async () => {
  const company = await startCompany();
  await addDevice(company, { model: 'GT06N' });
  await addDevice(company, { model: 'GT60N' });

  const reply = await editProduct(company, 'GT60N', { name: 'gt06n' });

  expect(reply.body.message).toBe('There is already a model called GT06N');
});

test('merging moves the units of a misspelt model to the right one', async () => {
  const company = await startCompany();
  await addDevice(company, { model: 'GT06N' });
  await addDevice(company, { model: 'GT60N' });

  await editProduct(company, 'GT60N', { name: 'GT06N', merge: true });

  expect((await company.admin.read('/products')).items).toMatchObject([
    { name: 'GT06N', inStock: 2 },
  ]);
});

test('Home counts the shelf and the faulty, and lists the emptiest first', async () => {
  const company = await startCompany();
  await addSim(company);
  await markAs(company, await addDevice(company), 'faulty');

  expect((await company.admin.read('/home')).stock).toMatchObject({
    inStock: { device: 0, sim: 1 },
    faulty: { device: 1, sim: 0 },
    low: [{ name: 'Teltonika FMB920' }, { name: 'Safaricom' }],
  });
});

test('Home tells a storekeeper which unit to hand to whom', async () => {
  const company = await startCompany();
  const storekeeper = await company.addStaff('storekeeper');
  const { id } = await addDevice(company);
  await bookInstall(company, { booking: { deviceId: id } });

  const { stock } = await storekeeper.read('/home');

  expect(stock.toHandOut).toMatchObject([
    { unit: { id }, hold: { technicianName: 'Tom Technician' } },
  ]);
});
