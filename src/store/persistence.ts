import type { Platform } from '@/platform/types';
import type { Listen } from '.';
import type { DraftsState } from './drafts.slice';
import type { SavedReadsState } from './savedReads.slice';
import { noSession, type SessionState } from './session.slice';

/** Raise it, with a migration, when the shape of anything stored changes. */
const FORMAT = 'v1';

export interface StoredState {
  session: SessionState;
  drafts: DraftsState;
  savedReads: SavedReadsState;
}

const SESSION_FOLDER = `${FORMAT}/session/`;

function personalFolder(
  { company, person }: SessionState,
  kind: 'drafts' | 'reads',
): string {
  return `${FORMAT}/${company?.code}/${person?.staff.id}/${kind}/`;
}

function inFolder(folder: string, values: object): [string, unknown][] {
  return Object.entries(values).map(([name, value]) => [folder + name, value]);
}

/** What should be on disk, by key. The token goes to the keystore instead. */
function entriesOf({
  session,
  drafts,
  savedReads,
}: StoredState): Map<string, unknown> {
  const { token, ...known } = session;
  return new Map([
    ...inFolder(SESSION_FOLDER, known).filter(([, value]) => value),
    ...inFolder(personalFolder(session, 'drafts'), drafts),
    ...inFolder(personalFolder(session, 'reads'), savedReads),
  ]);
}

function readFolder<Value>(
  stored: Record<string, string | null>,
  folder: string,
): Record<string, Value> {
  const values: Record<string, Value> = {};
  for (const [key, text] of Object.entries(stored)) {
    try {
      if (text && key.startsWith(folder)) {
        values[key.slice(folder.length)] = JSON.parse(text);
      }
    } catch {
      // One damaged value must not cost the others.
    }
  }
  return values;
}

export async function loadStoredState({
  storage,
  secureStore,
}: Platform): Promise<StoredState> {
  const [stored, token] = await Promise.all([
    storage.readAll().catch(() => ({})),
    secureStore.readToken().catch(() => null),
  ]);
  const known: SessionState = {
    ...noSession,
    ...readFolder(stored, SESSION_FOLDER),
  };
  // On iOS the keystore outlives an uninstall, so a token may have nobody beside it.
  const session = {
    ...known,
    token: known.company && known.person ? token : null,
  };
  return {
    session,
    drafts: readFolder(stored, personalFolder(session, 'drafts')),
    savedReads: readFolder(stored, personalFolder(session, 'reads')),
  };
}

export function keepStateOnDisk(
  listen: Listen,
  { storage, secureStore, files }: Platform,
): void {
  // Failures are let go: with full storage the app still works from memory.
  listen({
    predicate: (_action, state, before) =>
      state.session !== before.session ||
      state.drafts !== before.drafts ||
      state.savedReads !== before.savedReads,
    async effect(_action, { getState, getOriginalState }) {
      const before = entriesOf(getOriginalState());
      const after = entriesOf(getState());
      const gone = [...before.keys()].filter(key => !after.has(key));
      const changed = [...after].filter(
        ([key, value]) => value !== before.get(key),
      );
      await Promise.allSettled([
        gone.length > 0 && storage.remove(gone),
        ...changed.map(([key, value]) =>
          storage.write(key, JSON.stringify(value)),
        ),
      ]);
    },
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
