import type { Company } from '@installbay/domain/company';
import type { Role, Staff } from '@installbay/domain/staff/types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Person {
  staff: Staff;
  role: Role;
}

export interface SessionState {
  company: Company | null;
  /** Outlives an expired token, so that drafts return only to the same person. */
  person: Person | null;
  token: string | null;
  /** How far the server's clock is ahead of the phone's, in milliseconds. */
  clockOffset: number;
}

const noSession: SessionState = {
  company: null,
  person: null,
  token: null,
  clockOffset: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: noSession,
  reducers: {
    companyChosen: (_state, { payload }: PayloadAction<Company>) => ({
      ...noSession,
      company: payload,
    }),
    signedIn(
      state,
      { payload }: PayloadAction<{ person: Person; token: string }>,
    ) {
      state.person = payload.person;
      state.token = payload.token;
    },
    personRefreshed(state, { payload }: PayloadAction<Person>) {
      state.person = payload;
    },
    clockCompared(state, { payload }: PayloadAction<number>) {
      state.clockOffset = payload;
    },
    signInExpired(state) {
      state.token = null;
    },
    signedOut: state => ({ ...noSession, company: state.company }),
    companyLeft: () => noSession,
  },
});

export const {
  companyChosen,
  signedIn,
  personRefreshed,
  clockCompared,
  signInExpired,
  signedOut,
  companyLeft,
} = sessionSlice.actions;
