import type { Files } from '@/platform/types';
import { clientFor } from '../support/client';

/** Really downloads, into memory. */
export function fakeFiles() {
  const saved = new Map<string, Buffer>();
  const opened: string[] = [];
  const shared: string[] = [];
  let beforeSaving = async () => {};

  const adapter: Files = {
    async download({ url, token, name, type }) {
      const { status, headers, body } = await clientFor(url, token).get('');
      if (status !== 200 || !headers.get('content-type').startsWith(type)) {
        return { status, body };
      }
      await beforeSaving();
      saved.set(name, body);
      return { file: { path: name, type } };
    },
    async open(file) {
      opened.push(file.path);
    },
    async share(file) {
      shared.push(file.path);
    },
    removeAll: async () => saved.clear(),
  };

  /** Keeps a file on its way: the server has sent it, and it is saved only on `finish`. */
  function holdNextDownload() {
    let release: () => void;
    const released = new Promise<void>(resolve => {
      release = resolve;
    });
    const received = new Promise<void>(resolve => {
      beforeSaving = () => {
        resolve();
        return released;
      };
    });
    return { received, finish: async () => release() };
  }

  return { adapter, saved, opened, shared, holdNextDownload };
}
