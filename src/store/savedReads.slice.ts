import type { Instant } from '@installbay/domain/days';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { companyLeft, signedOut, signInExpired } from './session.slice';

// In characters of JSON. Android cannot read a stored value of 2 MB back.
const LARGEST_READ = 300_000;
const LARGEST_TOTAL = 2_000_000;

export interface SavedRead {
  data: unknown;
  savedAt: Instant;
  size: number;
}

/** The last good reply to each read. It shows at once, and stays up when a refresh fails. */
export type SavedReadsState = Record<string, SavedRead>;

const noReads: SavedReadsState = {};

function dropOldestPastLimit(state: SavedReadsState): void {
  const newestFirst = Object.entries(state).sort(
    ([, one], [, other]) => Date.parse(other.savedAt) - Date.parse(one.savedAt),
  );
  let total = 0;
  for (const [key, read] of newestFirst) {
    total += read.size;
    if (total > LARGEST_TOTAL) {
      delete state[key];
    }
  }
}

export const savedReadsSlice = createSlice({
  name: 'savedReads',
  initialState: noReads,
  reducers: {
    readSucceeded(
      state,
      {
        payload,
      }: PayloadAction<{ key: string; data: unknown; savedAt: Instant }>,
    ) {
      const { key, data, savedAt } = payload;
      const size = JSON.stringify(data).length;
      if (size <= LARGEST_READ) {
        state[key] = { data, savedAt, size };
        dropOldestPastLimit(state);
      }
    },
    readRefused(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(signInExpired, signedOut, companyLeft),
      () => noReads,
    );
  },
});

export const { readSucceeded, readRefused } = savedReadsSlice.actions;
