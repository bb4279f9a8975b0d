import { openBooks } from '../server/company/openBooks';
import { buildCompanyServer } from '../server/companyServer';
import {
  openCompanyDatabase,
  openRegistryDatabase,
} from '../server/database/open';
import { OPEN_TO_ANYONE } from '../server/http/createHttpServer';
import { listCompany } from '../server/registry/companies';
import { buildRegistryServer } from '../server/registry/registryServer';
import { dropDatabase, ensureDatabase } from './databases';
import { DEV_COMPANIES } from './demo/companies';
import { seedCompany } from './demo/seedCompany';
import type { FaultSwitch } from './faults';
import { serveLocally } from './serveLocally';

const LOG_ONLY_ERRORS = { logger: { level: 'error' } };

interface Options {
  databasePrefix: string;
  /** The registry's. The companies take the ports after it. */
  firstPort: number;
  reseed: boolean;
}

/** Starts the registry and a server for each demo company, and gives the registry's address. */
export async function startServers({
  databasePrefix,
  firstPort,
  reseed,
}: Options): Promise<string> {
  const faults: FaultSwitch = { mode: 'none' };

  async function databaseFor(owner: string): Promise<string> {
    const name = `${databasePrefix}_${owner.toLowerCase()}`;
    if (reseed) {
      await dropDatabase(name);
    }
    return ensureDatabase(name);
  }

  const registry = await openRegistryDatabase(await databaseFor('registry'));
  for (const [index, demo] of DEV_COMPANIES.entries()) {
    const port = firstPort + index + 1;
    const db = await openCompanyDatabase(await databaseFor(demo.settings.code));
    const books =
      (await openBooks(db)) ??
      (await seedCompany(db, demo, `http://localhost:${port}`));
    await listCompany(registry, books.company);
    await serveLocally(
      buildCompanyServer(books, LOG_ONLY_ERRORS),
      faults,
      port,
    );
  }

  const registryServer = buildRegistryServer(registry, LOG_ONLY_ERRORS);
  registryServer.put<{ Body: FaultSwitch }>(
    '/dev/faults',
    OPEN_TO_ANYONE,
    async request => {
      faults.mode = request.body.mode;
      return faults;
    },
  );
  return serveLocally(registryServer, faults, firstPort);
}
