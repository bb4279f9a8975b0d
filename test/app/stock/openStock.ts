import { fill, launchAs, startCompany, tap } from '../../support/app';

export async function openStock(company, role = 'storekeeper', options = {}) {
  const phone = await launchAs(company, await company.addStaff(role), options);
  await tap('Stock');
  return phone;
}

/** A storekeeper with an empty batch of a new model. */
export async function startBatch(options = {}) {
  const company = await startCompany();
  const phone = await openStock(company, 'storekeeper', options);
  await tap('Receive devices');
  await tap('Add a model');
  await fill('Model', 'Concox GT06N');
  await tap('Continue');
  return { company, phone };
}

export async function paste(text: string) {
  await fill('Type or paste IMEIs', text);
  await tap('Add');
}
