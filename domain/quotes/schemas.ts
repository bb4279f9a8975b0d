import * as v from 'valibot';
import type { Instant } from '../days';
import { name } from '../fields';
import { because } from '../refusals';
import { digitsOf, toPlainText } from '../text';

const LARGEST_FLEET = 10_000_000;
const WHOLE_NUMBER = /^\d+(([ ,.]\d{2,3})*[ ,.]\d{3})?$/;

/** It may hold a name too, as in "Ana Ruiz, +52 55 1234 5678". */
function isReachable(contact: string): boolean {
  return /\S@\S+\.\S/.test(contact) || digitsOf(contact).length >= 5;
}

export const quoteRequestSchema = v.object({
  company: name,
  contact: v.pipe(name, v.check(isReachable, because('notAContact'))),
  fleetSize: v.pipe(
    v.number(because('notAFleetSize')),
    v.integer(because('notAFleetSize')),
    v.minValue(1, because('tooSmall')),
    v.maxValue(LARGEST_FLEET, because('tooLarge')),
  ),
  country: name,
});

export type QuoteInput = v.InferOutput<typeof quoteRequestSchema>;

export interface QuoteRequest extends QuoteInput {
  id: string;
  createdAt: Instant;
}

/** Reads `1200`, `1,200`, `1.200` or `1 200`. Anything else stays text, for the schema to refuse. */
export function readFleetSize(typed: string): number | string {
  const plain = toPlainText(typed).trim();
  return WHOLE_NUMBER.test(plain) ? Number(digitsOf(plain)) : plain;
}
