import * as v from 'valibot';
import { day, note, optional, reasonSchema } from '../fields';
import { pageSchema } from '../paging';
import { because } from '../refusals';
import { FOLLOW_UP_OUTCOMES, QUEUE_STATES } from './types';

export const renewalFilterSchema = v.object({
  ...pageSchema.entries,
  state: v.optional(v.picklist(QUEUE_STATES)),
});

export type RenewalFilter = v.InferOutput<typeof renewalFilterSchema>;

export const followUpSchema = v.pipe(
  v.object({
    outcome: v.picklist(FOLLOW_UP_OUTCOMES),
    note: v.optional(note, ''),
    nextDate: optional(day),
  }),
  // The other outcomes speak for themselves.
  v.forward(
    v.check(
      followUp => followUp.outcome !== 'other' || followUp.note !== '',
      because('followUpNeedsNote'),
    ),
    ['note'],
  ),
);

export type FollowUpInput = v.InferOutput<typeof followUpSchema>;

export const expiryChangeSchema = v.pipe(
  v.object({
    /** The date that the person saw, so that a change made meanwhile is never overwritten. */
    expiryBefore: optional(day),
    expiryAfter: day,
    ...reasonSchema.entries,
  }),
  v.forward(
    v.check(
      change => change.expiryAfter !== change.expiryBefore,
      because('expiryUnchanged'),
    ),
    ['expiryAfter'],
  ),
);

export type ExpiryChangeInput = v.InferOutput<typeof expiryChangeSchema>;
