import { sql, type Kysely } from 'kysely';
import { execFile } from 'node:child_process';
import { addressOf } from '../../dev/databases';

const NO_SETTINGS = {
  DATABASE_URL: '',
  REGISTRY_DATABASE_URL: '',
  ADMIN_PASSWORD: '',
};

/** The options of `company:create`. */
export const NEW_COMPANY = {
  '--code': 'andes',
  '--name': 'Andes GPS',
  '--api-base': 'https://andes.installbay.example/',
  '--currency': 'pen',
  '--locale': 'en-US',
  '--time-zone': 'America/Lima',
  '--admin-name': 'Ana Ruiz',
  '--admin-email': 'ana@andes.test',
};

/** Runs a script of package.json as a host would, with only the settings given. */
export function runScript(name: string, options: string[] = [], settings = {}) {
  const env = { ...process.env, ...NO_SETTINGS, ...settings };
  return new Promise(resolve => {
    execFile(
      'npm',
      ['run', '--silent', name, '--', ...options],
      { env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

export async function addressOfOpen<Schema>(db: Kysely<Schema>) {
  const { rows } = await sql`select current_database() as name`.execute(db);
  return addressOf(rows[0].name);
}

/** What `runScript` gives for a command that fails with this text in its error. */
export function failureWith(text: string) {
  return { exitCode: 1, stdout: '', stderr: expect.stringContaining(text) };
}
