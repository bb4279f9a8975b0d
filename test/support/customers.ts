import type { TestCompany, TestPerson } from './company';
import { addCustomer, addVehicle } from './records';

/** They own a vehicle, so deleting them only marks them. */
export async function addDeletedCustomer(company: TestCompany, given = {}) {
  const customer = await addCustomer(company, given);
  await addVehicle(company, { customerId: customer.id });
  await company.admin.delete(`/customers/${customer.id}`);
  return customer;
}

export function followUpOn({ admin }: TestCompany, vehicle) {
  return admin.save(`/renewals/${vehicle.id}/follow-ups`, {
    outcome: 'promised',
    note: 'Will pay on Friday',
  });
}

/** Someone who keeps the customer list and may do nothing else. */
export async function addClerk(company: TestCompany) {
  const { admin } = company;
  const role = await admin.save('/roles', {
    name: 'Clerk',
    permissions: ['customers.view', 'customers.write'],
  });
  const clerk = await company.addStaff('office');
  await admin.put(`/staff/${clerk.id}`, { ...clerk.staff, roleId: role.id });
  return clerk;
}

export async function customerNames(person: TestPerson, filter = {}) {
  const page = await person.read(`/customers?${new URLSearchParams(filter)}`);
  return page.items.map(customer => customer.name);
}
