import { Command } from 'commander';
import { openBooks } from '../company/openBooks';
import { buildCompanyServer } from '../companyServer';
import { openCompanyDatabase } from '../database/open';
import { clearExpiredInCompany } from '../housekeeping/clearExpired';
import { everyHour } from '../housekeeping/everyHour';
import { hostedOptions, listen } from './listen';
import { requiredSetting, runCommand } from './runCommand';

async function serve(): Promise<void> {
  const db = await openCompanyDatabase(requiredSetting('DATABASE_URL'));
  const books = await openBooks(db);
  if (!books) {
    throw new Error('this database holds no company: run company:create first');
  }
  const server = buildCompanyServer(books, hostedOptions());
  everyHour(server, now => clearExpiredInCompany(db, now));
  await listen(server, db, 4001);
}

runCommand(
  new Command('server')
    .description('Serves the company in DATABASE_URL on HOST and PORT.')
    .action(serve),
);
