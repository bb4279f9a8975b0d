import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { runScript } from './commands';

/** A registry and one company, set up and served by the commands that a host runs. */
export class Deployment {
  registryUrl: string;
  private name = `installbay_test_${randomUUID().slice(0, 8)}`;
  private servers = [];

  /** Gives what `company:create` printed. */
  async start(options: Record<string, string>) {
    const settings = {
      DATABASE_URL: await ensureDatabase(this.name),
      REGISTRY_DATABASE_URL: await ensureDatabase(`${this.name}_registry`),
    };
    const apiBase = await freeAddress();
    const { stdout } = await runScript(
      'company:create',
      Object.entries({ ...options, '--api-base': apiBase }).flat(),
      settings,
    );
    await this.serve('serve', apiBase, settings);
    this.registryUrl = await freeAddress();
    await this.serve('serveRegistry', this.registryUrl, settings);
    return stdout;
  }

  async stop() {
    this.servers.forEach(server => server.kill('SIGKILL'));
    await dropDatabase(this.name);
    await dropDatabase(`${this.name}_registry`);
  }

  /** A server's first line of output says that it is listening. */
  private serve(command: string, address: string, settings: object) {
    const { hostname: HOST, port: PORT } = new URL(address);
    const server = spawn(
      process.execPath,
      ['--import', 'tsx', `server/commands/${command}.ts`],
      {
        env: { ...process.env, ...settings, HOST, PORT },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    this.servers.push(server);
    return new Promise((resolve, reject) => {
      server.stdout.on('data', resolve);
      server.on('exit', () => reject(new Error(`${command} did not start`)));
    });
  }
}

async function freeAddress() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return `http://127.0.0.1:${port}`;
}
