import { Command } from 'commander';
import { openRegistryDatabase } from '../database/open';
import { clearExpiredInRegistry } from '../housekeeping/clearExpired';
import { everyHour } from '../housekeeping/everyHour';
import { buildRegistryServer } from '../registry/registryServer';
import { hostedOptions, listen } from './listen';
import { requiredSetting, runCommand } from './runCommand';

async function serveRegistry(): Promise<void> {
  const db = await openRegistryDatabase(
    requiredSetting('REGISTRY_DATABASE_URL'),
  );
  const server = buildRegistryServer(db, hostedOptions());
  everyHour(server, now => clearExpiredInRegistry(db, now));
  await listen(server, db, 4000);
}

runCommand(
  new Command('registry')
    .description(
      'Serves the registry in REGISTRY_DATABASE_URL on HOST and PORT.',
    )
    .action(serveRegistry),
);
