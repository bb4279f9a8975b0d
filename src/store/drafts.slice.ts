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

function draftIn(state: DraftsState, name: string): Draft {
  state[name] ??= { changes: {}, idempotencyKeys: {} };
  return state[name];
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: noDrafts,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ name: string; changes: object }>,
    ) {
      Object.assign(draftIn(state, payload.name).changes, payload.changes);
    },
    draftDropped(
      state,
      { payload }: PayloadAction<{ name: string; except: PropertyKey[] }>,
    ) {
      const { name, except } = payload;
      const kept = Object.entries(draftIn(state, name).changes).filter(
        ([field]) => except.includes(field),
      );
      delete state[name];
      if (kept.length > 0) {
        draftIn(state, name).changes = Object.fromEntries(kept);
      }
    },
    saveSent(
      state,
      { payload }: PayloadAction<SaveSlot & { idempotencyKey: string }>,
    ) {
      draftIn(state, payload.name).idempotencyKeys[payload.endpoint] =
        payload.idempotencyKey;
    },
    saveAnswered(state, { payload }: PayloadAction<SaveSlot>) {
      const draft = draftIn(state, payload.name);
      delete draft.idempotencyKeys[payload.endpoint];
      if (
        Object.keys({ ...draft.changes, ...draft.idempotencyKeys }).length === 0
      ) {
        delete state[payload.name];
      }
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(signedOut, companyLeft), () => noDrafts);
  },
});

export const { draftChanged, draftDropped, saveSent, saveAnswered } =
  draftsSlice.actions;
