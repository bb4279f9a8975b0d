import * as fields from '@installbay/domain/fields';
import type { StaffMember } from '@installbay/domain/staff/types';
import { Command } from 'commander';
import * as v from 'valibot';
import { connect, type Database } from '../database/connect';
import { listActiveAdmins } from '../staff/admins';
import { issueOneTimePassword } from '../staff/resetPassword';
import { parseOptions } from './parseOptions';
import { printable } from './printable';
import { requiredSetting, runCommand } from './runCommand';

const optionsSchema = v.object({ email: fields.email });

async function resetAdminPassword(options: object): Promise<void> {
  const { email } = parseOptions(optionsSchema, options);
  // It does not migrate, so a wrong address leaves that database as it was.
  const db = connect(requiredSetting('DATABASE_URL'));
  const admin = await findAdmin(db, email);
  const password = await db
    .transaction()
    .execute(transaction => issueOneTimePassword(transaction, admin.id));
  console.log(`${printable(admin.name)} is signed out on every phone.`);
  console.log(`One-time password for ${printable(email)}: ${password}`);
  await db.destroy();
}

async function findAdmin(db: Database, email: string): Promise<StaffMember> {
  const tables = await db.introspection.getTables();
  const hasStaff = tables.some(table => table.name === 'staff');
  const admins = hasStaff ? await listActiveAdmins(db) : [];
  if (admins.length === 0) {
    throw new Error('this database holds no company: check DATABASE_URL');
  }
  const admin = admins.find(person => person.email === email);
  if (!admin) {
    const emails = printable(admins.map(person => person.email).join(', '));
    throw new Error(
      `no active admin has that email. The admins are: ${emails}`,
    );
  }
  return admin;
}

runCommand(
  new Command('admin:reset-password')
    .description(
      'Prints a one-time password for a locked-out admin of the company in DATABASE_URL, ' +
        'and signs them out on every phone.',
    )
    .requiredOption('--email <email>', 'the email that the admin signs in with')
    .action(resetAdminPassword),
);
