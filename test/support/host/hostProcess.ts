import { TestHost } from './TestHost';

// The server's libraries do not load under React Native's Jest preset, so app tests call the host over IPC.
const host = new TestHost();

process.on('message', async ({ id, method, parameters }) => {
  try {
    process.send({ id, result: await host[method](...parameters) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => process.exit());
