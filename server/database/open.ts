import { companyMigrations } from '../migrations';
import { registryMigrations } from '../registry/migrations';
import type { RegistryDatabase, RegistryTables } from '../registry/tables';
import { connect, type Database } from './connect';
import { migrate } from './migrate';

export async function openCompanyDatabase(address: string): Promise<Database> {
  const db = connect(address);
  await migrate(db, companyMigrations);
  return db;
}

export async function openRegistryDatabase(
  address: string,
): Promise<RegistryDatabase> {
  const db = connect<RegistryTables>(address);
  await migrate(db, registryMigrations);
  return db;
}
