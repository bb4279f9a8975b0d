import { refusal } from '@installbay/domain/refusals';
import type { Wording } from '@installbay/domain/wording';
import type { FastifyError } from 'fastify';
import { NoResultError } from 'kysely';
import { conflict, notFound, RefusedError } from './errors';

interface ErrorReply {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

export function toRefusedError(
  error: FastifyError | RefusedError,
): RefusedError {
  if (error instanceof RefusedError) {
    return error;
  }
  if (error instanceof NoResultError) {
    return notFound();
  }
  // Actions check first, so a broken constraint means that another request got in between.
  if ([UNIQUE_VIOLATION, FOREIGN_KEY_VIOLATION].includes(error.code)) {
    return conflict(refusal('changedMeanwhile'));
  }
  if (error.statusCode === 413) {
    return new RefusedError(413, refusal('requestTooLarge'));
  }
  if (error.statusCode && error.statusCode < 500) {
    return new RefusedError(422, refusal('unreadableRequest'));
  }
  return new RefusedError(500, refusal('serverFault'));
}

export function errorReply(error: RefusedError, wording: Wording): ErrorReply {
  const { code } = error.reason;
  const message = wording.explain(error.reason);
  if (!error.fields) {
    return { code, message };
  }
  const fields = Object.entries(error.fields).map(([field, reason]) => [
    field,
    wording.explain(reason),
  ]);
  const namingFields = fields.map(entry => entry.join(': ')).join('\n');
  return {
    code,
    message: error.status === 422 ? namingFields : message,
    fields: Object.fromEntries(fields),
  };
}
