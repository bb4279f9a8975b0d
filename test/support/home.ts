import type { Permission } from '@installbay/domain/permissions';
import type { TestCompany } from './company';
import { editPerson } from './staff';

/** Someone whose role holds just these permissions, and those that they need. */
export async function addStaffWith(
  company: TestCompany,
  permissions: Permission[],
) {
  const role = await company.admin.save('/roles', {
    name: 'Trainee',
    permissions,
  });
  const person = await company.addStaff('office');
  await editPerson(company.admin, person, { roleId: role.id });
  return person;
}
