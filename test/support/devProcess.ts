import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { dropDatabase } from '../../dev/databases';
import { DEV_COMPANIES } from '../../dev/demo/companies';

/** Far from the ports and the databases of anyone's own `npm run dev`. */
const INSTANCE = 90;

export function devDatabase(owner: string) {
  return `installbay_dev${INSTANCE}_${owner.toLowerCase()}`;
}

export const DEV_COMMAND = [
  '--import',
  'tsx',
  'dev/main.ts',
  '--no-metro',
  '--reseed',
  '--instance',
  String(INSTANCE),
];

/** Runs what `npm run dev` runs, until it has printed the preview's address. */
export async function startDev() {
  const dev = spawn(process.execPath, DEV_COMMAND, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, NODE_ENV: 'development' },
  });

  async function stop() {
    dev.kill('SIGINT');
    await once(dev, 'exit');
    const owners = [
      'registry',
      ...DEV_COMPANIES.map(company => company.settings.code),
    ];
    await Promise.all(owners.map(devDatabase).map(dropDatabase));
  }

  for await (const line of createInterface({ input: dev.stdout })) {
    const previewUrl = line.match(/^Preview +(\S+)/)?.[1];
    if (previewUrl) {
      return { previewUrl, stop };
    }
  }
  throw new Error('The dev command ended before its preview was ready');
}
