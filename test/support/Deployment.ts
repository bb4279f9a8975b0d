import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { runScript } from './commands';
import { spawnServer } from './serverProcess';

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
    await this.serve('serve', { ...settings, PORT: new URL(apiBase).port });
    this.registryUrl = await this.serve('serveRegistry', settings);
    return stdout;
  }

  async stop() {
    this.servers.forEach(server => server.kill('SIGKILL'));
    await dropDatabase(this.name);
    await dropDatabase(`${this.name}_registry`);
  }

  private serve(command: 'serve' | 'serveRegistry', settings: object) {
    const server = spawnServer(command, settings);
    this.servers.push(server);
    return server.listening;
  }
}

async function freeAddress() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return `http://127.0.0.1:${port}`;
}
