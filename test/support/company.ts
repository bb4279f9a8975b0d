import type { Company } from '@installbay/domain/company';
import type { StartingRole } from '@installbay/domain/permissions';
import type { Login } from '../../dev/logins';
import { clientFor } from './client';
import type { startRemoteHost } from './host/remoteHost';

/** Unless a test says otherwise, it is 09:00 on 7 January 2027 in Nairobi. */
export const NOW = '2027-01-07T06:00:00.000Z';
export const TODAY = '2027-01-07';

const SETTINGS = {
  code: 'ACME',
  name: 'Acme Trackers',
  currency: 'KES',
  locale: 'en-KE',
  timeZone: 'Africa/Nairobi',
};

const NAMES = {
  admin: 'Alice Admin',
  office: 'Olive Office',
  technician: 'Tom Technician',
  storekeeper: 'Sam Storekeeper',
};

export type CompanyOptions = Partial<Company> & { now?: string };
export type TestCompany = Awaited<ReturnType<typeof startCompanyOn>>;
export type TestPerson = TestCompany['admin'];

export async function startCompanyOn(
  host: ReturnType<typeof startRemoteHost>,
  { now = NOW, ...settings }: CompanyOptions = {},
) {
  const started = await host.startCompany(
    { ...SETTINGS, ...settings },
    { name: NAMES.admin, email: 'admin@acme.test' },
    now,
  );
  const { company, registryUrl, roleIds } = started;
  let staffCount = 0;

  function withClient(person: typeof started.admin) {
    return {
      ...person,
      id: person.staff.id,
      ...clientFor(company.apiBase, person.token),
    };
  }

  return {
    settings: company,
    registryUrl,
    roleIds,
    admin: withClient(started.admin),
    nobody: clientFor(company.apiBase),
    registry: clientFor(registryUrl),
    async addStaff(role: StartingRole, login: Partial<Login> = {}) {
      staffCount += 1;
      return withClient(
        await host.addStaff(role, {
          name: NAMES[role],
          email: `${role}${staffCount}@acme.test`,
          ...login,
        }),
      );
    },
    /** A second sign-in, such as on a phone or after the clock has moved past the first. */
    signInAgain: async (person: { id: string }) =>
      withClient(await host.signIn(person.id)),
    setTime: (time: string) => host.setTime(time),
    setFault: (mode: Parameters<typeof host.setFault>[0]) =>
      host.setFault(mode),
    takeRequests: () => host.takeRequests(),
  };
}
