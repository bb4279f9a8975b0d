import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { AppStateStatus } from 'react-native';
import type { UnlockResult } from '@/platform/types';
import { companyLeft, signedIn, signedOut } from './session.slice';

export const MOST_FAILURES = 5;
const LOCK_AFTER_MILLISECONDS = 60_000;

export interface LockState {
  /** Null until the person has said whether they want the lock. */
  isOn: boolean | null;
  failures: number;
  isLocked: boolean;
  isOnOffer: boolean;
  isAppActive: boolean;
  /** When the app went to the background, by the phone's clock. */
  leftAt: number | null;
}

export const noLock: LockState = {
  isOn: null,
  failures: 0,
  isLocked: false,
  isOnOffer: false,
  isAppActive: true,
  leftAt: null,
};

/** A clock that was set back could hide any absence. */
function isLongAbsence(milliseconds: number): boolean {
  return milliseconds >= LOCK_AFTER_MILLISECONDS || milliseconds < 0;
}

function unlock(state: LockState): void {
  state.isLocked = false;
  state.failures = 0;
  // Android's PIN screen puts the app in the background, and that time is no absence.
  state.leftAt = null;
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState: noLock,
  reducers: {
    lockChosen(state, { payload: isOn }: PayloadAction<boolean>) {
      unlock(state);
      state.isOn = isOn;
      state.isOnOffer = false;
    },
    unlockTried(state, { payload: result }: PayloadAction<UnlockResult>) {
      if (result === 'success') {
        unlock(state);
      } else if (result === 'failed') {
        state.failures += 1;
      } else if (result === 'lockedOut') {
        // The system counts wrong fingers by itself, and tells us only of the last.
        state.failures = MOST_FAILURES;
      }
    },
    appStateChanged(
      state,
      { payload }: PayloadAction<{ status: AppStateStatus; at: number }>,
    ) {
      const { status, at } = payload;
      state.isAppActive = status === 'active';
      if (status === 'background') {
        state.leftAt ??= at;
      } else if (status === 'active' && state.leftAt !== null) {
        state.isLocked ||= !!state.isOn && isLongAbsence(at - state.leftAt);
        state.leftAt = null;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedIn, state => {
        unlock(state);
        state.isOnOffer = state.isOn === null;
      })
      .addMatcher(isAnyOf(signedOut, companyLeft), () => noLock);
  },
  selectors: {
    selectTriesLeft: lock => Math.max(MOST_FAILURES - lock.failures, 0),
  },
});

export const { lockChosen, unlockTried, appStateChanged } = lockSlice.actions;
export const { selectTriesLeft } = lockSlice.selectors;
