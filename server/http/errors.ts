import {
  refusal,
  type Refusal,
  type RefusalCode,
} from '@installbay/domain/refusals';
import { checkInput, type FieldRefusals } from '@installbay/domain/validation';
import type { GenericSchema } from 'valibot';

/** Thrown from an action, it rolls the transaction back and becomes the reply. */
export class RefusedError extends Error {
  constructor(
    readonly status: number,
    readonly reason: Refusal,
    readonly fields?: FieldRefusals,
  ) {
    super(reason.code);
  }
}

export class ThrottledError extends RefusedError {
  constructor(
    code: RefusalCode,
    readonly secondsLeft: number,
  ) {
    super(429, refusal(code, { count: Math.ceil(secondsLeft / 60) }));
  }
}

export function notSignedIn(): RefusedError {
  return new RefusedError(401, refusal('notSignedIn'));
}

export function notAllowed(): RefusedError {
  return new RefusedError(403, refusal('notAllowed'));
}

export function notFound(): RefusedError {
  return new RefusedError(404, refusal('notFound'));
}

/** Sound input that the records, as they stand, do not allow. With a field, the app shows the reason under it. */
export function conflict(reason: Refusal, field?: string): RefusedError {
  return new RefusedError(409, reason, field ? { [field]: reason } : undefined);
}

export function invalid(field: string, reason: Refusal): RefusedError {
  return new RefusedError(422, reason, { [field]: reason });
}

/** Takes the answer of a `whyNot…` rule. */
export function refuseIf(reason: Refusal | null, field?: string): void {
  if (reason) {
    throw conflict(reason, field);
  }
}

export function parseOrRefuse<Output>(
  schema: GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const checked = checkInput(schema, input);
  if ('fields' in checked) {
    const [first = refusal('invalid')] = Object.values(checked.fields);
    throw new RefusedError(422, first, checked.fields);
  }
  return checked.output;
}
