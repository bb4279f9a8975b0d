import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { companyLeft, signedOut } from './session.slice';

export interface Draft {
  /** Only the fields that were changed, so that the rest follow the server's record. */
  changes: object;
  /** For each endpoint, the key of a save that has had no definite answer. */
  idempotencyKeys: Record<string, string>;
}

export type DraftsState = Record<string, Draft>;

const noDrafts: DraftsState = {};

interface SaveSlot {
  name: string;
  endpoint: string;
}

export function onlyFields<Values>(
  changes: Partial<Values>,
  isKept: (field: keyof Values) => boolean,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(changes).filter(([field]) => isKept(field as keyof Values)),
  ) as Partial<Values>;
}

function draftIn(state: DraftsState, name: string): Draft {
  state[name] ??= { changes: {}, idempotencyKeys: {} };
  return state[name];
}

function dropIfEmpty(state: DraftsState, name: string): void {
  const { changes, idempotencyKeys } = draftIn(state, name);
  if (Object.keys({ ...changes, ...idempotencyKeys }).length === 0) {
    delete state[name];
  }
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: noDrafts,
  reducers: {
    draftWritten(
      state,
      { payload }: PayloadAction<{ name: string; changes: object }>,
    ) {
      draftIn(state, payload.name).changes = payload.changes;
      dropIfEmpty(state, payload.name);
    },
    draftDropped(state, { payload: name }: PayloadAction<string>) {
      delete state[name];
    },
    draftsCleared: () => noDrafts,
    saveSent(
      state,
      { payload }: PayloadAction<SaveSlot & { idempotencyKey: string }>,
    ) {
      draftIn(state, payload.name).idempotencyKeys[payload.endpoint] =
        payload.idempotencyKey;
    },
    saveAnswered(state, { payload }: PayloadAction<SaveSlot>) {
      delete draftIn(state, payload.name).idempotencyKeys[payload.endpoint];
      dropIfEmpty(state, payload.name);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(signedOut, companyLeft), () => noDrafts);
  },
});

export const {
  draftWritten,
  draftDropped,
  draftsCleared,
  saveSent,
  saveAnswered,
} = draftsSlice.actions;
