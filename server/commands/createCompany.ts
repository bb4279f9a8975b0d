import { companySchema, type Company } from '@installbay/domain/company';
import { email, name } from '@installbay/domain/fields';
import { newPassword } from '@installbay/domain/staff/schemas';
import { Command } from 'commander';
import * as v from 'valibot';
import { makeOneTimePassword } from '../auth/passwords';
import { openBooks } from '../company/openBooks';
import { setUpCompany, type FirstAdmin } from '../company/setUpCompany';
import { openCompanyDatabase, openRegistryDatabase } from '../database/open';
import { listCompany } from '../registry/companies';
import { parseOptions } from './parseOptions';
import { requiredSetting, runCommand } from './runCommand';

const optionsSchema = v.object({
  ...companySchema.entries,
  adminName: name,
  adminEmail: email,
  ADMIN_PASSWORD: v.optional(newPassword),
});

async function createCompany(options: object): Promise<void> {
  const { adminName, adminEmail, ADMIN_PASSWORD, ...company } = parseOptions(
    optionsSchema,
    {
      ...options,
      ADMIN_PASSWORD: process.env.ADMIN_PASSWORD || undefined,
    },
  );
  const admin = {
    name: adminName,
    email: adminEmail,
    password: ADMIN_PASSWORD ?? makeOneTimePassword(),
    mustChangePassword: !ADMIN_PASSWORD,
  };
  await setUpAndList(company, admin);
  console.log(`${company.name} is ready. Its company code is ${company.code}.`);
  if (admin.mustChangePassword) {
    console.log(`One-time password for ${admin.email}: ${admin.password}`);
  }
}

async function setUpAndList(
  company: Company,
  admin: FirstAdmin,
): Promise<void> {
  const companyAddress = requiredSetting('DATABASE_URL');
  const registryAddress = requiredSetting('REGISTRY_DATABASE_URL');
  if (companyAddress === registryAddress) {
    throw new Error(
      'a company needs a database of its own, apart from the registry',
    );
  }
  const db = await openCompanyDatabase(companyAddress);
  const registry = await openRegistryDatabase(registryAddress);
  const existing = await openBooks(db);
  if (existing) {
    throw new Error(`this database already holds ${existing.company.name}`);
  }
  // A code that is taken rolls the set-up back, so the command can simply be run again.
  await db.transaction().execute(async transaction => {
    await setUpCompany(transaction, company, admin);
    if (!(await listCompany(registry, company))) {
      throw new Error(`the code ${company.code} belongs to another company`);
    }
  });
  await Promise.all([db.destroy(), registry.destroy()]);
}

runCommand(
  new Command('company:create')
    .description(
      'Sets up an empty company in DATABASE_URL and lists it in REGISTRY_DATABASE_URL. ' +
        "The admin's password is ADMIN_PASSWORD; without it, a one-time password is printed.",
    )
    .requiredOption(
      '--code <code>',
      'what staff type to find it: 4 to 20 characters',
    )
    .requiredOption('--name <name>', "the company's name")
    .requiredOption('--api-base <address>', 'where phones reach its server')
    .requiredOption('--currency <code>', 'such as KES')
    .requiredOption('--locale <tag>', 'such as en-KE')
    .requiredOption('--time-zone <name>', 'such as Africa/Nairobi')
    .requiredOption('--admin-name <name>', "the first admin's name")
    .requiredOption('--admin-email <email>', "the first admin's email")
    .action(createCompany),
);
