import { clientFor } from './client';
import type { TestCompany, TestPerson } from './company';

export const ONE_TIME_PASSWORD = /[a-z2-9]{4}-[a-z2-9]{4}-[a-z2-9]{4}/;

export const QUOTE = {
  company: 'Andes GPS',
  contact: 'ana@andes.test',
  fleetSize: 1200,
  country: 'Perú',
};

/** The body that adds a technician. */
export function newcomerFor({ roleIds }: TestCompany, person = {}) {
  return {
    name: 'Joy Akinyi',
    email: 'joy@acme.test',
    roleId: roleIds.technician,
    ...person,
  };
}

export function editPerson(admin: TestPerson, person: TestPerson, changes) {
  return admin.put(`/staff/${person.id}`, { ...person.staff, ...changes });
}

export function trySignIn(
  { nobody }: TestCompany,
  email: string,
  password: string,
) {
  return nobody.post('/auth/login', { email, password });
}

/** Someone who has signed in with their one-time password, and has not chosen their own. */
export async function addNewcomer(company: TestCompany) {
  const { oneTimePassword: password, ...staff } = await company.admin.save(
    '/staff',
    newcomerFor(company),
  );
  const { body } = await trySignIn(company, staff.email, password);
  return {
    id: staff.id,
    staff,
    password,
    ...clientFor(company.settings.apiBase, body.token),
  };
}
