import { dayOf } from '@installbay/domain/days';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '.';
import type { SessionState } from './session.slice';

/** The time on the server's clock, which keeps running with no signal. */
export function serverNow(session: SessionState): Date {
  return new Date(Date.now() + session.clockOffset);
}

const MINUTE = 60_000;

/** The company's day. Every dated row asks after every action, so it is worked out once a minute. */
export const selectToday = createSelector(
  (state: State) => Math.floor(serverNow(state.session).getTime() / MINUTE),
  (state: State) => state.session.company?.timeZone ?? 'UTC',
  (minute, timeZone) => dayOf(new Date(minute * MINUTE), timeZone),
);
