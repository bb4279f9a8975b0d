import { Command } from 'commander';
import { spawn } from 'node:child_process';
import { runCommand } from '../server/commands/runCommand';
import { DEV_COMPANIES } from './demo/companies';
import { DEV_PASSWORD } from './logins';
import { startPreview } from './startPreview';
import { startServers } from './startServers';

interface Options {
  reseed?: boolean;
  metro: boolean;
  instance: number;
}

async function develop({
  reseed = false,
  metro,
  instance,
}: Options): Promise<void> {
  const portShift = instance * 10;
  const registryUrl = await startServers({
    databasePrefix: `installbay_dev${instance || ''}`,
    firstPort: 4000 + portShift,
    reseed,
  });
  const previewUrl = await startPreview(registryUrl, 5173 + portShift);
  console.log(`\nPreview   ${previewUrl}\nRegistry  ${registryUrl}`);
  if (metro) {
    startMetro(8081 + portShift);
  }
  printLogins();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => process.exit());
  }
}

function startMetro(port: number): void {
  const command = [
    'node_modules/react-native/cli.js',
    'start',
    '--no-interactive',
    '--host',
    '127.0.0.1',
    '--port',
    String(port),
  ];
  const metro = spawn(process.execPath, command, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill());
  console.log(`Metro     http://localhost:${port}`);
}

function printLogins(): void {
  for (const { settings, staff } of DEV_COMPANIES) {
    console.log(`\n${settings.name}: company code ${settings.code}`);
    for (const { role, email } of staff) {
      console.log(`  ${role.padEnd(12)} ${email}`);
    }
  }
  console.log(`\nEvery password is ${DEV_PASSWORD}. Ctrl-C stops everything.`);
}

runCommand(
  new Command('dev')
    .description(
      'Runs the servers, Metro and the preview, with demo companies on the PostgreSQL server at DATABASE_URL.',
    )
    .option(
      '--reseed',
      'drop the demo data and make it again, dated from today',
    )
    .option('--no-metro', 'leave out Metro, which only a phone needs')
    .option(
      '--instance <number>',
      'run beside another checkout, on other ports and databases',
      Number,
      0,
    )
    .action(develop),
);
