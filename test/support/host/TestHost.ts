import type { Company } from '@installbay/domain/company';
import type { StartingRole } from '@installbay/domain/permissions';
import { createWording } from '@installbay/domain/wording';
import type { FastifyInstance } from 'fastify';
import { sql, type Kysely } from 'kysely';
import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../../dev/databases';
import type { FaultMode } from '../../../dev/faultModes';
import type { FaultSwitch } from '../../../dev/faults';
import { addLogin, DEV_PASSWORD, type Login } from '../../../dev/logins';
import { serveLocally } from '../../../dev/serveLocally';
import { openSession } from '../../../server/auth/sessions';
import { setUpCompany } from '../../../server/company/setUpCompany';
import { buildCompanyServer } from '../../../server/companyServer';
import type { Database } from '../../../server/database/connect';
import {
  openCompanyDatabase,
  openRegistryDatabase,
} from '../../../server/database/open';
import { listCompany } from '../../../server/registry/companies';
import { buildRegistryServer } from '../../../server/registry/registryServer';
import type { RegistryDatabase } from '../../../server/registry/tables';
import { getPerson } from '../../../server/staff/people';

/** The real registry and company server, on databases that last for one test file. */
export class TestHost {
  db: Database;
  registry: RegistryDatabase;
  private name = `installbay_test_${randomUUID().slice(0, 8)}`;
  private servers: FastifyInstance[] = [];
  private faults: FaultSwitch = { mode: 'none' };
  private clockOffset = 0;
  private requests: string[] = [];
  private roleIds: Record<StartingRole, string>;

  async open() {
    this.db = await openCompanyDatabase(await ensureDatabase(this.name));
    this.registry = await openRegistryDatabase(
      await ensureDatabase(`${this.name}_registry`),
    );
  }

  async close() {
    await this.stopServers();
    await Promise.all([this.db.destroy(), this.registry.destroy()]);
    await Promise.all([
      dropDatabase(this.name),
      dropDatabase(`${this.name}_registry`),
    ]);
  }

  /** Wipes both databases. The new servers take new ports, so no earlier test can reach them. */
  async startCompany(
    settings: Omit<Company, 'apiBase'>,
    admin: Login,
    now: string,
  ) {
    await this.stopServers();
    await Promise.all([wipe(this.db), wipe(this.registry)]);
    // The wipe itself sets the triggers off.
    await this.db.deleteFrom('totals').execute();
    await this.setTime(now);
    await this.setFault('none');
    this.requests = [];

    const options = {
      clock: () => this.now(),
      forceCloseConnections: true,
      logger: { level: 'error' },
    };
    const company = { ...settings, apiBase: '' };
    const server = buildCompanyServer(
      { db: this.db, company, wording: createWording(company) },
      options,
    );
    server.addHook('onRequest', async request => {
      this.requests.push(`${request.method} ${request.url}`);
    });
    const registryServer = buildRegistryServer(this.registry, options);
    this.servers = [server, registryServer];
    company.apiBase = await serveLocally(server, this.faults, 0);
    const registryUrl = await serveLocally(registryServer, this.faults, 0);

    const { adminId, roleIds } = await setUpCompany(this.db, company, {
      ...admin,
      password: DEV_PASSWORD,
      mustChangePassword: false,
    });
    this.roleIds = roleIds;
    await listCompany(this.registry, company);
    return { company, registryUrl, roleIds, admin: await this.signIn(adminId) };
  }

  async addStaff(role: StartingRole, login: Login) {
    return this.signIn(await addLogin(this.db, this.roleIds[role], login));
  }

  async signIn(staffId: string) {
    const { token } = await openSession(this.db, staffId, this.now());
    return {
      ...(await getPerson(this.db, staffId)),
      token,
      password: DEV_PASSWORD,
    };
  }

  /** The clock runs on from here, so that records still get times in the order of their making. */
  async setTime(now: string) {
    this.clockOffset = Date.parse(now) - Date.now();
  }

  async setFault(mode: FaultMode) {
    this.faults.mode = mode;
  }

  /** What the company's server has been asked since the last call. */
  async takeRequests() {
    return this.requests.splice(0);
  }

  private now() {
    return new Date(Date.now() + this.clockOffset);
  }

  private async stopServers() {
    await Promise.all(this.servers.splice(0).map(server => server.close()));
  }
}

/** One statement, so that foreign keys are checked only once every table is empty. */
async function wipe<Schema>(db: Kysely<Schema>) {
  const tables = await db.introspection.getTables();
  const deletes = tables.map(
    ({ name }) => `wiped_${name} as (delete from ${name})`,
  );
  await sql.raw(`with ${deletes.join(', ')} select`).execute(db);
}
