import { fork } from 'node:child_process';
import type { TestHost } from './TestHost';

/** A `TestHost` in a process of its own. */
export function startRemoteHost() {
  const child = fork(require.resolve('./hostProcess'), {
    execArgv: ['--import', 'tsx'],
  });
  const waiting = new Map();
  let lastId = 0;

  child.on('message', ({ id, result, error }) => {
    const { resolve, reject } = waiting.get(id);
    return error ? reject(new Error(error)) : resolve(result);
  });

  function remote<Method extends keyof TestHost>(
    method: Method,
  ): TestHost[Method] {
    return (...parameters) =>
      new Promise((resolve, reject) => {
        lastId += 1;
        waiting.set(lastId, { resolve, reject });
        child.send({ id: lastId, method, parameters });
      });
  }

  return {
    open: remote('open'),
    close: () => remote('close')().finally(() => child.disconnect()),
    startCompany: remote('startCompany'),
    addStaff: remote('addStaff'),
    signIn: remote('signIn'),
    setTime: remote('setTime'),
    setFault: remote('setFault'),
    takeRequests: remote('takeRequests'),
  };
}
