import type { Platform, Storage } from '@/platform/types';
import type { Listen } from '.';
import {
  entriesOf,
  FORMAT,
  personalFolder,
  stateFrom,
  type StoredState,
} from './storedState';

const STORED_SLICES = ['session', 'lock', 'drafts', 'savedReads'] as const;

/** Reads what was kept, and clears away whatever is damaged or belongs to nobody. */
export async function loadStoredState({
  storage,
  secureStore,
}: Platform): Promise<StoredState> {
  const [texts, token] = await Promise.all([
    storage.readAll().catch(() => null),
    secureStore.readToken().catch(() => null),
  ]);
  const state = stateFrom(texts ?? {}, token);
  // Storage that could not be read may be sound at the next launch.
  if (texts) {
    const kept = entriesOf(state);
    const strays = Object.keys(texts).filter(
      key => key.startsWith(FORMAT) && !kept.has(key),
    );
    await Promise.allSettled([
      strays.length > 0 && storage.remove(strays),
      token !== state.session.token && secureStore.removeToken(),
    ]);
  }
  return state;
}

/** Failures are let go: with full storage the app still works from memory. */
async function storeChanges(
  storage: Storage,
  earlier: StoredState,
  state: StoredState,
): Promise<void> {
  const before = entriesOf(earlier);
  const after = entriesOf(state);
  const readsFolder = personalFolder(state.session, 'reads');
  const isRead = (key: string): boolean => key.startsWith(readsFolder);

  async function write(key: string): Promise<void> {
    const text = JSON.stringify(after.get(key));
    try {
      await storage.write(key, text);
    } catch {
      // Reads can be fetched again and typed work cannot, so they make room for it.
      if (!isRead(key)) {
        await storage.remove([...after.keys()].filter(isRead));
        await storage.write(key, text);
      }
    }
  }

  const gone = [...before.keys()].filter(key => !after.has(key));
  const changed = [...after.keys()].filter(
    key => after.get(key) !== before.get(key),
  );
  await Promise.allSettled([
    gone.length > 0 && storage.remove(gone),
    ...changed.map(write),
  ]);
}

export function keepStateOnDisk(
  listen: Listen,
  { storage, secureStore, files }: Platform,
): void {
  listen({
    predicate: (_action, state, before) =>
      STORED_SLICES.some(slice => state[slice] !== before[slice]),
    effect: (_action, { getState, getOriginalState }) =>
      storeChanges(storage, getOriginalState(), getState()),
  });
  listen({
    predicate: (_action, state, before) =>
      state.session.token !== before.session.token,
    async effect(_action, { getState }) {
      const { token } = getState().session;
      await Promise.allSettled(
        token
          ? [secureStore.writeToken(token)]
          : [secureStore.removeToken(), files.removeAll()],
      );
    },
  });
}
