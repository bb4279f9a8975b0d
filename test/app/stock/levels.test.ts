import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import { addDevice } from '../../support/records';
import { openStock } from './openStock';

async function openLevelsOf(...models: string[]) {
  const company = await startCompany();
  for (const model of models) {
    await addDevice(company, { model });
  }
  await openStock(company);
  await tap('Stock levels');
}

test('lowering a minimum takes the model off the low list', async () => {
  await openLevelsOf('GT06N');
  await tap('Running low');

  await tap('Edit GT06N');
  await fill('Minimum', '1');
  await tap('Save');

  expect(await screen.findByText('Nothing is running low')).toBeVisible();
});

test('a minimum that is no whole number is refused at its field', async () => {
  await openLevelsOf('GT06N');

  await tap('Edit GT06N');
  await fill('Minimum', '1.000');
  await tap('Save');

  expect(await screen.findByText(/Enter a whole number/)).toBeVisible();
});

test('a model opens its own units', async () => {
  await openLevelsOf('GT06N', 'FMB920');

  await tap(/^GT06N/);

  expect(await screen.findByText('1 device on the shelf')).toBeVisible();
  expect(screen.queryByText('FMB920')).toBeNull();
});

test('renaming a model to one in use offers to merge them', async () => {
  await openLevelsOf('GT06N', 'GT60N');
  await tap('Edit GT60N');
  await fill('Model', 'GT06N');
  await tap('Save');

  await tap(/Merge them/);
  await tap('Save');

  expect(await screen.findByText(/^2 in stock/)).toBeVisible();
});
