import type { Instant } from '@installbay/domain/days';
import {
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { companyLeft, signedOut, signInExpired } from './session.slice';

// In characters of JSON. Android cannot read a stored value of 2 MB back.
export const LARGEST_READ = 300_000;
export const LARGEST_TOTAL = 2_000_000;
/** Each search leaves a small read, and all of them are loaded at launch. */
export const MOST_READS = 500;

export interface SavedRead {
  data: object;
  savedAt: Instant;
  size: number;
}

/** The last good reply to each read. It shows at once, and stays up when a refresh fails. */
export type SavedReadsState = Record<string, SavedRead>;

/** Replies by the key of their read. */
export type Replies = Record<string, object>;

const noReads: SavedReadsState = {};

function newestWithinLimits(reads: SavedReadsState): SavedReadsState {
  const newestFirst = Object.entries(reads)
    .sort(
      ([, one], [, other]) =>
        Date.parse(other.savedAt) - Date.parse(one.savedAt),
    )
    .slice(0, MOST_READS);
  const kept: SavedReadsState = {};
  let total = 0;
  for (const [key, read] of newestFirst) {
    total += read.size;
    if (total <= LARGEST_TOTAL) {
      kept[key] = read;
    }
  }
  return kept;
}

export const savedReadsSlice = createSlice({
  name: 'savedReads',
  initialState: noReads,
  reducers: {
    readsSucceeded(
      state,
      { payload }: PayloadAction<{ replies: Replies; savedAt: Instant }>,
    ) {
      const reads = { ...original(state) };
      for (const [key, data] of Object.entries(payload.replies)) {
        const size = JSON.stringify(data).length;
        if (size <= LARGEST_READ) {
          reads[key] = { data, savedAt: payload.savedAt, size };
        }
      }
      return newestWithinLimits(reads);
    },
    readRefused(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
    readsCleared: () => noReads,
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(signInExpired, signedOut, companyLeft),
      () => noReads,
    );
  },
});

export const { readsSucceeded, readRefused, readsCleared } =
  savedReadsSlice.actions;
