import { Command } from 'commander';
import { openRegistryDatabase } from '../database/open';
import { buildRegistryServer } from '../registry/registryServer';
import { listen } from './listen';
import { requiredSetting, runCommand } from './runCommand';

async function serveRegistry(): Promise<void> {
  const db = await openRegistryDatabase(
    requiredSetting('REGISTRY_DATABASE_URL'),
  );
  await listen(buildRegistryServer(db, { logger: true }), db, 4000);
}

runCommand(
  new Command('registry')
    .description(
      'Serves the registry in REGISTRY_DATABASE_URL on HOST and PORT.',
    )
    .action(serveRegistry),
);
