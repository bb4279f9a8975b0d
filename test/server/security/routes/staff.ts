import { newcomerFor } from '../../../support/staff';
import { on, only, PAGE, unique } from './examples';
import { ADMIN, ALL_STAFF, ANYONE } from './who';

function personDetails(company) {
  return newcomerFor(company, {
    email: `joy${unique()}@acme.test`,
    active: true,
    installCommission: '500',
    renewalCommissionPct: '5',
  });
}

function roleDetails() {
  return { name: `Auditor ${unique()}`, permissions: ['reports.view'] };
}

const addPerson = company =>
  company.admin.save('/staff', personDetails(company));
const addRole = company => company.admin.save('/roles', roleDetails());

export const staffRows = [
  ['GET /health', ANYONE, only()],
  ['HEAD /health', ANYONE, only()],
  [
    'POST /auth/login',
    ANYONE,
    (_, { staff, password }) => ({ input: { email: staff.email, password } }),
  ],
  ['POST /auth/logout', ANYONE, only()],
  ['GET /auth/me', ALL_STAFF, only()],
  // As a retry, which leaves the password as the other examples know it.
  [
    'POST /auth/password',
    ALL_STAFF,
    (_, { password }) => ({
      input: { currentPassword: 'the one before', newPassword: password },
    }),
  ],
  ['GET /staff', ADMIN, only({ ...PAGE, status: 'active' })],
  ['GET /staff/:id', ADMIN, on(addPerson)],
  ['POST /staff', ADMIN, company => ({ input: personDetails(company) })],
  [
    'PUT /staff/:id',
    ADMIN,
    company => on(addPerson, personDetails(company))(company),
  ],
  ['POST /staff/:id/reset-password', ADMIN, on(addPerson)],
  ['GET /roles', ADMIN, only(PAGE)],
  ['GET /roles/:id', ADMIN, on(addRole)],
  ['POST /roles', ADMIN, () => ({ input: roleDetails() })],
  ['PUT /roles/:id', ADMIN, company => on(addRole, roleDetails())(company)],
  ['DELETE /roles/:id', ADMIN, on(addRole)],
];
