import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { scripts } from '../../package.json';

/** Runs what `npm run server` or `npm run registry` runs, on any free port unless given one. */
export function spawnServer(command: 'serve' | 'serveRegistry', settings) {
  const child = spawn(command === 'serve' ? scripts.server : scripts.registry, {
    shell: true,
    env: {
      ...process.env,
      HOST: '',
      PORT: '0',
      TRUSTED_PROXIES: '',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode);
  const listening = new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = line.match(/listening at (http:[^"]+)/)?.[1];
      if (address) {
        resolve(address);
      }
    });
    exited.then(() => reject(new Error(`${command} did not start`)));
  });
  return { listening, exited, kill: signal => child.kill(signal) };
}
