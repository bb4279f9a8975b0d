import { companySchema } from '@installbay/domain/company';
import * as v from 'valibot';
import type { Draft, DraftsState } from './drafts.slice';
import { noLock, type LockState } from './lock.slice';
import type { SavedRead, SavedReadsState } from './savedReads.slice';
import type { Person, SessionState } from './session.slice';

/** Starts every key. Raise it, with a migration, when the shape of anything stored changes. */
export const FORMAT = 'v1/';

const SESSION_FOLDER = `${FORMAT}session/`;
const LOCK_FOLDER = `${FORMAT}lock/`;

export interface StoredState {
  session: SessionState;
  lock: LockState;
  drafts: DraftsState;
  savedReads: SavedReadsState;
}

type Texts = Record<string, string | null>;

// Only what the app needs to start: the server sends the whole person again at launch.
const personOutline = v.object({
  staff: v.object({ id: v.string(), name: v.string(), email: v.string() }),
  role: v.object({ name: v.string(), permissions: v.array(v.string()) }),
});
const storedPerson = v.custom<Person>(value => v.is(personOutline, value));
const storedCompany = v.object({
  ...companySchema.entries,
  // A phone may know fewer locales than the server that accepted this one.
  locale: v.pipe(v.string(), v.regex(/^[a-z]{2,3}(-[a-z\d]+)*$/i)),
});
const storedSession = v.object({
  company: v.fallback(v.nullable(storedCompany), null),
  person: v.fallback(v.nullable(storedPerson), null),
  clockOffset: v.fallback(v.number(), 0),
});
const storedLock = v.object({
  isOn: v.fallback(v.nullable(v.boolean()), null),
  failures: v.fallback(v.number(), 0),
});
const storedDraft: v.GenericSchema<Draft> = v.object({
  changes: v.record(v.string(), v.unknown()),
  idempotencyKeys: v.record(v.string(), v.string()),
});
const storedRead: v.GenericSchema<SavedRead> = v.object({
  data: v.looseObject({}),
  savedAt: v.pipe(v.string(), v.isoTimestamp()),
  size: v.number(),
});

export function personalFolder(
  { company, person }: SessionState,
  kind: 'drafts' | 'reads',
): string {
  return `${FORMAT}${company?.code}/${person?.staff.id}/${kind}/`;
}

function inFolder(folder: string, values: object): [string, unknown][] {
  return Object.entries(values)
    .filter(([, value]) => value !== null && value !== 0)
    .map(([name, value]) => [folder + name, value]);
}

/** What should be on disk, by key. The token goes to the keystore instead. */
export function entriesOf(state: StoredState): Map<string, unknown> {
  const { token, ...known } = state.session;
  const { isOn, failures } = state.lock;
  return new Map([
    ...inFolder(SESSION_FOLDER, known),
    ...inFolder(LOCK_FOLDER, { isOn, failures }),
    ...inFolder(personalFolder(state.session, 'drafts'), state.drafts),
    ...inFolder(personalFolder(state.session, 'reads'), state.savedReads),
  ]);
}

function readFolder<Value>(
  texts: Texts,
  folder: string,
  schema: v.GenericSchema<Value>,
): Record<string, Value> {
  const json = v.pipe(v.string(), v.parseJson());
  const values: Record<string, Value> = {};
  for (const key of Object.keys(texts).filter(one => one.startsWith(folder))) {
    const { success, output } = v.safeParse(json, texts[key]);
    if (success && v.is(schema, output)) {
      values[key.slice(folder.length)] = output;
    }
  }
  return values;
}

/** Leaves out each damaged value, so that it costs none of the others. */
export function stateFrom(texts: Texts, token: string | null): StoredState {
  const known = v.parse(
    storedSession,
    readFolder(texts, SESSION_FOLDER, v.unknown()),
  );
  const lock = v.parse(storedLock, readFolder(texts, LOCK_FOLDER, v.unknown()));
  // Damage must not be a way past the lock.
  const isLockDamaged = lock.isOn === null && `${LOCK_FOLDER}isOn` in texts;
  // On iOS the keystore outlives an uninstall, so a token may have nobody beside it.
  const isSignedIn = known.company && known.person && !isLockDamaged;
  const session = { ...known, token: isSignedIn ? token : null };
  return {
    session,
    lock: { ...noLock, ...lock, isLocked: lock.isOn === true },
    drafts: readFolder(texts, personalFolder(session, 'drafts'), storedDraft),
    savedReads: readFolder(texts, personalFolder(session, 'reads'), storedRead),
  };
}
