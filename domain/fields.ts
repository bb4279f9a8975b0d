import * as v from 'valibot';
import { isDay } from './days';
import { LIMITS } from './limits';
import { isMoreThan, toMoney } from './money';
import { because } from './refusals';
import { digitsOf, tidySpaces } from './text';

/** Any text that people send. PostgreSQL can store neither NUL nor half a character. */
export const text = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    value => !/[\0\p{Surrogate}]/u.test(value),
    because('unreadableCharacter'),
  ),
);

export const shortText = v.pipe(
  text,
  v.transform(tidySpaces),
  v.maxLength(LIMITS.nameLength, because('tooLong')),
);

export const name = v.pipe(shortText, v.nonEmpty());

export const note = v.pipe(
  text,
  v.maxLength(LIMITS.noteLength, because('tooLong')),
);

export const requiredNote = v.pipe(note, v.nonEmpty());

export const id = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const email = v.pipe(
  name,
  v.toLowerCase(),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, because('notAnEmail')),
);

export const phone = v.pipe(
  name,
  v.check(value => digitsOf(value).length >= 5, because('notAPhone')),
  // The longest number has 15 digits, after a 00.
  v.check(value => digitsOf(value).length <= 17, because('severalPhones')),
);

export const day = v.pipe(text, v.check(isDay, because('notADay')));

export const instant = v.pipe(
  text,
  v.regex(
    /^[\d-]{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/,
    because('notATime'),
  ),
  v.check(
    value => isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value)),
    because('notADay'),
  ),
  v.transform(value => new Date(value).toISOString()),
  // Its zone may have carried it past the first or last day, where no list could page to it.
  v.check(value => isDay(value.slice(0, 10)), because('notADay')),
);

/** A decimal string, zero or more. Forms pass what was typed through `readAmount` first. */
export const money = v.pipe(
  shortText,
  v.regex(/^\d+(\.\d{1,2})?$/, because('notAnAmount')),
  v.check(value => isMoreThan(LIMITS.amount, value), because('amountTooLarge')),
  v.transform(value => toMoney(value)),
);

export const positiveMoney = v.pipe(
  money,
  v.check(value => isMoreThan(value, '0'), because('amountNotAboveZero')),
);

export const percent = v.pipe(
  money,
  v.check(value => !isMoreThan(value, '100'), because('notAPercentage')),
);

/** `true` or `false` in a query string. */
export const flag = v.pipe(
  v.optional(v.picklist(['true', 'false']), 'false'),
  v.transform(value => value === 'true'),
);

/** A field that may be left out, null or blank, all of which mean null. */
export function optional<Output>(
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<string | null | undefined, Output | null> {
  return v.pipe(
    v.nullish(v.string(), ''),
    v.transform(value => value.trim() || null),
    v.nullable(schema),
  );
}

/** The body of a step that must be explained: cancel, undo, void or reverse. */
export const reasonSchema = v.object({ reason: requiredNote });

export type ReasonInput = v.InferOutput<typeof reasonSchema>;
