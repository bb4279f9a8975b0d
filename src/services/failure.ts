import * as v from 'valibot';

/** The server's definite no. */
export interface Refused {
  kind: 'refused';
  status: number;
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** After `unreachable` or `serverFault`, nobody knows whether a write went through. */
export type Failure =
  { kind: 'unreachable' } | { kind: 'serverFault' } | Refused;

export const UNREACHABLE: Failure = { kind: 'unreachable' };

const errorReplySchema = v.object({
  code: v.string(),
  message: v.string(),
  fields: v.optional(v.record(v.string(), v.string())),
});

export function failureOfReply(status: number, body: unknown): Failure {
  // Whatever answered was not our server: a Wi-Fi sign-in page, say, or a proxy.
  if (!v.is(errorReplySchema, body)) {
    return UNREACHABLE;
  }
  return status >= 500
    ? { kind: 'serverFault' }
    : { ...body, kind: 'refused', status };
}

/** RTK Query reports an exception in the same place as our own failures. */
export function toFailure(error: Failure | { name?: string }): Failure {
  return 'kind' in error ? error : UNREACHABLE;
}
