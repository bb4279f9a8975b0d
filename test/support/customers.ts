import type { TestCompany, TestPerson } from './company';
import { addStaffWith } from './home';
import { addCustomer, addVehicle } from './records';

/** They own a vehicle, so deleting them only marks them. */
export async function addDeletedCustomer(company: TestCompany, given = {}) {
  const customer = await addCustomer(company, given);
  await addVehicle(company, { customerId: customer.id });
  await company.admin.delete(`/customers/${customer.id}`);
  return customer;
}

/** Someone who keeps the customer list and may do nothing else. */
export function addClerk(company: TestCompany) {
  return addStaffWith(company, ['customers.write']);
}

export async function customerNames(person: TestPerson, filter = {}) {
  const page = await person.read(`/customers?${new URLSearchParams(filter)}`);
  return page.items.map(customer => customer.name);
}
